import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '@dev/testing/setUpTestServer';

describe('GET /privacy without privacyPolicyUrl', () => {
  const server = setUpTestServer();

  it('serves the built-in page, with a section for each language', async () => {
    const response = await server.request('getPrivacyPage', {});

    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(response.bytes.toString()).toMatch(/id="nl".*Privacybeleid.*id="en".*Privacy policy/s);
  });
});

describe('GET /privacy with privacyPolicyUrl', () => {
  const privacyPolicyUrl = 'https://example.org/privacy';
  const server = setUpTestServer({ privacyPolicyUrl });

  it('redirects temporarily, so that a browser follows a later change', async () => {
    const response = await fetch(`${server.url}/privacy`, { redirect: 'manual' });

    expect(response.status).toBe(302);
    expect(response.headers.get('location')).toBe(privacyPolicyUrl);
  });
});
