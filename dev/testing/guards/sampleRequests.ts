import {
  buildRequestPath,
  routes,
  type ErrorBody,
  type RequestParts,
  type RouteName,
  type Routes,
} from '@stickside/contract';

import type { RequestOptions, TestResponse, TestServer } from '../TestServer';
import { buildAccountSamples } from './accountSamples';
import { buildActivitySamples } from './activitySamples';
import { buildClubSamples } from './clubSamples';
import { buildContentSamples } from './contentSamples';
import type { SampleClub, Samples } from './createSampleClub';
import { expectedStatuses, successStatus } from './expectedStatuses';

export type SampleRequest = RequestParts & RequestOptions;

export const routeNames = Object.keys(routes) as RouteName[];

/** Returns a valid request for the rows of `club`, with the session of an authorized member. */
export async function createSampleRequest(
  server: TestServer,
  club: SampleClub,
  routeName: RouteName,
): Promise<SampleRequest> {
  const samples: Samples<Routes> = {
    ...buildAccountSamples(club),
    ...buildActivitySamples(club),
    ...buildClubSamples(club),
    ...buildContentSamples(club),
  };
  if (!(routeName in samples)) throw new Error(`Route ${routeName} has no sample request`);
  const sample = samples[routeName];
  const input = typeof sample === 'function' ? await sample(server) : sample;
  const actorName = (['staff', 'player'] as const).find(
    name => expectedStatuses[routeName][name] === successStatus,
  );
  return { ...(input as SampleRequest), as: { token: club.members[actorName ?? 'admin'].token } };
}

export function sendRequest(
  server: TestServer,
  routeName: RouteName,
  request: SampleRequest,
): Promise<TestResponse<unknown>> {
  return server.request(routeName, request as never);
}

interface RawContent {
  contentType?: string;
  body?: string | Buffer;
  /** Replaces the path and the query string. */
  path?: string;
}

/** Sends `request` with `contentType`, `body` and `path` as given, without encoding them. */
export async function sendRawRequest(
  server: TestServer,
  routeName: RouteName,
  request: SampleRequest,
  { contentType, body, path = buildRequestPath(routes[routeName].path, request) }: RawContent,
): Promise<{ status: number; body: Partial<ErrorBody> }> {
  const response = await fetch(server.url + path, {
    method: routes[routeName].method,
    headers: {
      ...(request.as && { authorization: `Bearer ${request.as.token}` }),
      ...(contentType && { 'content-type': contentType }),
    },
    body: body === undefined ? undefined : Buffer.from(body),
  });
  const text = await response.text();
  return { status: response.status, body: response.ok ? {} : (JSON.parse(text) as ErrorBody) };
}
