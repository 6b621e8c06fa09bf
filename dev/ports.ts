import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function findUnusedPort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Throws an error that names `variableName` when another process listens on `port`. */
export async function assertPortFree(port: number, variableName: string): Promise<void> {
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop the other process, or set ${variableName}.`);
  }
  await once(listener.close(), 'close');
}
