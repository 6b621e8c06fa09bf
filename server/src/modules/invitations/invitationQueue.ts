import type { BaseContext } from '../../context';
import type { Database, Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import {
  acquireWindow,
  buildHashedKey,
  incrementHitCount,
  lockHitCount,
  resetHitCount,
} from '../auth/rateLimits';
import { invitationIntervalMs } from '../directory/appStatusQueries';
import type { InvitationContent } from './invitationMail';

const retryDelayMs = 10 * 60_000;
/** An invitation whose attempt fails this long after `invitedAt` is discarded. */
const retryDurationMs = 24 * 60 * 60_000;

interface ClubAddress {
  clubId: string;
  email: string;
}

/** The invitations to one address, which are already marked as sent. */
export interface InvitationClaim extends InvitationContent, ClubAddress {
  memberIds: string[];
  invitedAt: Date;
}

function getAddressKey({ clubId, email }: ClubAddress): string {
  return buildHashedKey('invitation-address', [clubId, email]);
}

function findDueAddress({ db, now }: BaseContext): Promise<ClubAddress | undefined> {
  return db
    .selectFrom('invitations')
    .select(['clubId', 'email'])
    .where('nextAttemptAt', '<=', now)
    .orderBy('batchIndex')
    .orderBy('invitedAt')
    .limit(1)
    .executeTakeFirst();
}

/** Deletes the unsent invitations whose member has since left, signed in or changed address. */
async function deleteObsoleteInvitations(db: Database, address: ClubAddress): Promise<void> {
  const recipientIds = db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ ...address, status: 'active', hasSignedIn: false }));
  await db
    .deleteFrom('invitations')
    .where(eb => eb.and(address))
    .where('nextAttemptAt', 'is not', null)
    .where('memberId', 'not in', recipientIds)
    .execute();
}

function listUnsentInvitations(db: Database, { clubId, email }: ClubAddress) {
  return db
    .selectFrom('invitations')
    .innerJoin('members', 'members.id', 'invitations.memberId')
    .innerJoin('clubs', 'clubs.id', 'invitations.clubId')
    .select(['memberId', 'members.name', 'members.language', 'inviterLanguage', 'invitedAt'])
    .select('clubs.name as clubName')
    .where('invitations.clubId', '=', clubId)
    .where('invitations.email', '=', email)
    .where('nextAttemptAt', 'is not', null)
    .orderBy('members.searchName')
    .execute();
}

async function setNextAttempt(
  db: Database,
  memberIds: string[],
  nextAttemptAt: Date | null,
): Promise<void> {
  await db
    .updateTable('invitations')
    .set({ nextAttemptAt })
    .where('memberId', '=', matchAnyId(memberIds))
    .execute();
}

/** Returns undefined when the invitations are obsolete, or are postponed by the weekly limit. */
async function claimAddress(
  context: BaseContext<Transaction>,
  address: ClubAddress,
): Promise<InvitationClaim | undefined> {
  const { db } = context;
  await deleteObsoleteInvitations(db, address);
  const invitations = await listUnsentInvitations(db, address);
  const [firstInvitation] = invitations;
  if (!firstInvitation) return undefined;
  const memberIds = invitations.map(({ memberId }) => memberId);
  const { isAcquired, endsAt } = await acquireWindow(
    context,
    getAddressKey(address),
    invitationIntervalMs,
  );
  await setNextAttempt(db, memberIds, isAcquired ? null : endsAt);
  if (!isAcquired) return undefined;
  return { ...firstInvitation, ...address, memberIds, names: invitations.map(({ name }) => name) };
}

/**
 * Takes the next due address from the queue. `idle` means that none is due, or that all instances
 * together have reached `mailsPerMinute`. The claim commits before the mail is sent, so a crash
 * cannot send it twice and no lock waits for SMTP.
 */
export async function claimNextInvitation(
  context: BaseContext<Transaction>,
  mailsPerMinute: number,
): Promise<InvitationClaim | 'skipped' | 'idle'> {
  const address = await findDueAddress(context);
  const minuteKey = `invitation-mails:${Math.floor(context.now.getTime() / 60_000)}`;
  if (!address || (await lockHitCount(context, minuteKey)) >= mailsPerMinute) return 'idle';
  const claim = await claimAddress(context, address);
  if (!claim) return 'skipped';
  await incrementHitCount(context, minuteKey, 1);
  return claim;
}

/** Reverts the claim of a failed mail. Without a retry, its members can be invited again. */
export async function releaseClaim(
  context: BaseContext<Transaction>,
  claim: InvitationClaim,
  { isRetryable }: { isRetryable: boolean },
): Promise<void> {
  const { db, now } = context;
  const { memberIds, invitedAt } = claim;
  await resetHitCount(context, getAddressKey(claim));
  if (isRetryable && now.getTime() - invitedAt.getTime() < retryDurationMs) {
    await setNextAttempt(db, memberIds, new Date(now.getTime() + retryDelayMs));
  } else {
    await db.deleteFrom('invitations').where('memberId', '=', matchAnyId(memberIds)).execute();
  }
}
