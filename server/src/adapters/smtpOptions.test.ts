import { createTransport } from 'nodemailer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startSmtpServer } from '@dev/testing/faults/startSmtpServer';

import { buildSmtpOptions, getSenderDomain, getSenderName } from './smtpOptions';

const fromAddress = 'app@example.org';

describe('buildSmtpOptions', () => {
  it.each([
    'smtp://user:password@mail.invalid',
    'smtp://mail.invalid?requireTLS=false',
    'smtp://127.0.0.1.invalid',
    'smtp://192.0.2.1',
  ])('requires TLS for %s', url => {
    expect(buildSmtpOptions(url, fromAddress).requireTLS).toBe(true);
  });

  it.each(['smtp://localhost', 'smtp://127.0.0.2:25', 'smtp://[::1]:25'])(
    'does not require TLS for %s',
    url => {
      expect(buildSmtpOptions(url, fromAddress).requireTLS).toBeUndefined();
    },
  );

  it("sends neither password nor mail without STARTTLS, with a remote host's options", async () => {
    const onAuth = vi.fn();
    const smtpOptions = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true, onAuth };
    const { url, messages } = await startSmtpServer(smtpOptions);
    const { hostname, port } = new URL(url);
    const options = buildSmtpOptions(
      'smtp://user:password@mail.invalid?ignoreTLS=true',
      fromAddress,
    );
    const transport = createTransport({ ...options, host: hostname, port: Number(port) });
    onTestFinished(() => transport.close());

    const delivery = transport.sendMail({ from: fromAddress, to: 'noor@example.org', text: '1' });

    await expect(delivery).rejects.toMatchObject({ code: 'ETLS' });
    expect([onAuth.mock.calls, messages]).toEqual([[], []]);
  });

  it('limits the wait for a reply to 30 seconds', () => {
    expect(buildSmtpOptions('smtp://localhost', fromAddress).socketTimeout).toBe(30_000);
  });
});

describe('getSenderDomain', () => {
  it.each([
    ['app@example.org', 'example.org'],
    ['"Hockey @ Zeewind" <app@club.example.org>', 'club.example.org'],
    ['app@café.example', 'xn--caf-dma.example'],
  ])('for %s returns %s', (address, expectedDomain) => {
    expect(getSenderDomain(address)).toBe(expectedDomain);
  });
});

describe('getSenderName', () => {
  it.each([
    ['HC Zeewind <app@example.org>', 'HC Zeewind'],
    ['"Zeewind, HC" <app@example.org>', 'Zeewind, HC'],
    ['app@example.org', 'example.org'],
  ])('reads %s as %s', (sender, expectedName) => {
    expect(getSenderName(sender)).toBe(expectedName);
  });
});
