import { createHmac, randomInt } from 'node:crypto';

import { emailCodeLength } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import type { PublicContext } from '../../http/legacyContext';
import { enforceHourlyLimit, incrementHitCount } from './rateLimits';

export const codeLifetimeMinutes = 10;
const maxWrongAttemptsPerCode = 5;
const maxWrongAttemptsPerHour = 10;
const maxCodesPerHour = 10;

/** An address has one valid code for each `purpose`. */
interface CodeKey {
  email: string;
  purpose: string;
}

function hashCode(secret: string, { email, purpose }: CodeKey, code: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${email}\n${code}`).digest('base64url');
}

/** Replaces the code of `key` with a random one, and returns it. */
export async function issueEmailCode(context: PublicContext, key: CodeKey): Promise<string> {
  await enforceHourlyLimit(context, `code-requests:${key.email}`, maxCodesPerHour);
  const code = String(randomInt(10 ** emailCodeLength)).padStart(emailCodeLength, '0');
  const values = {
    codeHash: hashCode(context.config.secret, key, code),
    wrongAttemptCount: 0,
    expiresAt: new Date(context.now.getTime() + codeLifetimeMinutes * 60_000),
  };
  await context.db
    .insertInto('emailCodes')
    .values({ ...key, ...values })
    .onConflict(conflict => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
  return code;
}

/** Counts a wrong attempt. The refusal is returned, because throwing would roll that count back. */
async function findRefusal(
  context: PublicContext,
  key: CodeKey,
  code: string,
): Promise<ApplicationError | undefined> {
  const { db, config, now } = context;
  const hourlyKey = `wrong-codes:${key.email}`;
  // The counter's lock makes concurrent attempts for one address run one at a time.
  const hourlyWrongAttemptCount = await incrementHitCount(context, hourlyKey, 0);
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
      'Too many wrong codes were sent for this address',
    );
  }
  if (!storedCode || storedCode.expiresAt <= now) {
    return new ApplicationError('codeExpired', 'code has expired or was already used');
  }
  if (storedCode.codeHash === hashCode(config.secret, key, code)) return undefined;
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
export async function redeemEmailCode<Context extends PublicContext, Result>(
  context: Context,
  { code, ...key }: CodeKey & { code: string },
  onVerified: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(context, async transactionContext => {
    const { db } = transactionContext;
    const refusal = await findRefusal(transactionContext, key, code);
    if (refusal) return refusal;
    await db
      .deleteFrom('emailCodes')
      .where(eb => eb.and(key))
      .execute();
    // The limit protects a mailbox from unsolicited codes; its owner has just used one.
    await db.deleteFrom('rateLimits').where('key', '=', `code-requests:${key.email}`).execute();
    return onVerified(transactionContext);
  });
  if (result instanceof ApplicationError) throw result;
  return result;
}
