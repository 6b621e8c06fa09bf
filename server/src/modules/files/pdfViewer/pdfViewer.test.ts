import { createHash, randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { pdfjsVersion } from './pdfjsAssets';

const server = setUpTestServer();
const params = { id: randomUUID() };

describe('the PDF viewer', () => {
  it('allows its own inline script by hash, and no other', async () => {
    const { headers, bytes } = await server.request('getPdfViewer', { params });

    const script = /<script>(.*)<\/script>/s.exec(bytes.toString())?.[1] ?? '';
    const hash = createHash('sha256').update(script).digest('base64');
    expect(headers.get('content-security-policy')).toContain(
      `default-src 'none'; script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash}';`,
    );
  });

  it('percent-encodes the signature in its link to the file', async () => {
    const query = { expiresAt: 1, signature: '"><b>' };

    const { bytes } = await server.request('getPdfViewer', { params, query });

    expect(bytes.toString()).toContain(
      `<a href="../${params.id}?expiresAt=1&amp;signature=%22%3E%3Cb%3E">`,
    );
  });

  it.each([
    ['nl-NL,en', undefined, 'Het document wordt geopend'],
    ['de-DE', undefined, 'Opening the document'],
    ['nl-NL', 'en', 'Opening the document'],
  ] as const)(
    'for Accept-Language %s and language %s contains "%s"',
    async (acceptLanguage, language, expectedText) => {
      const headers = { 'accept-language': acceptLanguage };

      const { bytes } = await server.request('getPdfViewer', {
        params,
        headers,
        query: { language },
      });

      expect(bytes.toString()).toContain(expectedText);
    },
  );

  it.each([
    ['pdf.min.mjs', 'text/javascript'],
    ['pdf.worker.min.mjs', 'text/javascript'],
    ['openjpeg.wasm', 'application/wasm'],
    ['LiberationSans-Regular.ttf', 'application/octet-stream'],
  ])('serves %s as %s', async (name, expectedMediaType) => {
    const { headers } = await server.request('getPdfViewerAsset', {
      params: { version: pdfjsVersion, name },
    });

    expect(headers.get('content-type')).toContain(expectedMediaType);
  });

  it.each(['../package.json', 'quickjs-eval.js'])('returns 404 for the asset %s', async name => {
    const { status } = await server.request('getPdfViewerAsset', {
      params: { version: pdfjsVersion, name },
    });

    expect(status).toBe(404);
  });
});
