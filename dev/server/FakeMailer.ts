import type { Mail, Mailer } from '@server/dependencies';

export class FakeMailer implements Mailer {
  readonly sentMail: Mail[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.sentMail.push(mail);
    return Promise.resolve();
  }

  /** Returns the code in the latest mail to `email`. */
  getLatestCode(email: string): string {
    const code = this.sentMail.findLast(mail => mail.to === email)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No code was mailed to ${email}`);
    return code;
  }
}
