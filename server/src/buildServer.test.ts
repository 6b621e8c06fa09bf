import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { routes } from '@stickside/contract';

const server = setUpTestServer();

async function postText(path: string, body: string) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

describe('the server', () => {
  it('returns 204 for /health', async () => {
    const response = await server.request('getHealth', {});

    expect(response.status).toBe(204);
  });

  it("limits a page's content security policy to inline styles", async () => {
    const response = await fetch(`${server.url}/account-deletion`);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-security-policy':
        "default-src 'none';style-src 'unsafe-inline';frame-ancestors 'none'",
    });
  });

  it('disables content type sniffing', async () => {
    const response = await fetch(`${server.url}/account-deletion`);

    expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  });

  it('returns 422 for malformed JSON', async () => {
    const response = await postText('/auth/request-code', '{"email":');

    expect(response).toMatchObject({ status: 422, body: { code: 'invalidInput' } });
  });

  it('names each missing field', async () => {
    const response = await postText('/auth/verify', '{}');

    expect(response.body).toMatchObject({ fieldErrors: { email: 'required', code: 'required' } });
  });

  it('returns 413 for a JSON body above 1 MB', async () => {
    const response = await postText('/auth/request-code', JSON.stringify('x'.repeat(1024 * 1024)));

    expect(response).toMatchObject({ status: 413, body: { code: 'tooLarge' } });
  });

  it('returns 404 in the error format for an unknown route', async () => {
    const response = await postText('/unknown', '{}');

    expect(response).toMatchObject({ status: 404, body: { code: 'notFound' } });
  });

  it('publishes every route of the contract at /openapi.json', async () => {
    const response = await fetch(`${server.url}/openapi.json`);

    const operationIds = (await response.text()).match(/(?<="operationId":")\w+/g);
    expect(operationIds?.sort()).toEqual(Object.keys(routes).sort());
  });
});
