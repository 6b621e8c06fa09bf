import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Listens on a free loopback port until the test ends, and returns the port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  const sockets: Socket[] = [];
  server.on('connection', socket => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return (server.address() as AddressInfo).port;
}
