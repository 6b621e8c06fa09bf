import { beforeAll, beforeEach, inject } from 'vitest';

import type { ServerConfig } from '@server/dependencies';

import { createTemporaryDatabase } from '../database/temporaryDatabase';
import { FakeClock } from '../FakeClock';
import { startTestServer, type TestServer } from './TestServer';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/**
 * Gives the test file a server on a database of its own. The returned object is filled before the
 * first test. Tests stay independent by each creating their own club.
 */
export function setUpTestServer(config?: Partial<ServerConfig>): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    const database = await createTemporaryDatabase(inject('templateDatabaseName'));
    Object.assign(server, await startTestServer(database.url, config));
    return async () => {
      await server.stop();
      await database.drop();
    };
  });

  beforeEach(async () => {
    server.clock.setTime(new FakeClock().now());
    server.mailer.sentMail.length = 0;
    server.pushSender.sentMessages.length = 0;
    await server.db.deleteFrom('pendingNotifications').execute();
    await server.db.deleteFrom('pendingPushes').execute();
  });

  return server;
}
