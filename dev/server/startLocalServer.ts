import { runOnce } from 'graphile-worker';

import { buildServer } from '@server/buildServer';
import {
  createDatabase,
  createPool,
  requestQueryTimeouts,
  type Database,
} from '@server/db/database';
import type { Clock, FeedReader, PushMessage, ServerConfig } from '@server/dependencies';
import { buildRunnerOptions } from '@server/jobs/buildRunnerOptions';
import { startWorker } from '@server/jobs/startWorker';
import { addInvitationJob } from '@server/modules/invitations/sendNextInvitation';
import { addFanOutJob } from '@server/modules/notifications/pushJobs';

import { demoOrderingHtml, demoOrderingPath } from '../demoOrderingPage';
import { FakeMailer, FakePushSender } from './fakeAdapters';

/** Every local client shares one address, so the per-IP limits are raised. */
const localConfig: ServerConfig = {
  secret: 'local-secret-for-development-and-tests',
  logLevel: 'error',
  trustedProxies: [],
  requestsPerMinutePerIp: 1_000_000,
  signInRequestsPerHourPerIp: 1_000_000,
  errorReportLimits: { perHourPerIp: 1_000_000, perHour: 1_000_000 },
  publisher: { name: 'Example Publisher', email: 'app@example.org' },
  invitations: {
    appStoreUrl: 'https://example.org/app-store',
    playStoreUrl: 'https://example.org/play-store',
    mailsPerMinute: 1_000,
  },
};

export const importWorkerUrl = new URL('importWorker.js', import.meta.url);

export interface LocalServerOptions {
  databaseUrl: string;
  clock: Clock;
  feedReader: FeedReader;
  config?: Partial<ServerConfig>;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Runs jobs continuously. Without it they wait for `deliverNotifications`. */
  hasWorker?: boolean;
}

export interface LocalServer {
  url: string;
  db: Database;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  /** Runs the pending jobs, and returns the messages that `pushSender` has recorded. */
  deliverNotifications: () => Promise<PushMessage[]>;
  stop: () => Promise<void>;
}

/** Starts the real server with fake mail and push, which it lists at /dev/mail and /dev/push. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const { databaseUrl, clock, feedReader, host = '127.0.0.1', port = 0 } = options;
  const db = createDatabase(databaseUrl, requestQueryTimeouts);
  const mailer = new FakeMailer();
  const pushSender = new FakePushSender();
  const config = { ...localConfig, ...options.config };
  const server = await buildServer({
    config,
    db,
    clock,
    mailer,
    pushSender,
    feedReader,
    importWorker: { moduleUrl: importWorkerUrl, databaseUrl },
  });
  const undocumentedRoute = { schema: { hide: true } };
  server.get('/dev/mail', undocumentedRoute, () => ({ items: mailer.sentMail }));
  server.get('/dev/push', undocumentedRoute, () => ({ items: pushSender.sentMessages }));
  server.get(demoOrderingPath, undocumentedRoute, (_request, reply) =>
    reply
      // Without the default `frame-ancestors`, because the preview shows the page in a frame.
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .type('text/html; charset=utf-8')
      .send(demoOrderingHtml),
  );
  const url = await server.listen({ host, port });
  const jobDependencies = {
    clock,
    mailer,
    pushSender,
    log: server.log,
    invitationConfig: config.invitations,
  };
  const worker = options.hasWorker ? startWorker(databaseUrl, jobDependencies) : undefined;

  async function deliverNotifications(): Promise<PushMessage[]> {
    const pool = createPool(databaseUrl);
    try {
      // Replaces the worker's schedule, so that the retries that are due by `clock` are sent too.
      await addFanOutJob(db);
      await addInvitationJob({ db });
      await runOnce(buildRunnerOptions(pool, { ...jobDependencies, db }));
    } finally {
      await pool.end();
    }
    return [...pushSender.sentMessages];
  }

  async function stop(): Promise<void> {
    await Promise.all([server.close(), worker?.stop()]);
    await db.destroy();
  }
  return { url, db, mailer, pushSender, deliverNotifications, stop };
}
