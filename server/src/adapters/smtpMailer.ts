import { setTimeout } from 'node:timers/promises';

import { createTransport } from 'nodemailer';

import type { Mailer } from '../dependencies';

const drainTimeoutMs = 5_000;

interface SmtpMailer extends Mailer {
  /** Waits up to `drainTimeoutMs` for pending deliveries, which continue after the response. */
  drain: () => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): SmtpMailer {
  const transport = createTransport(smtpUrl, { from: fromAddress });
  const pendingDeliveries = new Set<Promise<unknown>>();
  return {
    async sendMail(mail) {
      const delivery = transport.sendMail(mail);
      pendingDeliveries.add(delivery);
      await delivery.finally(() => pendingDeliveries.delete(delivery));
    },
    async drain() {
      const timeout = setTimeout(drainTimeoutMs, undefined, { ref: false });
      await Promise.race([Promise.allSettled(pendingDeliveries), timeout]);
    },
  };
}
