import { createFeedReader } from './adapters/feedReader';
import { createSmtpMailer } from './adapters/smtpMailer';
import { buildServer } from './buildServer';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { readEnvironment } from './environment';
import { registerShutdownHandler, runCommand } from './runCommand';

runCommand(async () => {
  const environment = readEnvironment(process.env);
  await migrateDatabase(environment.DATABASE_URL);
  const db = createDatabase(environment.DATABASE_URL);
  const server = await buildServer({
    config: {
      secret: environment.SERVER_SECRET,
      logLevel: environment.LOG_LEVEL,
      trustedProxies: environment.TRUSTED_PROXIES,
      requestsPerMinutePerIp: environment.REQUESTS_PER_MINUTE_PER_IP,
      signInRequestsPerHourPerIp: environment.SIGN_IN_REQUESTS_PER_HOUR_PER_IP,
      nationalNewsFeedUrl: environment.NATIONAL_NEWS_FEED_URL,
    },
    db,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: { sendPush: () => Promise.resolve('failed') },
    feedReader: createFeedReader(),
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });
  registerShutdownHandler(async () => {
    await server.close();
    await db.destroy();
  });
});
