import { expect, it } from 'vitest';

import { createImage } from '@dev/testing/factories/files';

import { encodeImageInChildProcess } from './encodeImage';

it('rejects with imageUnreadable after timeoutMs', async () => {
  const png = await createImage().png().toBuffer();
  const timeoutMs = 1;

  await expect(encodeImageInChildProcess(png, 100, timeoutMs)).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
});
