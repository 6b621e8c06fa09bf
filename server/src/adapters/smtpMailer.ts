import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { createTransport } from 'nodemailer';

import type { DeliveryHooks, Mailer } from '../dependencies';
import { buildSmtpOptions, getSenderAddress } from './smtpOptions';

const defaultTimings = {
  firstRetryDelayMs: 1_000,
  maxRetryDelayMs: 15_000,
  /** Leaves a member two of a code's ten minutes to enter it. */
  deliveryTimeoutMs: 8 * 60_000,
  /** How long `simulateMail` repeats the result of an attempt. It exceeds `maxRetryDelayMs`. */
  resultLifetimeMs: 20_000,
  drainTimeoutMs: 5_000,
};

interface SmtpMailer extends Mailer {
  /** Waits up to `drainTimeoutMs` for pending deliveries, fails the rest and closes the pool. */
  drain: () => Promise<void>;
}

type Attempt = (signal: AbortSignal) => Promise<unknown>;

/** A 5xx reply is final, except as the greeting, with which some servers limit connections. */
function isPermanentError(error: unknown): boolean {
  const { responseCode = 0, command } = error as { responseCode?: number; command?: string };
  return responseCode >= 500 && command !== 'CONN';
}

/** Pending mail is held in memory only, because it contains codes. */
export function createSmtpMailer(
  smtpUrl: string,
  fromAddress: string,
  timingOverrides: Partial<typeof defaultTimings> = {},
): SmtpMailer {
  const timings = { ...defaultTimings, ...timingOverrides };
  const transport = createTransport(buildSmtpOptions(smtpUrl, fromAddress), { from: fromAddress });
  const pendingDeliveries = new Map<AbortController, Promise<void>>();
  let latestAttempt: { result: Promise<unknown>; expiresAtMs: number } | undefined;

  function recordAttempt(result: Promise<unknown>): Promise<unknown> {
    latestAttempt = { result, expiresAtMs: performance.now() + timings.resultLifetimeMs };
    return result;
  }

  /** Repeats a recent result, so that anonymous requests cannot open a connection each. */
  function simulateAttempt(): Promise<unknown> {
    return latestAttempt && latestAttempt.expiresAtMs > performance.now()
      ? latestAttempt.result
      : recordAttempt(transport.verify());
  }

  async function retryAttempt(attempt: Attempt, hooks: DeliveryHooks, signal: AbortSignal) {
    // `verify` takes no signal.
    const abortEvent = once(signal, 'abort');
    for (let delayMs = timings.firstRetryDelayMs; ; delayMs *= 2) {
      try {
        await Promise.race([attempt(signal), abortEvent]);
        signal.throwIfAborted();
        return;
      } catch (error) {
        await hooks.onAttemptFailed?.(error);
        if (isPermanentError(error)) throw error;
        await sleep(Math.min(delayMs, timings.maxRetryDelayMs), undefined, { signal });
        if (await hooks.isObsolete?.()) throw error;
      }
    }
  }

  async function runDelivery(attempt: Attempt, hooks: DeliveryHooks = {}): Promise<void> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timings.deliveryTimeoutMs);
    const delivery = retryAttempt(attempt, hooks, controller.signal);
    pendingDeliveries.set(controller, delivery);
    await delivery.finally(() => {
      clearTimeout(timer);
      pendingDeliveries.delete(controller);
    });
  }

  return {
    sendMail({ senderName, ...mail }, hooks) {
      // Nodemailer encodes the `name` of an address object, whereas it parses a string.
      const from = senderName
        ? { name: senderName, address: getSenderAddress(fromAddress) }
        : fromAddress;
      return runDelivery(
        signal => recordAttempt(transport.sendMail({ ...mail, from, signal })),
        hooks,
      );
    },
    simulateMail: hooks => runDelivery(simulateAttempt, hooks),
    async drain() {
      const completion = Promise.allSettled(pendingDeliveries.values());
      await Promise.race([completion, sleep(timings.drainTimeoutMs, undefined, { ref: false })]);
      for (const controller of pendingDeliveries.keys()) controller.abort();
      await completion;
      transport.close();
    },
  };
}
