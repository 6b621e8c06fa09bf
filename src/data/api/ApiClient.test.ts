import { clubFixture } from '@dev/fakeServer/fixtures/session';

import { ApiClient } from './ApiClient';
import { requestTimeoutMs } from './runWithTimeout';

function createClient(token: string | null = 'token') {
  const fetch = jest.fn();
  const uploadFile = jest.fn();
  const client = new ApiClient({
    apiBaseUrl: 'https://stickside.test',
    appVersion: '1.2.3',
    fetch,
    responseCache: new Map(),
    fileUploader: { uploadFile },
    getCredentials: () => ({ token, clubId: clubFixture.id }),
    hasNetwork: () => true,
  });
  return { client, fetch, uploadFile };
}

describe('ApiClient', () => {
  it("adds the club to a guest's request", async () => {
    const { client, fetch } = createClient(null);
    fetch.mockResolvedValue(new Response('{"items":[]}'));

    await client.request('listTeams', {});

    expect(fetch.mock.calls[0][0]).toBe(`https://stickside.test/teams?clubId=${clubFixture.id}`);
  });

  it.each(['token', null])('sends appVersion when the token is %s', async token => {
    const { client, fetch } = createClient(token);
    fetch.mockResolvedValue(new Response('{"items":[]}'));

    await client.request('listTeams', {});

    expect(fetch.mock.calls[0][1].headers).toMatchObject({ 'x-app-version': '1.2.3' });
  });

  it('sends appVersion with an upload', async () => {
    const { client, uploadFile } = createClient();
    uploadFile.mockResolvedValue({ status: 200, bodyText: '{}' });
    const file = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1 };

    await client.upload('uploadFile', { query: { purpose: 'contract' } }, file);

    expect(uploadFile.mock.calls[0][0].headers).toMatchObject({ 'x-app-version': '1.2.3' });
  });

  it('revalidates with the ETag and reuses the body after a 304', async () => {
    const { client, fetch } = createClient();
    fetch.mockImplementation((_url, { headers }) =>
      Promise.resolve(
        headers['if-none-match'] === '"a"'
          ? new Response(null, { status: 304 })
          : new Response(`{"items":[${fetch.mock.calls.length}]}`, { headers: { etag: '"a"' } }),
      ),
    );
    await client.request('listTeams', {});

    await expect(client.request('listTeams', {})).resolves.toEqual({ items: [1] });
  });

  it('names the route and the timeout when a request times out', async () => {
    const { client, fetch } = createClient();
    fetch.mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );

    const result = client.request('getHome', {}).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(requestTimeoutMs);

    expect(await result).toMatchObject({
      code: 'timeout',
      message: 'GET /home exceeded timeoutMs=15000',
    });
  });

  it('throws networkFailure when fetch rejects', async () => {
    const { client, fetch } = createClient();
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    await expect(client.request('getHome', {})).rejects.toMatchObject({ code: 'networkFailure' });
  });

  it('throws the original TypeError when the body cannot be serialized', async () => {
    const { client } = createClient();

    await expect(
      client.request('updateMe', { body: { phone: BigInt(1) as never } }),
    ).rejects.toMatchObject({ name: 'TypeError' });
  });

  it.each([200, 401, 403])(
    "treats a captive portal's page with status %i as no response",
    async status => {
      const { client, fetch } = createClient();
      fetch.mockResolvedValue(new Response('<html>Log in to the Wi-Fi</html>', { status }));

      await expect(client.request('listTeams', {})).rejects.toMatchObject({ code: 'unavailable' });
    },
  );
});
