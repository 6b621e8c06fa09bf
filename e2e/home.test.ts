import { expect, it } from 'vitest';

import { createEvent, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createParent, createTeamMember } from '@dev/testing/factories/members';
import { buildStandingRow, createStandings } from '@dev/testing/factories/poules';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

it("saves a parent's answer to an event under Later", async () => {
  const team = await createClubTeam(server);
  const child = await createTeamMember(team, 'player', { name: 'Fleur Visser' });
  await createEvent(team, { startsAt: '2027-05-21T15:00:00Z', answerDeadline: '2027-03-12' });
  const phone = await openPhone({ as: await createParent(child) });
  await phone.press('To answer 1', 'radio');
  await phone.waitForText('Later');

  await phone.press('Fleur Visser: Not answered');

  await expect
    .poll(async () => (await server.request('getHome', { as: child })).body.laterEvents)
    .toMatchObject([{ attendance: [{ state: 'present' }] }]);
});

it('shows a player the previous time of a moved match', async () => {
  const team = await createClubTeam(server);
  const { id } = await createMatch(team, { startsAt: '2027-03-13T10:15:00+01:00' });
  await server.request('updateMatch', {
    as: await createAdmin(team.club),
    params: { id },
    body: { startsAt: '2027-03-13T10:00:00Z' },
  });

  const phone = await openPhone({ as: await createTeamMember(team, 'player') });

  expect(await phone.getText(/^Was /).textContent()).toBe('Was 10:15');
});

it("shows a guest a favourite's result with its position", async () => {
  const team = await createClubTeam(server);
  await createStandings(team, [buildStandingRow('Duinrand MO14-1', { won: 1, teamId: team.id })]);
  await createMatch(team, {
    startsAt: '2027-03-06T10:00:00Z',
    status: 'played',
    scoreHome: 3,
    scoreAway: 1,
  });

  const phone = await openPhone({ asGuestOf: team.club, favouriteTeamIds: [team.id] });

  expect(await phone.getControl(/Zwaluwen/).textContent()).toMatch(/^Sat 6 March · now 1st/);
});
