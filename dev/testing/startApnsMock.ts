import {
  createSecureServer,
  type Http2ServerRequest,
  type Http2ServerResponse,
  type IncomingHttpHeaders,
} from 'node:http2';
import { connect, createServer, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';

import { listenOnLoopback } from './listenOnLoopback';

interface ApnsResponse {
  status: number;
  reason?: string;
}

export interface ApnsMock {
  port: number;
  requests: { headers: IncomingHttpHeaders; body: string }[];
  getConnectionCount: () => number;
  /** Discards all traffic of the open connections without closing them, as a firewall does. */
  dropTraffic: () => void;
}

/**
 * Starts an APNs mock with Apple's limits: one stream on a connection until its first request has
 * passed, and one provider token in 20 minutes, which is longer than any test.
 */
export async function startApnsMock(
  certificate: { key: string; cert: string },
  defaultResponse: ApnsResponse,
): Promise<ApnsMock> {
  const requests: ApnsMock['requests'] = [];
  const providerTokens = new Set<string | undefined>();

  async function respond(
    request: Http2ServerRequest,
    response: Http2ServerResponse,
  ): Promise<void> {
    requests.push({ headers: request.headers, body: await text(request) });
    providerTokens.add(request.headers.authorization);
    const { session } = request.stream;
    if (session?.localSettings.maxConcurrentStreams === 1 && !session.pendingSettingsAck) {
      session.settings({ maxConcurrentStreams: 1_000 });
    }
    const { status, reason } =
      providerTokens.size > 1
        ? { status: 429, reason: 'TooManyProviderTokenUpdates' }
        : defaultResponse;
    response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
  }

  const serverPort = await listenOnLoopback(
    createSecureServer(
      { ...certificate, settings: { maxConcurrentStreams: 1 } },
      (request, response) => void respond(request, response),
    ),
  );
  const socketPairs: Socket[][] = [];
  const proxy = createServer(clientSocket => {
    const serverSocket = connect(serverPort, '127.0.0.1');
    const sockets = [clientSocket, serverSocket];
    for (const socket of sockets) socket.on('error', () => socket.destroy());
    socketPairs.push(sockets);
    clientSocket.pipe(serverSocket).pipe(clientSocket);
  });
  return {
    port: await listenOnLoopback(proxy),
    requests,
    getConnectionCount: () => socketPairs.length,
    dropTraffic() {
      for (const socket of socketPairs.flat()) socket.unpipe().resume();
    },
  };
}
