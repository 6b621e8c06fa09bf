import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Creates the error with which a handler of the SMTP server replies `responseCode`. */
export function createSmtpError(responseCode: number): Error {
  return Object.assign(new Error('Refused'), { responseCode });
}

/** Starts a loopback SMTP server that collects raw `messages`, until the end of the test. */
export async function startSmtpServer(
  options?: SMTPServerOptions,
): Promise<{ url: string; messages: string[] }> {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    onData(stream, _session, accept) {
      void text(stream).then(message => {
        messages.push(message);
        accept();
      });
    },
    ...options,
  });
  // A client process that exits resets its connection.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, messages };
}
