import { once } from 'node:events';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createSampleClub, type SampleClub } from '@dev/testing/guards/createSampleClub';
import { getFieldValue, listRequestFields, replaceField } from '@dev/testing/guards/requestFields';
import { createSampleRequest, routeNames, sendRequest } from '@dev/testing/guards/sampleRequests';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { maxTaskCount } from '@stickside/contract';

const server = setUpTestServer();
let club: SampleClub;

beforeAll(async () => {
  club = await createSampleClub(server);
});

describe('input past a limit', () => {
  it('is refused in every string and array of a body', async () => {
    for (const routeName of routeNames) {
      const sample = await createSampleRequest(server, club, routeName);
      for (const { path, type } of listRequestFields(routeName)) {
        if (path[0] !== 'body' || (type !== 'string' && type !== 'array')) continue;
        const item = getFieldValue(sample, [...path, 0]) ?? 'a';
        const value =
          type === 'string' ? 'a'.repeat(20_001) : Array.from({ length: 501 }, () => item);

        const { body } = await sendRequest(server, routeName, replaceField(sample, path, value));

        expect(body.fieldErrors, routeName).toHaveProperty([path.slice(1).join('.')]);
      }
    }
  });

  it('is refused as a whole when a body has a huge number of values', async () => {
    const ids = Array.from({ length: 300_000 }, () => '');

    const { status, bytes } = await server.request('cancelActivities', {
      as: club.members.admin,
      body: { ids },
    });

    expect(bytes.length).toBeLessThan(200);
    expect(status).toBe(413);
  });

  it.each([
    ['/news', 'application/json'],
    ['/files?purpose=logo', 'multipart/form-data; boundary=x'],
    ['/imports/members', 'multipart/form-data; boundary=x'],
  ])('is refused by %s before the body has arrived', async (path, contentType) => {
    const headers = {
      authorization: `Bearer ${club.members.admin.token}`,
      'content-type': contentType,
      'content-length': 30 * 1024 * 1024,
    };
    const request = createHttpRequest(server.url + path, { method: 'POST', headers });
    onTestFinished(() => void request.destroy());

    request.flushHeaders();

    const [response] = (await once(request, 'response')) as [IncomingMessage];
    expect(response.statusCode).toBe(413);
  });

  it('is refused in a URL', async () => {
    const query = { search: 'a'.repeat(20_000) };

    const response = await server.request('listMembers', { as: club.members.admin, query });

    expect(response.status).toBe(431);
  });

  it("is refused for a match's tasks, also when they arrive together", async () => {
    const { ids, members } = await createSampleClub(server);
    const request = { as: members.staff, params: { id: ids.match }, body: { title: 'Driver' } };

    const responses = await Promise.all(
      Array.from({ length: maxTaskCount }, () => server.request('createTask', request)),
    );

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 422, body: { fieldErrors: { title: `tooMany:${maxTaskCount}` } } },
    ]);
  });
});
