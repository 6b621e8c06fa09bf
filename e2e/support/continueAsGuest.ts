import type { TFunction } from 'i18next';

import type { Phone } from './Phone';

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
