import { once } from 'node:events';
import { createServer } from 'node:net';

/** Throws a message that names `variableName` when another process listens on `port`. */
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
