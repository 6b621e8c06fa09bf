import type { Database } from '@server/db/database';
import type { PushMessage, ServerConfig } from '@server/dependencies';
import {
  buildRequestPath,
  routes,
  type ErrorBody,
  type RequestParts,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@stickside/contract';

import { FakeClock } from '../FakeClock';
import { FakeFeedReader, type FakeMailer, type FakePushSender } from '../server/fakeAdapters';
import { startLocalServer, type LocalServerOptions } from '../server/startLocalServer';

export interface RequestOptions {
  /** The member whose session the request carries. */
  as?: { token: string };
  /** The club that a guest selects. */
  asGuestOf?: { id: string };
  headers?: Record<string, string>;
  file?: { name: string; content: Uint8Array | string };
}

export interface TestResponse<Body> {
  status: number;
  headers: Headers;
  /** The parsed JSON: the route's response or, with an error status, the error. */
  body: Body & Partial<ErrorBody>;
  bytes: Buffer;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  db: Database;
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  feedReader: FakeFeedReader;
  request: <Name extends RouteName>(
    routeName: Name,
    input: RouteInput<Name> & RequestOptions,
  ) => Promise<TestResponse<RouteOutput<Name> extends undefined ? object : RouteOutput<Name>>>;
  /** Runs the pending jobs, and returns every message sent since the test began. */
  deliverNotifications: () => Promise<PushMessage[]>;
  stop: () => Promise<void>;
}

function buildBody({
  body,
  file,
  fields = {},
}: RequestParts & RequestOptions): Blob | FormData | undefined {
  if (body !== undefined) return new Blob([JSON.stringify(body)], { type: 'application/json' });
  if (!file) return undefined;
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(file.content)]), file.name);
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, JSON.stringify(value));
  }
  return form;
}

/** Returns a function that sends the contract's routes to `serverUrl` over HTTP. */
export function createRequester(serverUrl: string): TestServer['request'] {
  return async (routeName, typedInput) => {
    const input = typedInput as RequestParts & RequestOptions;
    const { method, path } = routes[routeName];
    const query = { clubId: input.asGuestOf?.id, ...input.query };
    const response = await fetch(serverUrl + buildRequestPath(path, { ...input, query }), {
      method,
      headers: { ...(input.as && { authorization: `Bearer ${input.as.token}` }), ...input.headers },
      body: buildBody(input),
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && headers.get('content-type')?.includes('json');
    return { status, headers, bytes, body: (isJson ? JSON.parse(bytes.toString()) : {}) as never };
  };
}

/** Starts the real server on `databaseUrl`, with a fake clock, mailer, push sender and feed. */
export async function startTestServer(
  databaseUrl: string,
  config?: Partial<ServerConfig>,
  { hasWorker }: Pick<LocalServerOptions, 'hasWorker'> = {},
): Promise<TestServer> {
  const clock = new FakeClock();
  const feedReader = new FakeFeedReader();
  const server = await startLocalServer({ databaseUrl, clock, feedReader, config, hasWorker });
  return { ...server, databaseUrl, clock, feedReader, request: createRequester(server.url) };
}
