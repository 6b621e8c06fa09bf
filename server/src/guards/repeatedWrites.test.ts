import { expect, it } from 'vitest';

import { createSampleClub } from '@dev/testing/guards/createSampleClub';
import { createSampleRequest, routeNames, sendRequest } from '@dev/testing/guards/sampleRequests';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { getRepeatErrorCode, routes } from '@stickside/contract';

const server = setUpTestServer();

/** A sign-in code is valid once. */
const singleUseRouteNames = ['verifyCode'];

it.each(
  routeNames.filter(name => routes[name].method !== 'GET' && !singleUseRouteNames.includes(name)),
)('returns a success or the repeat error code for a repeated %s', async routeName => {
  const request = await createSampleRequest(server, await createSampleClub(server), routeName);
  await sendRequest(server, routeName, request);

  const { status, body } = await sendRequest(server, routeName, request);

  expect(status < 300 ? 'success' : body.code).toBeOneOf([
    'success',
    getRepeatErrorCode(routeName),
  ]);
});
