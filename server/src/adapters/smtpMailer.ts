import { createTransport } from 'nodemailer';

import type { Mailer } from '../dependencies';

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport(smtpUrl, { from: fromAddress });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
