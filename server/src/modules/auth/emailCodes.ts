import { createHmac, randomInt } from 'node:crypto';

import type { Selectable } from 'kysely';

import { emailCodeLength, groupBy } from '@stickside/contract';

import type { PublicContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import type { EmailCodes } from '../../db/tables';
import { ApplicationError } from '../../errors';
import {
  assertAttemptAllowed,
  getPerRequestAttemptLimit,
  listAttemptLimits,
  listRequestLimits,
  type CodeKey,
} from './codeLimits';
import {
  enforceHourlyLimit,
  incrementHitCount,
  lockHitCount,
  resetHitCount,
  type HourlyLimit,
} from './rateLimits';

export const codeLifetimeMinutes = 10;
/** Above 1, because a phone can change networks after its request. It multiplies the odds of a guess. */
const maxComparedRequestCount = 2;

type StoredCode = Selectable<EmailCodes>;

export interface IssuedCodes {
  /** In the order of `memberIds`. */
  codes: string[];
  /** The hourly counters that the request has incremented. */
  limits: HourlyLimit[];
  /** Whether all of `codes` have been replaced or redeemed. */
  isObsolete: () => Promise<boolean>;
}

function generateDistinctCodes(codeCount: number): string[] {
  const codes = new Set<string>();
  while (codes.size < codeCount) {
    codes.add(String(randomInt(10 ** emailCodeLength)).padStart(emailCodeLength, '0'));
  }
  return [...codes];
}

function hashCode(secret: string, { email, purpose }: CodeKey, code: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${email}\n${code}`).digest('base64url');
}

async function areCodesObsolete(
  { db }: PublicContext,
  key: CodeKey,
  codeHashes: string[],
): Promise<boolean> {
  const storedCodes = await db
    .selectFrom('emailCodes')
    .select('codeHash')
    .where(eb => eb.and(key))
    .execute();
  return !storedCodes.some(({ codeHash }) => codeHashes.includes(codeHash));
}

/**
 * Replaces the codes of `key` with a random one for each of `memberIds`. An empty list gets one code
 * without a member, so that verification does not reveal `key.email` as unknown.
 */
export async function issueEmailCodes(
  context: PublicContext,
  key: CodeKey,
  memberIds: string[],
): Promise<IssuedCodes> {
  const limits = listRequestLimits(key);
  for (const limit of limits) await enforceHourlyLimit(context, limit.key, limit.maxPerHour);
  const codes = generateDistinctCodes(Math.max(memberIds.length, 1));
  const codeHashes = codes.map(code => hashCode(context.secret, key, code));
  const expiresAt = new Date(context.now.getTime() + codeLifetimeMinutes * 60_000);
  const rows = codeHashes.map((codeHash, index) => ({
    ...key,
    codeHash,
    expiresAt,
    memberId: memberIds[index] ?? null,
  }));
  await runInTransaction(context, async transaction => {
    const { db } = transaction;
    const attemptLimit = getPerRequestAttemptLimit(key);
    // The counter's lock serializes concurrent requests with the same `key`.
    await lockHitCount(transaction, attemptLimit.key);
    await resetHitCount(transaction, attemptLimit.key);
    await db
      .deleteFrom('emailCodes')
      .where(eb => eb.and(key))
      .execute();
    await db.insertInto('emailCodes').values(rows).execute();
  });
  return { codes, limits, isObsolete: () => areCodesObsolete(context, key, codeHashes) };
}

/** Lists the codes that an attempt can match: those of its own network, then the newest of others. */
async function listComparedCodes(
  { db, now }: PublicContext,
  { email, purpose, network }: CodeKey,
): Promise<StoredCode[]> {
  const storedCodes = await db
    .selectFrom('emailCodes')
    .selectAll()
    .where(eb => eb.and({ email, purpose }))
    .where('expiresAt', '>', now)
    .orderBy(eb => eb('network', '<>', network))
    .orderBy('expiresAt', 'desc')
    .execute();
  const requests = groupBy(storedCodes, storedCode => storedCode.network);
  return [...requests.values()].slice(0, maxComparedRequestCount).flat();
}

/** Deletes and returns the row of `code`. Without a match, it counts a wrong attempt. */
async function consumeCode(
  context: PublicContext<Transaction>,
  key: CodeKey,
  code: string,
): Promise<StoredCode | undefined> {
  await assertAttemptAllowed(context, key);
  const storedCodes = await listComparedCodes(context, key);
  if (storedCodes.length === 0) {
    throw new ApplicationError('codeExpired', 'code has expired or was already used');
  }
  const codeHash = hashCode(context.secret, key, code);
  const match = storedCodes.find(storedCode => storedCode.codeHash === codeHash);
  if (!match) {
    for (const limit of listAttemptLimits(key)) await incrementHitCount(context, limit.key, 1);
    return undefined;
  }
  await context.db
    .deleteFrom('emailCodes')
    .where(eb => eb.and({ email: key.email, codeHash }))
    .execute();
  // The request limits are for unsolicited codes, so a redeemed code resets them.
  for (const limit of listRequestLimits(key)) await resetHitCount(context, limit.key);
  return match;
}

/**
 * Checks `code` and runs `onVerified` with its member, in the transaction that consumes it. When
 * `onVerified` throws, the code stays valid.
 */
export async function redeemEmailCode<Result>(
  context: PublicContext,
  { code, ...key }: CodeKey & { code: string },
  onVerified: (transaction: PublicContext<Transaction>, memberId: string | null) => Promise<Result>,
): Promise<Result> {
  const outcome = await runInTransaction(context, async transaction => {
    const storedCode = await consumeCode(transaction, key, code);
    return storedCode && { result: await onVerified(transaction, storedCode.memberId) };
  });
  // Thrown after the commit, which keeps the count of wrong attempts.
  if (!outcome) throw new ApplicationError('codeIncorrect', 'code does not match');
  return outcome.result;
}
