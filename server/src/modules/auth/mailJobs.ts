import { sql } from 'kysely';
import { z } from 'zod';

import type { Transaction } from '../../db/database';
import type { JobDependencies, Mail, Mailer } from '../../dependencies';
import { buildMailFailure, type MailFailure } from './codeMail';

/** With graphile-worker's backoff, the attempts span about a day. */
const maxAttempts = 14;

const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });

/** Queues `mails` for delivery after the commit. The queue stores them, so they hold no code. */
export async function addMailJobs(db: Transaction, mails: Mail[]): Promise<void> {
  if (mails.length === 0) return;
  // eslint-disable-next-line no-restricted-syntax -- max_attempts is a named argument, not a column.
  const job = sql`graphile_worker.add_job('sendMail', mail, max_attempts => ${maxAttempts}, priority => 1, flags => ${['mail']})`;
  await db
    .selectFrom(sql`json_array_elements(${JSON.stringify(mails)})`.as('mail'))
    .select(job.as('job'))
    .execute();
}

/** Sends `mail` without the mailer's retries. Resolves with undefined after a success. */
export function attemptDelivery(mailer: Mailer, mail: Mail): Promise<MailFailure | undefined> {
  return mailer
    .sendMail(mail, { isObsolete: () => Promise.resolve(true) })
    .then(() => undefined, buildMailFailure);
}

/** Makes one attempt, because the queue retries. After `maxAttempts` the mail is discarded. */
export async function sendQueuedMail(
  { mailer, log }: JobDependencies,
  payload: unknown,
  attemptCount: number,
): Promise<void> {
  const failure = await attemptDelivery(mailer, mailSchema.parse(payload));
  if (!failure) return;
  if (attemptCount < maxAttempts) throw new Error(`sendMail failed: ${JSON.stringify(failure)}`);
  log.error(failure, `A queued mail is discarded after maxAttempts=${maxAttempts}`);
}
