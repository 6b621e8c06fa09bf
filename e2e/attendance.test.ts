import { expect, it } from 'vitest';

import { createEvent, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createEmailAddress, createTeamMember } from '@dev/testing/factories/members';

import type { Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';
import { signIn } from './support/startSession';

const { server, openPhone } = setUpEndToEnd();

const presentColor = 'rgb(21, 128, 61)';
const absentColor = 'rgb(200, 30, 30)';

function getIconColor(phone: Phone, controlName: string) {
  const icon = phone.getControl(controlName).locator('div').first();
  return icon.evaluate(element => getComputedStyle(element).backgroundColor);
}

async function getSavedState(player: { token: string }) {
  const response = await server.request('getHome', { as: player });
  return response.body.items[0]?.attendance[0]?.state;
}

it('acceptance check 2, attendance tap: present, then absent, and the same after a reload', async () => {
  const team = await createClubTeam(server);
  const email = createEmailAddress();
  const player = await createTeamMember(team, 'player', { email });
  await createTraining(team);
  const phone = await openPhone();
  await signIn(phone, server, email);

  await phone.press('Noor Bakker: Not answered');
  expect(await getIconColor(phone, 'Noor Bakker: Present')).toBe(presentColor);
  await phone.press('Noor Bakker: Present');
  expect(await getIconColor(phone, 'Noor Bakker: Absent')).toBe(absentColor);
  await phone.page.reload();

  expect(await getIconColor(phone, 'Noor Bakker: Absent')).toBe(absentColor);
  await expect.poll(() => getSavedState(player)).toBe('absent');
});

it('acceptance check 11, offline: the cached agenda shows, and a queued tap is sent after reconnecting', async () => {
  const team = await createClubTeam(server);
  const player = await createTeamMember(team, 'player');
  const training = await createTraining(team);
  const phone = await openPhone({ as: player });
  await phone.waitForCachedText(training.id);
  await phone.setConnected(false);

  await phone.page.reload();
  await phone.waitForText('Offline');
  await phone.press('Noor Bakker: Not answered');
  await phone.page.reload();
  await phone.waitForText('Offline · 1 answer will be sent later');
  expect(await getSavedState(player)).toBe('unknown');
  await phone.setConnected(true);

  await expect.poll(() => getSavedState(player)).toBe('present');
});

it("opens an upcoming activity's prefetched detail offline", async () => {
  const team = await createClubTeam(server);
  await createTeamMember(team, 'captain', { name: 'Isa Smit' });
  await createTraining(team);
  const phone = await openPhone({ as: await createTeamMember(team, 'player') });
  await phone.waitForCachedText('Isa Smit');
  await phone.setConnected(false);
  await phone.page.reload();

  await phone.press(/Training/);

  await expect.poll(() => phone.getText('Isa Smit').count()).toBe(1);
});

it('sends two reads after a restart, which both return 304', async () => {
  const team = await createClubTeam(server);
  await createTeamMember(team, 'captain', { name: 'Isa Smit' });
  await Promise.all([createTraining(team), createMatch(team), createEvent(team)]);
  const phone = await openPhone({ as: await createTeamMember(team, 'player') });
  await phone.waitForCachedText('Isa Smit');
  await phone.waitForCachedText('getHome');
  const reads: string[] = [];
  phone.page.on('response', response => {
    const request = response.request();
    if (request.resourceType() === 'fetch' && request.method() === 'GET') {
      reads.push(`${new URL(response.url()).pathname} ${response.status()}`);
    }
  });

  await phone.page.reload();

  await expect
    .poll(() => reads.toSorted())
    .toEqual([expect.stringContaining('/home 304'), expect.stringContaining('/home/details 304')]);
});
