import { storeFile } from '@server/modules/files/storeFile';
import type { FilePurpose } from '@stickside/contract';

import type { DemoClub } from './DemoClub';

/** Returns the id of the stored file. */
export async function seedFile(
  demo: DemoClub,
  purpose: FilePurpose,
  name: string,
  content: Buffer | Promise<Buffer>,
): Promise<string> {
  const file = await storeFile(demo, {
    clubId: demo.clubId,
    purpose,
    name,
    content: await content,
  });
  return file.id;
}
