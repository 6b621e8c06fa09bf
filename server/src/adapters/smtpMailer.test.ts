import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createSmtpError, startSmtpServer } from '@dev/testing/faults/startSmtpServer';

import { createSmtpMailer } from './smtpMailer';

const mail = { to: 'noor@example.org', subject: 'Your code', text: 'Your code is 123456' };
const fromAddress = 'Stickside <app@example.org>';

function createMailer(url: string, timings?: Parameters<typeof createSmtpMailer>[2]) {
  const mailer = createSmtpMailer(url, fromAddress, {
    firstRetryDelayMs: 1,
    drainTimeoutMs: 0,
    ...timings,
  });
  onTestFinished(mailer.drain);
  return mailer;
}

/** Starts a server that replies `responseCode` to the first `failureCount` recipients. */
async function startFailingServer(responseCode: number, failureCount = Infinity) {
  let attemptCount = 0;
  const server = await startSmtpServer({
    onRcptTo: (_address, _session, respond) =>
      respond(++attemptCount > failureCount ? null : createSmtpError(responseCode)),
  });
  return { ...server, getAttemptCount: () => attemptCount };
}

describe('sendMail', () => {
  it('delivers the sender, recipient, subject and text', async () => {
    const { url, messages } = await startSmtpServer();

    await createMailer(url).sendMail(mail);

    expect(messages[0]?.split('\r\n')).toEqual(
      expect.arrayContaining([
        'From: Stickside <app@example.org>',
        'To: noor@example.org',
        'Subject: Your code',
        'Your code is 123456',
      ]),
    );
  });

  it.each([
    ['HC Zeewind', /^From: HC Zeewind <app@example.org>$/m],
    [
      'HC <other@example.org>, Zeewind',
      /^From: "HC <other@example.org>, Zeewind" <app@example.org>$/m,
    ],
    [
      'HC\r\nCc: other',
      /^From: .+ <app@example.org>\r\nTo: noor@example.org\r\nSubject: .+\r\nMessage-ID/m,
    ],
  ])('keeps the name %j as text in the headers', async (name, expectedHeaders) => {
    const { url, messages } = await startSmtpServer();

    await createMailer(url).sendMail({ ...mail, senderName: name, subject: name });

    expect(messages[0]).toMatch(expectedHeaders);
  });

  it('rejects when the SMTP server returns an error for the recipient', async () => {
    const { url } = await startSmtpServer({
      onRcptTo: (_address, _session, respond) => respond(new Error('Mailbox unavailable')),
    });

    await expect(createMailer(url).sendMail(mail)).rejects.toThrow('Mailbox unavailable');
  });

  it.each([3, 1])('delivers 30 mails to a server with maxClients=%i', async maxClients => {
    const { url, messages } = await startSmtpServer({ maxClients });
    const mailer = createMailer(url);

    await Promise.all(Array.from({ length: 30 }, () => mailer.sendMail(mail)));

    expect(messages).toHaveLength(30);
  });

  it('retries after a 4xx reply', async () => {
    const { url, messages } = await startFailingServer(451, 2);

    await createMailer(url).sendMail(mail);

    expect(messages).toHaveLength(1);
  });

  it('does not retry when isObsolete returns true', async () => {
    const { url, getAttemptCount } = await startFailingServer(451);

    const delivery = createMailer(url).sendMail(mail, { isObsolete: () => Promise.resolve(true) });

    await expect(delivery).rejects.toThrow('451');
    expect(getAttemptCount()).toBe(1);
  });

  it('rejects after deliveryTimeoutMs', async () => {
    const { url } = await startFailingServer(451);

    const delivery = createMailer(url, { deliveryTimeoutMs: 1 }).sendMail(mail);

    await expect(delivery).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('reports a failed attempt for a delivery that drain ends', async () => {
    const { url } = await startSmtpServer({ onConnect: vi.fn() });
    const mailer = createMailer(url);
    const onAttemptFailed = vi.fn();

    await Promise.allSettled([mailer.sendMail(mail, { onAttemptFailed }), mailer.drain()]);

    expect(onAttemptFailed).toHaveBeenCalledOnce();
  });

  it("sends the sender's domain as the EHLO name", async () => {
    const ehloNames: string[] = [];
    const { url } = await startSmtpServer({
      onMailFrom(_address, { hostNameAppearsAs }, accept) {
        ehloNames.push(hostNameAppearsAs);
        accept();
      },
    });

    await createMailer(url).sendMail(mail);

    expect(ehloNames).toEqual(['example.org']);
  });

  it("decodes the URL's password", async () => {
    const passwords: unknown[] = [];
    const { url } = await startSmtpServer({
      allowInsecureAuth: true,
      onAuth({ username, password }, _session, respond) {
        passwords.push(password);
        respond(null, { user: username });
      },
    });

    await createMailer(url.replace('//', '//app:p%40ss%2F%23@')).sendMail(mail);

    expect(passwords).toEqual(['p@ss/#']);
  });
});

describe('simulateMail', () => {
  it('opens one connection for many calls, and sends nothing', async () => {
    const onConnect = vi.fn((_session: unknown, accept: () => void) => accept());
    const { url, messages } = await startSmtpServer({ onConnect });
    const mailer = createMailer(url);

    await Promise.all(Array.from({ length: 10 }, () => mailer.simulateMail()));

    expect(onConnect).toHaveBeenCalledOnce();
    expect(messages).toEqual([]);
  });

  it('rejects as the latest mail did', async () => {
    const mailer = createMailer((await startFailingServer(554)).url);
    await Promise.allSettled([mailer.sendMail(mail)]);

    await expect(mailer.simulateMail()).rejects.toThrow('554');
  });
});
