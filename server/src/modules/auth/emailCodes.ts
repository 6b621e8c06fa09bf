import { createHmac, randomInt } from 'node:crypto';

import { emailCodeLength } from '@stickside/contract';

import type { PublicContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { enforceHourlyLimit, incrementHitCount, lockHitCount } from './rateLimits';

export const codeLifetimeMinutes = 10;
const maxWrongAttemptsPerCode = 5;
const maxWrongAttemptsPerHour = 10;
const maxCodesPerHour = 10;

/** An address has one valid code for each `purpose`. */
interface CodeKey {
  email: string;
  purpose: string;
}

export interface IssuedCode {
  code: string;
  /** The hourly counters that the request for `code` has incremented. */
  limits: { key: string; maxPerHour: number }[];
  /** Whether `code` has been replaced or redeemed. */
  isObsolete: () => Promise<boolean>;
}

function hashCode(secret: string, { email, purpose }: CodeKey, code: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${email}\n${code}`).digest('base64url');
}

async function isCodeObsolete({ db }: PublicContext, key: CodeKey, codeHash: string) {
  const storedCode = await db
    .selectFrom('emailCodes')
    .select('codeHash')
    .where(eb => eb.and({ ...key, codeHash }))
    .executeTakeFirst();
  return !storedCode;
}

/** Replaces the code of `key` with a random one, and returns it. */
export async function issueEmailCode(context: PublicContext, key: CodeKey): Promise<IssuedCode> {
  const limit = { key: `code-requests:${key.email}`, maxPerHour: maxCodesPerHour };
  await enforceHourlyLimit(context, limit.key, limit.maxPerHour);
  const code = String(randomInt(10 ** emailCodeLength)).padStart(emailCodeLength, '0');
  const values = {
    codeHash: hashCode(context.secret, key, code),
    wrongAttemptCount: 0,
    expiresAt: new Date(context.now.getTime() + codeLifetimeMinutes * 60_000),
  };
  await context.db
    .insertInto('emailCodes')
    .values({ ...key, ...values })
    .onConflict(conflict => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
  return { code, limits: [limit], isObsolete: () => isCodeObsolete(context, key, values.codeHash) };
}

/** Counts a wrong `code`. It returns the error, because throwing would roll that count back. */
async function recordAttempt(
  context: PublicContext<Transaction>,
  key: CodeKey,
  code: string,
): Promise<ApplicationError | undefined> {
  const { db, secret, now } = context;
  const hourlyKey = `wrong-codes:${key.email}`;
  // The counter's lock serializes concurrent attempts for `key.email`.
  const hourlyWrongAttemptCount = await lockHitCount(context, hourlyKey);
  const storedCode = await db
    .selectFrom('emailCodes')
    .selectAll()
    .where(eb => eb.and(key))
    .executeTakeFirst();
  if (
    hourlyWrongAttemptCount >= maxWrongAttemptsPerHour ||
    (storedCode?.wrongAttemptCount ?? 0) >= maxWrongAttemptsPerCode
  ) {
    return new ApplicationError(
      'codeAttemptsExceeded',
      `email reached the limit of ${maxWrongAttemptsPerCode} wrong attempts per code or ${maxWrongAttemptsPerHour} per hour`,
    );
  }
  if (!storedCode || storedCode.expiresAt <= now) {
    return new ApplicationError('codeExpired', 'code has expired or was already used');
  }
  if (storedCode.codeHash === hashCode(secret, key, code)) return undefined;
  await incrementHitCount(context, hourlyKey, 1);
  await db
    .updateTable('emailCodes')
    .set({ wrongAttemptCount: storedCode.wrongAttemptCount + 1 })
    .where(eb => eb.and(key))
    .execute();
  return new ApplicationError('codeIncorrect', 'code does not match');
}

/**
 * Checks `code` and runs `onVerified` in the transaction that consumes it. When `onVerified`
 * throws, the code stays valid.
 */
export async function redeemEmailCode<Result>(
  context: PublicContext,
  { code, ...key }: CodeKey & { code: string },
  onVerified: (transaction: PublicContext<Transaction>) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(context, async transaction => {
    const { db } = transaction;
    const verificationError = await recordAttempt(transaction, key, code);
    if (verificationError) return verificationError;
    await db
      .deleteFrom('emailCodes')
      .where(eb => eb.and(key))
      .execute();
    // `maxCodesPerHour` limits unsolicited codes, so a redeemed code resets the counter.
    await db.deleteFrom('rateLimits').where('key', '=', `code-requests:${key.email}`).execute();
    return onVerified(transaction);
  });
  if (result instanceof ApplicationError) throw result;
  return result;
}
