import type { BaseContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { buildHashedKey, lockHitCount, type HourlyLimit } from './rateLimits';

/** Identifies a request for codes. A new request replaces only the codes with the same key. */
export interface CodeKey {
  email: string;
  purpose: string;
  /** The client's IPv4 address or IPv6 prefix. */
  network: string;
}

const maxWrongAttemptsPerRequest = 5;
const maxPerHourPerNetwork = 10;
/** Exceeds what one network can add in two of its windows, which can overlap one of the address. */
const maxPerHourPerEmail = 3 * maxPerHourPerNetwork;

/** The network's limit is first, so that a request that it rejects does not count for `email`. */
function buildLimits(counterName: string, { email, network }: CodeKey): HourlyLimit[] {
  return [
    { key: buildHashedKey(counterName, [email, network]), maxPerHour: maxPerHourPerNetwork },
    { key: buildHashedKey(counterName, [email]), maxPerHour: maxPerHourPerEmail },
  ];
}

export function listRequestLimits(key: CodeKey): HourlyLimit[] {
  return buildLimits('code-requests', key);
}

/** Limits the wrong attempts of `network` since its latest request. */
export function getPerRequestAttemptLimit({ email, purpose, network }: CodeKey): HourlyLimit {
  return {
    key: buildHashedKey('code-attempts', [email, purpose, network]),
    maxPerHour: maxWrongAttemptsPerRequest,
  };
}

export function listAttemptLimits(key: CodeKey): HourlyLimit[] {
  return [getPerRequestAttemptLimit(key), ...buildLimits('wrong-codes', key)];
}

/** Throws `codeAttemptsExceeded` at a limit. Its locks serialize the attempts for `codeKey.email`. */
export async function assertAttemptAllowed(
  context: BaseContext<Transaction>,
  codeKey: CodeKey,
): Promise<void> {
  for (const { key, maxPerHour } of listAttemptLimits(codeKey)) {
    const wrongAttemptCount = await lockHitCount(context, key);
    if (wrongAttemptCount >= maxPerHour) {
      throw new ApplicationError(
        'codeAttemptsExceeded',
        `wrongAttemptCount=${wrongAttemptCount} has reached the limit of ${maxPerHour}`,
      );
    }
  }
}
