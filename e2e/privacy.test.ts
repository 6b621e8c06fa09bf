import { expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createMember,
  createParent,
  reloadMember,
} from '@dev/testing/factories/members';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

async function createChild(overrides = {}) {
  const contact = { phone: '06 12345678', contactHidden: true };
  return createMember(await createClub(server), { ...contact, ...overrides });
}

it("removes an unlinked parent's address from the child after a warning, and logs it", async () => {
  const child = await createChild();
  await createParent(child, { email: child.email });
  const phone = await openPhone({ as: await createAdmin(child.club) });
  await phone.openTab('More');
  await phone.press('Admin');
  await phone.press(/^Members/);
  await phone.press(/^Noor Bakker/);

  await phone.press('Unlink Anouk Bakker');
  await phone.waitForText(/Noor Bakker is signed out and loses their e-mail address/);
  await phone.confirmDialog();

  await expect.poll(() => reloadMember(child)).toMatchObject({ email: null });
  await phone.press('Back');
  await phone.press('Back');
  await phone.press(/^Log /);
  await phone.waitForText('Removed the e-mail address of Noor Bakker');
  await phone.waitForText('Unlinked Anouk Bakker as parent of Noor Bakker');
});

it("lets a parent show a child's details by replacing them", async () => {
  const child = await createChild({ email: null });
  const phone = await openPhone({ as: await createParent(child) });
  await phone.openTab('More');
  await phone.press(/Anouk Bakker/);

  await phone.press("Hide Noor's details", 'switch');
  await phone.enterText('Phone number', '06 87654321');
  await phone.press('Show these details');

  await phone.waitForText('06 87654321');
  expect(await reloadMember(child)).toMatchObject({ phone: '06 87654321', contactHidden: false });
});

it("opens a member's linked parents from the notification of a link", async () => {
  const child = await createChild();
  await createParent(child);
  const phone = await openPhone({ as: child });
  await phone.openTab('More');

  await phone.openNotification({ type: 'member', id: child.id });

  await phone.waitForText('Parents');
  expect(await phone.getControl(/Anouk Bakker/).count()).toBe(1);
});
