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

describe('input that exceeds a limit', () => {
  it('gets a field error for every string and array of a body', async () => {
    for (const routeName of routeNames) {
      const sample = await createSampleRequest(server, club, routeName);
      for (const { path, type, maxItems = 500 } of listRequestFields(routeName)) {
        if (path[0] !== 'body' || (type !== 'string' && type !== 'array')) continue;
        const item = getFieldValue(sample, [...path, 0]) ?? 'a';
        const value =
          type === 'string' ? 'a'.repeat(20_001) : Array.from({ length: maxItems + 1 }, () => item);

        const { body } = await sendRequest(server, routeName, replaceField(sample, path, value));

        expect(body.fieldErrors ?? {}, routeName).toHaveProperty([path.slice(1).join('.')]);
      }
    }
  });

  it('gets 413 without field errors when a body has 300,000 values', async () => {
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
  ])('gets 413 from %s before the body is sent', async (path, contentType) => {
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

  it('gets 431 for a URL of 20,000 characters', async () => {
    const query = { search: 'a'.repeat(20_000) };

    const response = await server.request('listMembers', { as: club.members.admin, query });

    expect(response.status).toBe(431);
  });

  it('gets 422 for the task above maxTaskCount among concurrent requests', async () => {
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
