import { isIP } from 'node:net';
import { connect, type ConnectionOptions, type TLSSocket } from 'node:tls';

/**
 * Owns the socket of a node-apn `Provider`, which never closes an unresponsive one. After `reset`
 * the provider reconnects with its current token. A new `Provider` would sign a new token, which
 * Apple accepts only once in 20 minutes.
 */
export class ApnsConnection {
  private socket: TLSSocket | undefined;
  private readonly pendingRequests = new Set<Promise<unknown>>();

  /** Options for the `Provider`, which passes them to `http2.connect`. */
  readonly sessionOptions = {
    // APNs allows one stream until a request with a valid token has passed, and then raises the limit.
    peerMaxConcurrentStreams: 1,
    createConnection: ({ hostname: host }: URL, { port, ca }: ConnectionOptions): TLSSocket => {
      const servername = isIP(host) ? undefined : host;
      this.socket = connect({ host, port, servername, ca, ALPNProtocols: ['h2'] });
      return this.socket;
    },
  };

  trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    this.pendingRequests.add(request);
    return request.finally(() => this.pendingRequests.delete(request));
  }

  /** Closes the socket once the pending requests have settled: an aborted one could be sent twice. */
  async reset(): Promise<void> {
    const { socket } = this;
    await Promise.allSettled(this.pendingRequests);
    if (!socket || socket.destroyed) return;
    await new Promise(resolve => socket.once('close', resolve).destroy());
  }
}
