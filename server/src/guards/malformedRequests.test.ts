import { describe, expect, it } from 'vitest';

import { createSampleClub } from '@dev/testing/guards/createSampleClub';
import { listRequestFields } from '@dev/testing/guards/requestFields';
import { describeInvalidResponse } from '@dev/testing/guards/requestOutcomes';
import {
  createSampleRequest,
  routeNames,
  sendRawRequest,
} from '@dev/testing/guards/sampleRequests';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { buildRequestPath, routes, type RequestParts, type RouteName } from '@stickside/contract';

const server = setUpTestServer();
const jsonType = 'application/json';
const multipartType = 'multipart/form-data; boundary=x';
const partHeader = '--x\r\nContent-Disposition: form-data; name="file"';

const malformedJson = [
  { contentType: jsonType, body: '{"name":' },
  { contentType: jsonType, body: `${'['.repeat(20_000)}${']'.repeat(20_000)}` },
  { contentType: jsonType, body: '{"__proto__":{"isAdmin":true}}' },
  { contentType: jsonType, body: '1e999' },
  { contentType: jsonType, body: Buffer.from([0xff, 0xfe, 0]) },
  { contentType: 'application/xml', body: '<name/>' },
];

const malformedUploads = [
  {},
  { contentType: jsonType, body: '{}' },
  { contentType: 'multipart/form-data', body: 'no boundary' },
  { contentType: multipartType, body: '' },
  { contentType: multipartType, body: partHeader },
  { contentType: multipartType, body: `${partHeader}\r\n\r\nnot a file\r\n--x--` },
  { contentType: multipartType, body: `${partHeader}; filename="a.csv"\r\n\r\ntruncated` },
  {
    contentType: multipartType,
    body: `${partHeader}; filename*=utf-8''%ED%A0%00\r\n\r\n\r\n--x--`,
  },
];

function listMalformedContents(routeName: RouteName, { params }: RequestParts) {
  const route = routes[routeName];
  const queryNames = listRequestFields(routeName).flatMap(({ path }) =>
    path[0] === 'query' ? String(path[1]) : [],
  );
  const paths = ['%', '%ED%A0%80', 'x'.repeat(200)].flatMap(text => [
    ...(params ? [route.path.replace(/:\w+/g, text)] : []),
    ...queryNames.map(
      name => `${buildRequestPath(route.path, { params })}?${name}=${text}&${name}=${text}`,
    ),
  ]);
  return [
    ...paths.map(path => ({ path })),
    ...('body' in route ? malformedJson : []),
    ...('maxUploadBytes' in route ? malformedUploads : []),
  ];
}

describe('a malformed URL, JSON body or upload', () => {
  it('gets a 4xx error with code and message from every route', async () => {
    const club = await createSampleClub(server);

    for (const routeName of routeNames) {
      const request = await createSampleRequest(server, club, routeName);
      for (const content of listMalformedContents(routeName, request)) {
        const response = await sendRawRequest(server, routeName, request, content);

        const description = `${routeName} ${JSON.stringify(content).slice(0, 150)}`;
        expect(response.status, description).toBeGreaterThanOrEqual(400);
        expect(describeInvalidResponse(response), description).toBeUndefined();
      }
    }
  });
});

describe.each([
  ['no body', {}],
  ['a JSON content type and an empty body', { contentType: jsonType, body: '' }],
  [
    'a form content type and an empty body',
    { contentType: 'application/x-www-form-urlencoded', body: '' },
  ],
])('a request with %s', (_description, content) => {
  it('gets 200 or 204 from routes without a required body', async () => {
    const club = await createSampleClub(server);
    const orderedRouteNames = [
      'acceptTask',
      'cancelMatch',
      'restoreMatch',
      'cancelTraining',
      'restoreTraining',
      'cancelEvent',
      'restoreEvent',
      'voidPotEntry',
      'blockMember',
      'deleteTask',
      'signOutMember',
      'revokeSession',
      'signOut',
    ] as const;

    for (const routeName of orderedRouteNames) {
      const request = await createSampleRequest(server, club, routeName);

      const { status } = await sendRawRequest(server, routeName, request, content);

      expect(status, routeName).toBeOneOf([200, 204]);
    }
  });
});
