import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '@dev/testing/setUpTestServer';

describe('GET /privacy without privacyPolicyUrl', () => {
  const server = setUpTestServer({
    publisher: { name: 'Bal & <Stick>', email: 'info@example.org' },
  });

  it('serves the built-in page, with a section for each language', async () => {
    const response = await server.request('getPrivacyPage', {});

    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(response.bytes.toString()).toMatch(/id="nl".*Privacybeleid.*id="en".*Privacy policy/s);
  });

  it.each([
    ['escaped name', 'Bal &amp; &lt;Stick&gt;'],
    ['address', '<a href="mailto:info@example.org">info@example.org</a>'],
  ])("has the publisher's %s in each language", async (_fieldName, expectedHtml) => {
    const response = await server.request('getPrivacyPage', {});

    const [dutchHtml, englishHtml] = response.bytes.toString().split('<section id="en"');
    expect(dutchHtml).toContain(expectedHtml);
    expect(englishHtml).toContain(expectedHtml);
  });
});

describe('GET /privacy with privacyPolicyUrl', () => {
  const privacyPolicyUrl = 'https://example.org/policy';
  const server = setUpTestServer({ privacyPolicyUrl });

  it('redirects temporarily, so that a browser follows a later change', async () => {
    const response = await fetch(`${server.url}/privacy`, { redirect: 'manual' });

    expect(response.status).toBe(302);
    expect(response.headers.get('location')).toBe(privacyPolicyUrl);
  });
});

describe('GET /privacy with its own public URL as privacyPolicyUrl', () => {
  const publicOrigin = 'https://app.example.org';
  const server = setUpTestServer({ privacyPolicyUrl: `${publicOrigin}/privacy` });

  it('serves the built-in page after one redirect', async () => {
    const redirect = await fetch(`${server.url}/privacy`, { redirect: 'manual' });
    const { origin, pathname, search } = new URL(redirect.headers.get('location') ?? '');

    const response = await fetch(server.url + pathname + search, { redirect: 'manual' });

    expect(origin).toBe(publicOrigin);
    expect(response.status).toBe(200);
    expect(await response.text()).toContain('Privacy policy');
  });
});
