import type { TestServer } from '@dev/testing/TestServer';

import type { Phone } from './Phone';

/** Signs in from Welcome with the code that the server mails to `email`. */
export async function signIn(phone: Phone, server: TestServer, email: string): Promise<void> {
  await phone.press('Sign in');
  await phone.enterText('E-mail address', email);
  await phone.press('Send code');
  await phone.waitForText('Check your e-mail');
  await phone.enterText('Six-digit code', server.mailer.getLatestCode(email));
}
