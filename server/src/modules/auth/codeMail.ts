import type { Language } from '@stickside/contract';

import type { BaseContext } from '../../context';
import type { DeliveryHooks, Log, Mail, Mailer } from '../../dependencies';
import { codeLifetimeMinutes, type IssuedCodes } from './emailCodes';
import { incrementHitCount, refundHit } from './rateLimits';

export interface MailServices {
  mailer: Mailer;
  log: Log;
}

interface Templates {
  buildSingleMail: (code: string) => Omit<Mail, 'to'>;
  buildSharedMail: (codeLines: string) => Omit<Mail, 'to'>;
}

const templates: Record<Language, Templates> = {
  en: {
    buildSingleMail: code => ({
      subject: `Your Stickside code is ${code}`,
      text: `Your Stickside code is ${code}

Enter it in the app within ${codeLifetimeMinutes} minutes. Didn't ask for a code? Then you can ignore this e-mail.`,
    }),
    buildSharedMail: codeLines => ({
      subject: 'Your Stickside codes',
      text: `${codeLines}

Each code signs in only the person named beside it. Enter it in the app within ${codeLifetimeMinutes} minutes, and keep the other codes to yourself. Didn't ask for a code? Then you can ignore this e-mail.`,
    }),
  },
  nl: {
    buildSingleMail: code => ({
      subject: `Je Stickside-code is ${code}`,
      text: `Je Stickside-code is ${code}

Vul de code binnen ${codeLifetimeMinutes} minuten in de app in. Geen code aangevraagd? Dan kun je deze e-mail negeren.`,
    }),
    buildSharedMail: codeLines => ({
      subject: 'Je Stickside-codes',
      text: `${codeLines}

Elke code werkt alleen voor degene van wie de naam ernaast staat. Vul de code binnen ${codeLifetimeMinutes} minuten in de app in en houd de andere codes voor jezelf. Geen code aangevraagd? Dan kun je deze e-mail negeren.`,
    }),
  },
};

interface Recipient {
  email: string;
  language: Language;
  /** Names the member of each code, in order. A mail with one code has no label. */
  labels?: string[];
}

function buildCodeMail({ email, language, labels = [] }: Recipient, codes: string[]): Mail {
  const { buildSingleMail, buildSharedMail } = templates[language];
  if (codes.length === 1) return { to: email, ...buildSingleMail(codes.join()) };
  const codeLines = codes.map((code, index) => [labels[index], code].join(': '));
  return { to: email, ...buildSharedMail(codeLines.join('\n')) };
}

export type MailFailure = Record<'code' | 'command' | 'responseCode', unknown>;

/** Leaves out an SMTP error's message, which can quote the recipient. */
export function buildMailFailure(error: unknown): MailFailure {
  const { code, command, responseCode } = error as Record<string, unknown>;
  return { code, command, responseCode };
}

/** The mail does not count towards `limits` from its first failed attempt until it is sent. */
async function deliverCodes(
  context: BaseContext,
  { mailer, log }: MailServices,
  { codes, limits, isObsolete }: IssuedCodes,
  recipient: Recipient | undefined,
): Promise<void> {
  let failureCount = 0;
  const hooks: DeliveryHooks = {
    isObsolete,
    async onAttemptFailed(error) {
      failureCount += 1;
      if (failureCount > 1) return;
      for (const { key, maxPerHour } of limits) await refundHit(context, key, maxPerHour);
      log.error(buildMailFailure(error), 'Sending a code by e-mail failed');
    },
  };
  await (recipient
    ? mailer.sendMail(buildCodeMail(recipient, codes), hooks)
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
  issuedCodes: IssuedCodes,
  recipient: Recipient | undefined,
): void {
  deliverCodes(context, services, issuedCodes, recipient).catch((error: unknown) => {
    services.log.warn(buildMailFailure(error), 'The delivery of a code is no longer retried');
  });
}
