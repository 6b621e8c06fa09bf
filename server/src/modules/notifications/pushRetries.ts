const initialBackoffMs = 2_000;
const maxBackoffMs = 60_000;
export const retryWindowMs = 10 * 60_000;

/** Whether a push whose first attempt began at `firstAttemptAt` may still be sent at `instant`. */
export function isInRetryWindow(firstAttemptAt: Date, instant: Date): boolean {
  return instant.getTime() - firstAttemptAt.getTime() <= retryWindowMs;
}

/** Doubles the delay with each failure, up to `maxBackoffMs`. A longer `retryAfterMs` replaces it. */
export function getNextAttemptTime(now: Date, failureCount: number, retryAfterMs = 0): Date {
  const backoffMs = Math.min(initialBackoffMs * 2 ** (failureCount - 1), maxBackoffMs);
  return new Date(now.getTime() + Math.max(backoffMs, retryAfterMs));
}
