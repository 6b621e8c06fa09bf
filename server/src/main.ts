import path from 'node:path';

import { createFeedReader } from './adapters/feedReader';
import { createPlatformPushSender, listPushWarnings } from './adapters/platformPushSender';
import { createSmtpMailer } from './adapters/smtpMailer';
import { getSenderAddress, getSenderName } from './adapters/smtpOptions';
import { buildServer } from './buildServer';
import { createDatabase, requestQueryTimeouts } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { systemClock } from './dependencies';
import { readEnvironment } from './environment';
import { defaultErrorReportLimits } from './http/errorReportLimits';
import { startWorker } from './jobs/startWorker';
import { hasStoreLink } from './modules/invitations/invitationMail';
import { registerShutdownHandler, runCommand } from './runCommand';

runCommand(async () => {
  const environment = readEnvironment(process.env);
  await migrateDatabase(environment.DATABASE_URL);
  const db = createDatabase(environment.DATABASE_URL, requestQueryTimeouts);
  const mailer = createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM);
  const clock = systemClock;
  const pushSender = await createPlatformPushSender(environment, clock);
  const invitationConfig = {
    appStoreUrl: environment.APP_STORE_URL,
    playStoreUrl: environment.PLAY_STORE_URL,
    mailsPerMinute: environment.INVITATIONS_PER_MINUTE,
  };
  const server = await buildServer({
    config: {
      secret: environment.SERVER_SECRET,
      logLevel: environment.LOG_LEVEL,
      trustedProxies: environment.TRUSTED_PROXIES,
      requestsPerMinutePerIp: environment.REQUESTS_PER_MINUTE_PER_IP,
      signInRequestsPerHourPerIp: environment.SIGN_IN_REQUESTS_PER_HOUR_PER_IP,
      errorReportLimits: defaultErrorReportLimits,
      nationalNewsFeedUrl: environment.NATIONAL_NEWS_FEED_URL,
      publisher: {
        name: getSenderName(environment.MAIL_FROM),
        email: getSenderAddress(environment.MAIL_FROM),
      },
      privacyPolicyUrl: environment.PRIVACY_POLICY_URL,
      vapidPublicKey: environment.vapid?.VAPID_PUBLIC_KEY,
      minimumAppVersion: environment.MINIMUM_APP_VERSION,
      invitations: invitationConfig,
    },
    db,
    clock,
    mailer,
    pushSender,
    feedReader: createFeedReader(),
    importWorker: {
      moduleUrl: new URL(`importWorker${path.extname(import.meta.filename)}`, import.meta.url),
      databaseUrl: environment.DATABASE_URL,
    },
  });
  await server
    .listen({ host: environment.HOST, port: environment.PORT })
    .catch((cause: unknown) => {
      throw new Error('Cannot listen on HOST and PORT', { cause });
    });
  for (const warning of listPushWarnings(environment)) server.log.warn(warning);
  if (!hasStoreLink(invitationConfig)) {
    server.log.warn('APP_STORE_URL and PLAY_STORE_URL are unset, so invitations have no link');
  }
  const worker = startWorker(environment.DATABASE_URL, {
    clock,
    mailer,
    pushSender,
    log: server.log,
    invitationConfig,
  });
  registerShutdownHandler(async () => {
    await Promise.all([server.close(), worker.stop()]);
    // An undelivered code is refunded in the database, which therefore closes last.
    await mailer.drain();
    await db.destroy();
  });
});
