import { connect, createServer, type Socket } from 'node:net';

import { listenOnLoopback } from '../listenOnLoopback';

/** `down` closes every connection. `unresponsive` keeps them open and discards their data. */
type ProxyMode = 'forwarding' | 'down' | 'unresponsive';

interface TcpProxy {
  /** `targetUrl` with the proxy's address. */
  url: string;
  setMode: (mode: ProxyMode) => void;
}

/** Starts a loopback proxy in front of `targetUrl`, until the end of the test. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source.setNoDelay());
    source.on('data', data => mode === 'forwarding' && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function setMode(newMode: ProxyMode): void {
    mode = newMode;
    if (mode === 'down') for (const socket of sockets) socket.destroy();
  }

  const listener = createServer(client => {
    if (mode === 'down') {
      client.destroy();
      return;
    }
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  url.host = `127.0.0.1:${await listenOnLoopback(listener)}`;
  return { url: url.href, setMode };
}
