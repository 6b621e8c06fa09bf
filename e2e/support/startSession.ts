import type { TFunction } from 'i18next';

import type { TestServer } from '@dev/testing/TestServer';

import type { Phone } from './Phone';

/** Signs in from Welcome with the code that the server mails to `email`, beside `label` if given. */
export async function signIn(
  phone: Phone,
  server: TestServer,
  email: string,
  label?: string,
): Promise<void> {
  await phone.press('Sign in');
  await phone.enterText('E-mail address', email);
  await phone.press('Send code');
  await phone.waitForText('Check your e-mail');
  await phone.enterText('Six-digit code', server.mailer.getLatestCode(email, label));
}

/** Goes from Welcome to the favourite picker of `clubName`, on a server with one club or several. */
export async function continueAsGuest(phone: Phone, t: TFunction, clubName: string): Promise<void> {
  const [response] = await Promise.all([
    phone.page.waitForResponse(/\/clubs$/),
    phone.press(t('welcome.continueAsGuest')),
  ]);
  const { items } = (await response.json()) as { items: unknown[] };
  if (items.length > 1) await phone.getText(clubName).click();
  await phone.waitForText(t('teams.pickTitle'));
}
