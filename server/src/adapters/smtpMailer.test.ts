import { describe, expect, it } from 'vitest';

import { startSmtpServer } from '@dev/testing/faults/startSmtpServer';

import { createSmtpMailer } from './smtpMailer';

const mail = { to: 'noor@example.org', subject: 'Your code', text: 'Your code is 123456' };
const fromAddress = 'Stickside <app@example.org>';

describe('createSmtpMailer', () => {
  it('delivers the sender, recipient, subject and text', async () => {
    const { url, messages } = await startSmtpServer();

    await createSmtpMailer(url, fromAddress).sendMail(mail);

    expect(messages[0]?.split('\r\n')).toEqual(
      expect.arrayContaining([
        'From: Stickside <app@example.org>',
        'To: noor@example.org',
        'Subject: Your code',
        'Your code is 123456',
      ]),
    );
  });

  it('rejects when the SMTP server returns an error for the recipient', async () => {
    const { url } = await startSmtpServer({
      onRcptTo: (_address, _session, respond) => respond(new Error('Mailbox unavailable')),
    });

    await expect(createSmtpMailer(url, fromAddress).sendMail(mail)).rejects.toThrow(
      'Mailbox unavailable',
    );
  });
});
