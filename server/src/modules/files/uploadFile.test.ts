import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createImage, samplePdf } from '@dev/testing/factories/files';
import { createAdmin, createMember } from '@dev/testing/factories/members';
import { startStalledUpload } from '@dev/testing/faults/startStalledUpload';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { maxFileBytes, type FilePurpose } from '@stickside/contract';

const server = setUpTestServer();
const smallPng = await createImage().png().toBuffer();
const largePng = await createImage(2000, 1500).png().toBuffer();

async function createUploader(isAdmin: boolean) {
  const member = await createMember(await createClub(server), { isAdmin });
  return (purpose: FilePurpose, content: Buffer | string, name = 'upload.png') =>
    server.request('uploadFile', { as: member, query: { purpose }, file: { name, content } });
}

async function uploadAsAdmin(purpose: FilePurpose, content: Buffer | string, name?: string) {
  return (await createUploader(true))(purpose, content, name);
}

async function downloadMetadata(url = '') {
  const response = await fetch(server.url + url);
  return sharp(await response.arrayBuffer()).metadata();
}

describe('POST /files', () => {
  it('stores an image in list size and full size', async () => {
    const { body } = await uploadAsAdmin(
      'newsImage',
      await createImage(3000, 1500).jpeg().toBuffer(),
    );

    expect(await downloadMetadata(body.thumbnailUrl)).toMatchObject({ width: 960, height: 480 });
    expect(await downloadMetadata(body.url)).toMatchObject({ width: 2400, height: 1200 });
  });

  it('applies the EXIF orientation', async () => {
    const photo = createImage(40, 20).withMetadata({ orientation: 6 });

    const { body } = await uploadAsAdmin('memberPhoto', await photo.jpeg().toBuffer());

    expect(await downloadMetadata(body.url)).toMatchObject({ width: 20, height: 40 });
  });

  it('strips EXIF metadata', async () => {
    const photo = createImage().withExifMerge({ IFD0: { Artist: 'Noor' } });

    const { body } = await uploadAsAdmin('memberPhoto', await photo.jpeg().toBuffer());

    expect((await downloadMetadata(body.url)).exif).toBeUndefined();
  });

  it('keeps transparency', async () => {
    const { body } = await uploadAsAdmin(
      'logo',
      await createImage(500, 500, '#00000000').png().toBuffer(),
    );

    expect(await downloadMetadata(body.thumbnailUrl)).toMatchObject({ hasAlpha: true });
  });

  it('detects the media type from the content, not from the name', async () => {
    const { body } = await uploadAsAdmin('newsAttachment', samplePdf, 'photo.jpg');

    expect(body).toMatchObject({
      mediaType: 'application/pdf',
      viewerUrl: `/files/${body.id}/viewer`,
    });
  });

  it.each([
    ['Caf%C3%A9%20menu.pdf', 'Café menu.pdf'],
    ['100% Zoë.pdf', '100% Zoë.pdf'],
    ['a%00%0D%0Ab.pdf', 'ab.pdf'],
    ['%00', 'file'],
  ])('stores the name %s as %s', async (name, expectedName) => {
    const { body } = await uploadAsAdmin('contract', samplePdf, name);

    expect(body.name).toBe(expectedName);
  });

  it.each([
    ['HTML', 'fileTypeUnsupported', 'newsAttachment', '<html></html>'],
    ['an empty file', 'fileTypeUnsupported', 'newsAttachment', ''],
    ['SVG', 'imageRequired', 'logo', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['a PDF as an image', 'imageRequired', 'newsImage', samplePdf],
    ['a truncated image', 'imageUnreadable', 'newsImage', smallPng.subarray(0, -24)],
    ['a truncated large image', 'imageUnreadable', 'newsImage', largePng.subarray(0, -200)],
    ['a truncated PDF', 'pdfUnreadable', 'contract', samplePdf.subarray(0, -40)],
    ['a PDF header alone', 'pdfUnreadable', 'newsAttachment', '%PDF-1.4\ngarbage'],
    ['a zero-filled PDF', 'pdfUnreadable', 'contract', Buffer.from(samplePdf).fill(0, 9, 200)],
  ] as const)('rejects %s with %s', async (_description, code, purpose, content) => {
    const response = await uploadAsAdmin(purpose, content);

    expect(response).toMatchObject({ status: 422, body: { code } });
  });

  it('returns 413 for a file above 20 MB', async () => {
    const response = await uploadAsAdmin('contract', Buffer.alloc(maxFileBytes + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'fileTooLarge', limit: 20 } });
  });

  it.each([
    [{}, 30_000, 65],
    [{ progressive: true }, 8_000, 33],
    [{ progressive: true, chromaSubsampling: '4:4:4' }, 8_000, 16],
  ])(
    'returns 413 for a JPEG with %j whose header declares edges of %i pixels',
    async (options, edgePixels, limit) => {
      const jpeg = await createImage().jpeg(options).toBuffer();
      const frameHeaderIndex = jpeg.toString('latin1').search(/\xff[\xc0\xc2]/);
      jpeg.writeUInt16BE(edgePixels, frameHeaderIndex + 5);
      jpeg.writeUInt16BE(edgePixels, frameHeaderIndex + 7);

      const response = await uploadAsAdmin('newsImage', jpeg);

      expect(response).toMatchObject({ status: 413, body: { code: 'imageTooLarge', limit } });
    },
  );

  it.each([
    [7_000, 7_000, true],
    [90_000, 700, false],
  ])(
    'returns 413 for a PNG that declares %i x %i pixels with progressive=%s',
    async (width, height, progressive) => {
      const png = await createImage().png({ progressive }).toBuffer();
      png.writeUInt32BE(width, 16);
      png.writeUInt32BE(height, 20);
      png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

      const response = await uploadAsAdmin('newsImage', png);

      expect(response).toMatchObject({ status: 413, body: { code: 'imageTooLarge', limit: 25 } });
    },
  );

  it.each([
    [1, 200],
    [1_000, 422],
  ])(
    'for a progressive JPEG with %i copies of its last scan returns %i',
    async (copyCount, status) => {
      const jpeg = await createImage().jpeg({ progressive: true }).toBuffer();
      const scan = Buffer.from(jpeg.subarray(jpeg.lastIndexOf('ffda', undefined, 'hex'), -2));
      // Without successive approximation, the decoder accepts any number of copies.
      scan[9] = 0;
      const parts = [jpeg.subarray(0, -2), ...Array(copyCount).fill(scan), jpeg.subarray(-2)];

      expect(await uploadAsAdmin('memberPhoto', Buffer.concat(parts))).toMatchObject({ status });
    },
  );

  it("accepts a phone's 50-megapixel photo", async () => {
    const photo = await createImage(8160, 6144).jpeg().toBuffer();

    expect(await uploadAsAdmin('memberPhoto', photo)).toMatchObject({ status: 200 });
  });

  it("accepts an upload while 20 of another member's are stalled", async () => {
    const member = await createMember(await createClub(server));
    await Promise.all(Array.from({ length: 20 }, () => startStalledUpload(server.url, member)));
    const hitCountQuery = server.db
      .selectFrom('rateLimits')
      .select('hitCount')
      .where('key', '=', `upload:${member.id}`);
    await expect
      .poll(() => hitCountQuery.execute(), { timeout: 20_000 })
      .toEqual([{ hitCount: 20 }]);

    expect(await uploadAsAdmin('logo', smallPng)).toMatchObject({ status: 200 });
  });

  it.each([
    ['JSON', 'application/json', '{}'],
    ['multipart without a boundary', 'multipart/form-data', 'text'],
    ['multipart without a file', 'multipart/form-data; boundary=b', '--b--\r\n'],
    [
      'truncated multipart',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4',
    ],
  ])('returns 422 for %s', async (_description, contentType, body) => {
    const { token } = await createAdmin(await createClub(server));
    const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };

    const response = await fetch(`${server.url}/files?purpose=contract`, {
      method: 'POST',
      headers,
      body,
    });

    expect(response.status).toBe(422);
  });

  it.each([
    ['memberPhoto', 200],
    ['newsImage', 403],
    ['newsAttachment', 403],
    ['logo', 403],
    ['sponsor', 403],
    ['contract', 403],
  ] as const)('for a non-admin and purpose %s returns %i', async (purpose, expectedStatus) => {
    const uploadFile = await createUploader(false);

    const response = await uploadFile(purpose, smallPng);

    expect(response.status).toBe(expectedStatus);
  });

  it("returns 429 for a member's 21st upload in an hour", async () => {
    const uploadFile = await createUploader(false);
    await Promise.all(Array.from({ length: 20 }, () => uploadFile('memberPhoto', smallPng)));

    const response = await uploadFile('memberPhoto', smallPng);

    expect(response.status).toBe(429);
  });
});
