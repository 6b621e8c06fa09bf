import { expect, it } from 'vitest';

import { assignMember, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createParent, createTeamMember } from '@dev/testing/factories/members';
import { readCalendarFeed } from '@dev/testing/readCalendarFeed';

import type { Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

function getInstantAfterDays(dayCount: number) {
  return new Date(server.clock.now().getTime() + dayCount * 24 * 60 * 60_000).toISOString();
}

function getCalendarEvents(phone: Phone) {
  return phone.page.evaluate(() => window.previewServices.calendar.getAllEvents());
}

/** The preview has no pull to refresh, so this returns to the app when Home's data is stale. */
async function refreshHome(phone: Phone) {
  await phone.page.clock.fastForward('05:00');
  await phone.waitForText(/updated at /);
  await phone.page.evaluate(() => window.previewServices.appLifecycle.foregroundChanged.emit(true));
  await phone.waitForText(/updated just now$/);
}

it('acceptance check 4, calendar sync: only items within 60 days, and no duplicate after a second sync', async () => {
  const team = await createClubTeam(server);
  const favouriteTeam = await createTeam(team.club, { name: 'Dames 1' });
  const player = await createTeamMember(team, 'player');
  await createTraining(team, { startsAt: getInstantAfterDays(30) });
  await createTraining(team, { startsAt: getInstantAfterDays(70) });
  await createMatch(favouriteTeam);
  const refereedMatch = await createMatch(favouriteTeam, { startsAt: getInstantAfterDays(60) });
  await assignMember(refereedMatch, player, 'referee');
  const phone = await openPhone({ as: player, favouriteTeamIds: [favouriteTeam.id] });
  await phone.openTab('More');

  await phone.press('Calendar sync', 'switch');
  await phone.waitForText('2 items, updated just now');
  const firstEvents = await getCalendarEvents(phone);
  await refreshHome(phone);

  expect(firstEvents).toMatchObject([
    { title: `Training ${team.name}`, startsAt: getInstantAfterDays(30) },
    { title: expect.stringMatching(/^You referee: /), startsAt: getInstantAfterDays(60) },
  ]);
  expect(await getCalendarEvents(phone)).toEqual(firstEvents);
});

it('acceptance check 5, calendar denied: the access message shows and the switch returns to off', async () => {
  const player = await createTeamMember(await createClubTeam(server), 'player');
  const phone = await openPhone({ as: player });
  await phone.openTab('More');
  await phone.page.evaluate(() => (window.previewServices.calendar.isAccessAllowed = false));

  await phone.press('Calendar sync', 'switch');

  await phone.waitForText('Stickside has no access to your calendar');
  await expect.poll(() => phone.getControl('Calendar sync', 'switch').isChecked()).toBe(false);
  expect(await phone.getControl('Open settings').isVisible()).toBe(true);
});

async function copyNewAddress(phone: Phone) {
  await phone.press(/^Calendar address/);
  await phone.press('Create address');
  await phone.press('Copy address');
  return phone.page.evaluate(() => window.previewServices.clipboard.text);
}

it("serves the device calendar's entries at the copied address", async () => {
  const team = await createClubTeam(server);
  await createTraining(team);
  await createMatch(team, { startsAt: getInstantAfterDays(30) });
  const phone = await openPhone({ as: await createParent(await createTeamMember(team, 'player')) });
  await phone.openTab('More');
  await phone.press('Calendar sync', 'switch');
  await phone.waitForText('2 items, updated just now');

  const url = await copyNewAddress(phone);

  const deviceEvents = await getCalendarEvents(phone);
  expect(await readCalendarFeed(url)).toMatchObject(
    deviceEvents.map(({ title, startsAt, endsAt }) => ({ title, start: startsAt, end: endsAt })),
  );
});

it('returns 404 at the copied address after its revocation', async () => {
  const player = await createTeamMember(await createClubTeam(server), 'player');
  const phone = await openPhone({ as: player });
  await phone.openTab('More');
  const url = await copyNewAddress(phone);

  await phone.press('Revoke address');
  await phone.confirmDialog();
  await phone.waitForText('The address has been revoked');

  expect((await fetch(url)).status).toBe(404);
});
