import { expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createAdmin, createMember } from '@dev/testing/factories/members';

import { setUpEndToEnd } from './support/setUpEndToEnd';
import { signIn } from './support/startSession';

const { server, openPhone } = setUpEndToEnd();

it('counts a child as on the app after a new, invited parent signs in', async () => {
  const child = await createMember(await createClub(server), { email: null, hasSignedIn: false });
  const admin = await createAdmin(child.club);
  const phone = await openPhone({ as: admin });
  await phone.openTab('More');
  await phone.press('Admin');
  await phone.press(/^Members/);
  await phone.press('No e-mail 1', 'radio');
  await phone.press(/^Noor Bakker/);

  await phone.press('Add a parent');
  await phone.press(/^Parent of Noor Bakker/);
  await phone.press('New parent');
  await phone.enterText('Name', 'Anouk Bakker');
  await phone.enterText('E-mail address', 'anouk@example.org');
  await phone.press('Save');
  await phone.press('Invite');
  await phone.confirmDialog();
  await phone.waitForText(/^Invited on/);
  await server.deliverNotifications();
  await expect
    .poll(() => server.mailer.sentMail)
    .toMatchObject([{ to: 'anouk@example.org', text: expect.stringMatching(/^Hello Anouk/) }]);
  await signIn(await openPhone(), server, 'anouk@example.org');

  await expect
    .poll(async () => (await server.request('listAdminMembers', { as: admin })).body.counts)
    .toEqual({ all: 3, notOnApp: 0, noEmail: 0, invitable: 0 });
});
