import { expect, it } from 'vitest';

import { createActivitySide, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createTeamMember } from '@dev/testing/factories/members';

import type { Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

async function openLongMatch() {
  const team = await createClubTeam(server);
  await Promise.all(Array.from({ length: 16 }, () => createTeamMember(team, 'player')));
  await createActivitySide(await createMatch(team), { codes: ['5936YG'] });
  const phone = await openPhone({ as: await createTeamMember(team, 'manager') });
  await phone.press(/Zwaluwen/);
  await phone.waitForText('5936YG');
  return phone;
}

/** Returns the distance from the top of the Attendance tab to the top of its heading. */
async function measureHeadingDistance(phone: Phone) {
  const tab = await phone.getControl('Attendance', 'tab').boundingBox();
  const heading = await phone.getControl('Attendance', 'heading').boundingBox();
  return tab && heading && heading.y - tab.y;
}

it('scrolls a section to just under the tabs', async () => {
  const phone = await openLongMatch();

  await phone.scrollToSection('Attendance');

  await expect.poll(() => measureHeadingDistance(phone)).toBeCloseTo(65, -1);
});

it('scrolls a section to below the Offline bar', async () => {
  const phone = await openLongMatch();
  await phone.setConnected(false);
  await phone.waitForText('Offline');

  await phone.scrollToSection('Attendance');

  await expect.poll(() => measureHeadingDistance(phone)).toBeCloseTo(99, -1);
});

it('keeps the tabs under the title bar, with the last one active, at the end of the page', async () => {
  const phone = await openLongMatch();

  await phone.page.mouse.wheel(0, 5000);

  const activeTab = phone.page.getByRole('tab', { name: 'Tasks', selected: true });
  expect((await activeTab.boundingBox())?.y).toBeGreaterThan(0);
});
