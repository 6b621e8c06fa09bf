import type { Language } from '@stickside/contract';

import type { BaseContext } from '../../context';
import type { DeliveryHooks, Log, Mail, Mailer } from '../../dependencies';
import { codeLifetimeMinutes, type IssuedCode } from './emailCodes';
import { incrementHitCount, refundHit } from './rateLimits';

export interface MailServices {
  mailer: Mailer;
  log: Log;
}

const templates: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  en: code => ({
    subject: `Your Stickside code is ${code}`,
    text: `Your Stickside code is ${code}

Enter it in the app within ${codeLifetimeMinutes} minutes. Didn't ask for a code? Then you can ignore this e-mail.`,
  }),
  nl: code => ({
    subject: `Je Stickside-code is ${code}`,
    text: `Je Stickside-code is ${code}

Vul de code binnen ${codeLifetimeMinutes} minuten in de app in. Geen code aangevraagd? Dan kun je deze e-mail negeren.`,
  }),
};

interface Recipient {
  email: string;
  language: Language;
}

/** Leaves out an SMTP error's message, which can quote the recipient. */
export function getLogFields(error: unknown): object {
  const { code, command, responseCode } = error as Record<string, unknown>;
  return { code, command, responseCode };
}

/** The code does not count towards `limits` from its first failed attempt until it is sent. */
async function deliverCode(
  context: BaseContext,
  { mailer, log }: MailServices,
  { code, limits, isObsolete }: IssuedCode,
  recipient: Recipient | undefined,
): Promise<void> {
  let failureCount = 0;
  const hooks: DeliveryHooks = {
    isObsolete,
    async onAttemptFailed(error) {
      failureCount += 1;
      if (failureCount > 1) return;
      for (const { key, maxPerHour } of limits) await refundHit(context, key, maxPerHour);
      log.error(getLogFields(error), 'Sending a code by e-mail failed');
    },
  };
  await (recipient
    ? mailer.sendMail({ to: recipient.email, ...templates[recipient.language](code) }, hooks)
    : mailer.simulateMail(hooks));
  if (failureCount > 0) for (const { key } of limits) await incrementHitCount(context, key, 1);
}

/**
 * Does not wait for SMTP, so the response time does not reveal whether mail was sent. Without a
 * `recipient` the delivery is simulated, so that the hourly limit does not reveal it either.
 */
export function sendCodeMail(
  context: BaseContext,
  services: MailServices,
  issuedCode: IssuedCode,
  recipient: Recipient | undefined,
): void {
  deliverCode(context, services, issuedCode, recipient).catch((error: unknown) => {
    services.log.warn(getLogFields(error), 'The delivery of a code is no longer retried');
  });
}
