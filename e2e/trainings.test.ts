import { expect, it } from 'vitest';

import { createTraining } from '@dev/testing/factories/activities';
import { createClub, createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createTeamMember } from '@dev/testing/factories/members';

import type { Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

async function openSchedule(startsByTeamName: Record<string, string>, timezoneId?: string) {
  const club = await createClub(server);
  for (const [name, startsAt] of Object.entries(startsByTeamName)) {
    await createTraining(await createTeam(club, { name }), { startsAt });
  }
  const phone = await openPhone({ asGuestOf: club, timezoneId });
  await phone.openTab('Club');
  await phone.openTab('Trainings');
  return phone;
}

async function listTeamNames(phone: Phone, weekday: string) {
  await phone.press(new RegExp(`^${weekday} `), 'radio');
  await phone.getControl(weekday, 'heading').waitFor();
  await phone.waitForText(/^Heren \d$/);
  return phone.getText(/^Heren \d$/).allTextContents();
}

it('acceptance check 3, cancel training: labelled on the detail and on Home, with a push', async () => {
  const team = await createClubTeam(server);
  const trainer = await createTeamMember(team, 'trainer', { name: 'Pieter Mulder' });
  const player = await createTeamMember(team, 'player');
  const pushToken = await createDevice(player);
  await createTraining(team);
  const trainerPhone = await openPhone({ as: trainer });

  await trainerPhone.press(/Training.*MO14-1/);
  await trainerPhone.press('More actions');
  await trainerPhone.press('Cancel training');
  await trainerPhone.enterText('Reason (optional)', 'Pitch is frozen');
  await trainerPhone.press('Cancel training');

  await trainerPhone.waitForText('Cancelled');
  const messages = await server.deliverNotifications();
  expect(messages.map(message => message.token)).toEqual([pushToken]);
  expect(messages[0]?.title).toMatch(/cancelled/i);
  const playerPhone = await openPhone({ as: player });
  const cardText = await playerPhone.getControl(/Training.*MO14-1/).textContent();
  expect(cardText).toMatch(/Pitch is frozen.*Cancelled/);
});

it("acceptance check 10, day filter: Tuesday lists only Tuesday's trainings", async () => {
  const phone = await openSchedule({
    'Heren 1': '2027-03-08T19:00+01:00',
    'Heren 2': '2027-03-09T19:00+01:00',
    'Heren 3': '2027-03-09T20:30+01:00',
    'Heren 4': '2027-03-16T19:00+01:00',
  });

  expect(await listTeamNames(phone, 'Tuesday')).toEqual(['Heren 2', 'Heren 3']);
});

it.each([
  ['Europe/Amsterdam', '+01:00'],
  ['America/New_York', '-05:00'],
])('lists Monday 23:30 and Tuesday 00:00 under one day each in %s', async (timeZone, offset) => {
  const phone = await openSchedule(
    { 'Heren 1': `2027-03-08T23:30${offset}`, 'Heren 2': `2027-03-09T00:00${offset}` },
    timeZone,
  );

  expect(await listTeamNames(phone, 'Monday')).toEqual(['Heren 1']);
  expect(await listTeamNames(phone, 'Tuesday')).toEqual(['Heren 2']);
});

it('applies the unchanged form of a separately changed training to the following ones', async () => {
  const team = await createClubTeam(server);
  const as = await createTeamMember(team, 'trainer');
  const times = { startsAt: '2027-03-12T18:30:00+01:00', endsAt: '2027-03-12T20:30:00+01:00' };
  const series = await server.request('createTrainingSeries', {
    as,
    body: { ...times, teamId: team.id, repeatUntil: '2027-03-19' },
  });
  const [firstId = '', secondId = ''] = series.body.items.map(({ id }) => id);
  const body = { startsAt: '2027-03-12T19:15:00+01:00' };
  await server.request('updateTraining', { as, params: { id: firstId }, body });
  const phone = await openPhone({ as, timezoneId: 'Europe/Amsterdam' });

  await phone.press(/19:15/);
  await phone.press('More actions');
  await phone.press('Edit training');
  await phone.press('This and the following', 'radio');
  await phone.press('Save');
  await phone.press('Change trainings');

  await phone.waitForText('Saved');
  const following = await server.request('getTraining', { as, params: { id: secondId } });
  expect(following.body.startsAt).toBe('2027-03-19T18:15:00.000Z');
});
