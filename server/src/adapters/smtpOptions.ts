import { isIPv4 } from 'node:net';
import { domainToASCII } from 'node:url';

import parseAddresses from 'nodemailer/lib/addressparser';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import type { SMTPPoolOptions } from 'nodemailer/lib/smtp-pool';

/** Returns the address of a sender such as `Club <app@example.org>`, or '' without one. */
export function getSenderAddress(fromAddress: string): string {
  return parseAddresses(fromAddress, { flatten: true })[0]?.address ?? '';
}

/** Returns the ASCII domain of a sender such as `Club <app@example.org>`, or '' without one. */
export function getSenderDomain(fromAddress: string): string {
  return domainToASCII(/@([^@]+)$/.exec(getSenderAddress(fromAddress))?.[1] ?? '');
}

/** Returns the name of a sender such as `Club <app@example.org>`, or its domain without one. */
export function getSenderName(fromAddress: string): string {
  const name = parseAddresses(fromAddress, { flatten: true })[0]?.name ?? '';
  return name === '' ? getSenderDomain(fromAddress) : name;
}

function isLoopbackHost(host = ''): boolean {
  return /^(localhost|::1)$/i.test(host) || (isIPv4(host) && host.startsWith('127.'));
}

/** The query of `smtpUrl` can replace the limits and the EHLO name, but cannot switch TLS off. */
export function buildSmtpOptions(
  smtpUrl: string,
  fromAddress: string,
): SMTPPoolOptions & { pool: true } {
  const urlOptions = parseConnectionUrl(smtpUrl);
  return {
    name: getSenderDomain(fromAddress),
    // `verify` opens a third connection, outside the pool.
    maxConnections: 2,
    connectionTimeout: 20_000,
    socketTimeout: 30_000,
    idleTimeout: 10_000,
    ...urlOptions,
    ...(!isLoopbackHost(urlOptions.host) && { requireTLS: true }),
    pool: true,
    // The pool's own retries would hide a failed attempt from `onAttemptFailed`.
    maxRequeues: 0,
  };
}
