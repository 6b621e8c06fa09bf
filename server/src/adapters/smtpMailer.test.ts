import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './smtpMailer';

const mail = { to: 'noor@example.org', subject: 'Your code', text: 'Your code is 123456' };

async function connectToLoopbackServer(options: SMTPServerOptions) {
  const smtpServer = new SMTPServer({ authOptional: true, hideSTARTTLS: true, ...options });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  const { port } = listener.address() as AddressInfo;
  return createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Stickside <app@example.org>');
}

describe('createSmtpMailer', () => {
  it('delivers the sender, recipient, subject and text', async () => {
    let message = '';
    const mailer = await connectToLoopbackServer({
      onData(stream, _session, accept) {
        void text(stream).then(content => {
          message = content;
          accept();
        });
      },
    });

    await mailer.sendMail(mail);

    expect(message.split('\r\n')).toEqual(
      expect.arrayContaining([
        'From: Stickside <app@example.org>',
        'To: noor@example.org',
        'Subject: Your code',
        'Your code is 123456',
      ]),
    );
  });

  it('rejects when the server refuses the recipient', async () => {
    const mailer = await connectToLoopbackServer({
      onRcptTo: (_address, _session, respond) => respond(new Error('Mailbox unavailable')),
    });

    await expect(mailer.sendMail(mail)).rejects.toThrow('Mailbox unavailable');
  });
});
