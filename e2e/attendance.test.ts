import { expect, it } from 'vitest';

import { createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createEmailAddress, createTeamMember } from '@dev/testing/factories/members';

import type { Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';
import { signIn } from './support/signIn';

const { server, openPhone } = setUpEndToEnd();

const green = 'rgb(21, 128, 61)';
const red = 'rgb(200, 30, 30)';

function getIconColor(phone: Phone, controlName: string) {
  const icon = phone.getControl(controlName).locator('div').first();
  return icon.evaluate(element => getComputedStyle(element).backgroundColor);
}

it('acceptance check 2, attendance tap: present, then absent, and the same after a reload', async () => {
  const team = await createClubTeam(server);
  const email = createEmailAddress();
  const player = await createTeamMember(team, 'player', { email });
  await createTraining(team);
  const phone = await openPhone();
  await signIn(phone, server, email);

  await phone.press('Noor Bakker: Not answered');
  expect(await getIconColor(phone, 'Noor Bakker: Present')).toBe(green);
  await phone.press('Noor Bakker: Present');
  expect(await getIconColor(phone, 'Noor Bakker: Absent')).toBe(red);
  await phone.page.reload();

  expect(await getIconColor(phone, 'Noor Bakker: Absent')).toBe(red);
  await expect
    .poll(() => server.request('getHome', { as: player }))
    .toMatchObject({ body: { items: [{ attendance: [{ state: 'absent' }] }] } });
});
