import type { Language } from '@stickside/contract';

import type { Log, Mail, Mailer } from '../../dependencies';
import { codeLifetimeMinutes } from './emailCodes';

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

/** Does not wait for SMTP, so the response time does not reveal whether mail was sent. */
export function sendCodeMail(
  { mailer, log }: MailServices,
  { email, code, language }: { email: string; code: string; language: Language },
): void {
  mailer.sendMail({ to: email, ...templates[language](code) }).catch((error: unknown) => {
    // An SMTP error's message can quote the recipient.
    log.error({ code: (error as NodeJS.ErrnoException).code }, 'Sending a code by e-mail failed');
  });
}
