import { request } from 'node:http';

import { onTestFinished } from 'vitest';

/** Sends the start of a photo, and keeps the connection open until the end of the test. */
export async function startStalledUpload(serverUrl: string, as: { token: string }): Promise<void> {
  const upload = request(`${serverUrl}/files?purpose=memberPhoto`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${as.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 1_000_000,
    },
  });
  // The request always ends with a closed connection.
  upload.on('error', () => undefined);
  onTestFinished(() => void upload.destroy());
  const partHeader = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  await new Promise(resolve => upload.write(partHeader + 'x'.repeat(1_000), resolve));
}
