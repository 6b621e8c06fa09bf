import type { FastifyBaseLogger } from 'fastify';

import type { DevicePlatform, NotificationTarget } from '@stickside/contract';

import type { Database } from './db/database';

export type Log = FastifyBaseLogger;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface Mail {
  to: string;
  /** Replaces the sender's display name. The sender's address stays. */
  senderName?: string;
  subject: string;
  text: string;
}

export interface DeliveryHooks {
  onAttemptFailed?: (error: unknown) => Promise<void>;
  /** Called before each retry. True ends the delivery, which then rejects. */
  isObsolete?: () => Promise<boolean>;
}

export interface Mailer {
  /** Retries a temporary failure for minutes, so a request must not wait for it. */
  sendMail(mail: Mail, hooks?: DeliveryHooks): Promise<void>;
  /** Sends nothing, but fails and retries as `sendMail` does while the mail server is failing. */
  simulateMail(hooks?: DeliveryHooks): Promise<void>;
}

export interface PushMessage {
  /** Unique per notification and device. A retried push keeps its id. */
  id: string;
  platform: DevicePlatform;
  token: string;
  title: string;
  body: string;
  data: NotificationTarget;
}

/**
 * - `unregistered`: the platform has permanently invalidated the token.
 * - `rejected`: the platform does not accept the token, which a misconfiguration also causes.
 * - `failed`: nothing was sent, and the token is not at fault.
 */
export type PushResult = 'delivered' | 'unregistered' | 'rejected' | 'failed';

export interface PushSender {
  /** Rejects with a `PushServiceError` for an error response. Any other error is a transport failure. */
  sendPush(message: PushMessage): Promise<PushResult>;
}

export interface FeedItem {
  title: string;
  url: string;
  publishedAt: string | null;
}

export interface FeedReader {
  /**
   * Returns the newest items, newest first. Rejects when the feed is slow, unreachable or malformed,
   * and with a `FeedResponseError` for an error response.
   */
  readFeed(feedUrl: string): Promise<FeedItem[]>;
}

export interface InvitationConfig {
  appStoreUrl?: string;
  playStoreUrl?: string;
  /** The limit for all clubs and instances together. */
  mailsPerMinute: number;
}

/** Counted by each instance. */
export interface ErrorReportLimits {
  perHourPerIp: number;
  perHour: number;
}

/** The party that publishes the app and runs the server, as the built-in privacy page names it. */
export interface Publisher {
  name: string;
  email: string;
}

export interface ServerConfig {
  /** Keys the hashes of e-mail codes and the signatures of file URLs. */
  secret: string;
  logLevel: string;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
  requestsPerMinutePerIp: number;
  signInRequestsPerHourPerIp: number;
  errorReportLimits: ErrorReportLimits;
  nationalNewsFeedUrl?: string;
  publisher: Publisher;
  /** The publisher's policy, which replaces the built-in page. */
  privacyPolicyUrl?: string;
  vapidPublicKey?: string;
  /** The server rejects the requests of an app with a lower version. */
  minimumAppVersion?: string;
  invitations: InvitationConfig;
}

export interface ImportWorkerConfig {
  /** The entry point of the worker thread: `importWorker.ts`, or a module that loads it. */
  moduleUrl: URL;
  databaseUrl: string;
}

export interface JobDependencies {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  log: Log;
  invitationConfig: InvitationConfig;
}

export interface ServerDependencies {
  config: ServerConfig;
  db: Database;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  feedReader: FeedReader;
  importWorker: ImportWorkerConfig;
}

export interface UploadedFile {
  name: string;
  content: Buffer;
}

export interface StreamedFile {
  name: string;
  /** Throws `fileTooLarge` or `invalidInput` after the last chunk of an incomplete file. */
  chunks: AsyncIterable<Buffer>;
}
