import { expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import {
  addSession,
  createEmailAddress,
  createMember,
  createParent,
  reloadMember,
} from '@dev/testing/factories/members';

import { setUpEndToEnd } from './support/setUpEndToEnd';
import { signIn } from './support/startSession';

const { server, openPhone } = setUpEndToEnd();

async function createFamily() {
  const email = createEmailAddress();
  const child = await createMember(await createClub(server), { email, name: 'Tijn Bakker' });
  return { email, child, parent: await createParent(child, { email, isAdmin: true }) };
}

it('signs in a child with its own code of a shared address', async () => {
  const { email, child } = await createFamily();
  const phone = await openPhone({});

  await signIn(phone, server, email, child.name);

  await phone.openTab('More');
  await phone.waitForText(child.name);
  expect(await phone.getText('Admin').count()).toBe(0);
});

it('signs out a lost phone from the profile', async () => {
  const { parent } = await createFamily();
  const lostPhone = await openPhone({ as: await addSession(parent, 'Google Pixel 7') });
  const phone = await openPhone({ as: parent });
  await phone.openTab('More');
  await phone.getText(parent.name).click();
  await phone.press(/Signed-in phones/);

  await phone.press(/^Sign out: Google Pixel 7/);
  await phone.confirmDialog();

  await phone.waitForText('That phone has been signed out');
  await lostPhone.openTab('News');
  await expect.poll(() => lostPhone.getControl('Continue as guest').count()).toBe(1);
});

it('ends the session on the server when a phone that signed out offline reconnects', async () => {
  const { parent } = await createFamily();
  const phone = await openPhone({ as: parent });
  await phone.openTab('More');
  await phone.setConnected(false);
  await phone.press(/Sign out/);
  await phone.confirmDialog();
  await phone.waitForText('Continue as guest');

  await phone.setConnected(true);

  await expect.poll(async () => (await server.request('getMe', { as: parent })).status).toBe(401);
});

it('moves a child to a new address, and reports the change after a lost response', async () => {
  const { child, parent } = await createFamily();
  const email = createEmailAddress();
  const phone = await openPhone({ as: parent });
  await phone.page.route('**/me/email/verify', async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.openTab('More');
  await phone.getText(parent.name).click();
  await phone.getText('E-mail address').click();
  await phone.enterText('New e-mail address', email);
  await phone.press('Send code');
  await phone.waitForText(/^Enter the code/);

  await phone.enterText('Six-digit code', server.mailer.getLatestCode(email));

  await phone.waitForText('Your e-mail address has been changed');
  expect((await reloadMember(child))?.email).toBe(email);
});
