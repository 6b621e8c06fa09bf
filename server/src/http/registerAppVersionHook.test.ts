import { describe, expect, it, onTestFinished } from 'vitest';

import { samplePdf } from '@dev/testing/factories/files';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { startTestServer } from '@dev/testing/TestServer';

const server = setUpTestServer({
  minimumAppVersion: '1.10.2',
  invitations: { appStoreUrl: 'https://example.org/app-store', mailsPerMinute: 1 },
});
const outdatedHeaders = { 'x-app-version': '1.9.0' };

describe('a server with minimumAppVersion 1.10.2', () => {
  it.each([
    [426, '0.20.20'],
    [426, '1.9.30'],
    [426, '1.1.02'],
    [426, '1.10.1'],
    [204, '1.10.2'],
    [204, '1.10.10'],
    [204, '1.100.0'],
    [204, '2.0.0'],
    [204, 'unknown'],
  ])('returns %i for the version %s', async (expectedStatus, version) => {
    const response = await server.request('getHealth', { headers: { 'x-app-version': version } });

    expect(response.status).toBe(expectedStatus);
  });

  it('serves a request without a version', async () => {
    const response = await server.request('listClubs', {});

    expect(response.status).toBe(200);
  });

  it('names both versions, and only the stores that are set', async () => {
    const response = await server.request('listClubs', { headers: outdatedHeaders });

    expect(response.body).toEqual({
      code: 'updateRequired',
      message: 'appVersion=1.9.0 is below minimumAppVersion=1.10.2',
      storeUrls: { ios: 'https://example.org/app-store' },
    });
  });

  it('returns 426 instead of 401 for an unknown token', async () => {
    const response = await server.request('getHome', {
      as: { token: 'unknown' },
      headers: outdatedHeaders,
    });

    expect(response.status).toBe(426);
  });

  it('returns 426 instead of 404 for an unknown route', async () => {
    const response = await fetch(`${server.url}/unknown`, { headers: outdatedHeaders });

    expect(await response.json()).toMatchObject({ code: 'updateRequired' });
  });

  it('returns 426 for an upload', async () => {
    const response = await server.request('uploadFile', {
      query: { purpose: 'contract' },
      file: { name: 'contract.pdf', content: samplePdf },
      headers: outdatedHeaders,
    });

    expect(response.status).toBe(426);
  });
});

it('serves every version without minimumAppVersion', async () => {
  const instance = await startTestServer(server.databaseUrl);
  onTestFinished(instance.stop);

  const response = await instance.request('getHealth', { headers: { 'x-app-version': '0.0.1' } });

  expect(response.status).toBe(204);
});
