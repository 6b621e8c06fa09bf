import { sql } from 'kysely';

import type { BaseContext } from '../../context';
import { runInTransaction } from '../../db/database';
import type { JobDependencies } from '../../dependencies';
import { attemptDelivery } from '../auth/mailJobs';
import { buildInvitationMail } from './invitationMail';
import { claimNextInvitation, releaseClaim, type InvitationClaim } from './invitationQueue';

/** At most one job waits. Its priority is below that of all other mail. */
export async function addInvitationJob({ db }: Pick<BaseContext, 'db'>): Promise<void> {
  // eslint-disable-next-line no-restricted-syntax -- job_key and max_attempts are named arguments, not columns.
  const job = sql`graphile_worker.add_job('sendInvitation', job_key => 'sendInvitation', max_attempts => 1, priority => 2, flags => ${['mail']})`;
  await db.selectNoFrom(job.as('job')).execute();
}

async function deliverInvitation(
  { db, clock, mailer, log, invitationConfig }: JobDependencies,
  claim: InvitationClaim,
): Promise<void> {
  const failure = await attemptDelivery(mailer, buildInvitationMail(claim, invitationConfig));
  if (!failure) return;
  log.error(failure, 'Sending an invitation failed');
  const isAddressRejected = failure.command === 'RCPT TO' && Number(failure.responseCode) >= 500;
  await runInTransaction({ db, now: clock.now() }, transaction =>
    releaseClaim(transaction, claim, { isRetryable: !isAddressRejected }),
  );
}

/**
 * Sends at most one mail, and then queues the next job. Invitations therefore occupy one SMTP
 * connection, and leave the others to sign-in codes.
 */
export async function sendNextInvitation(dependencies: JobDependencies): Promise<void> {
  const { db, clock, invitationConfig } = dependencies;
  const claim = await runInTransaction({ db, now: clock.now() }, transaction =>
    claimNextInvitation(transaction, invitationConfig.mailsPerMinute),
  );
  if (claim === 'idle') return;
  if (claim !== 'skipped') await deliverInvitation(dependencies, claim);
  await addInvitationJob({ db });
}
