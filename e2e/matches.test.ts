import { expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

it('acceptance check 6, task assignment: the assignee sees the duty on Home and accepts it', async () => {
  const team = await createClubTeam(server);
  const manager = await createTeamMember(team, 'manager', { name: 'Sanne Visser' });
  const assignee = await createTeamMember(team, 'player', { name: 'Noor Bakker' });
  const { id } = await createMatch(team);
  const managerPhone = await openPhone({ as: manager });

  await managerPhone.press(/Zwaluwen/);
  await managerPhone.press('Tasks: Add');
  await managerPhone.press('Driver', 'radio');
  await managerPhone.press(/Noor Bakker/, 'radio');
  await managerPhone.press('Assign to Noor');
  await managerPhone.waitForText('Asked');
  const assigneePhone = await openPhone({ as: assignee });
  await assigneePhone.press(/You: Driver/);
  await assigneePhone.press('Accept: Driver');
  await assigneePhone.waitForText('Accepted');

  const { body } = await server.request('getMatch', { as: manager, params: { id } });
  expect(body.tasks).toMatchObject([
    { title: 'Driver', assigneeId: assignee.id, state: 'accepted' },
  ]);
});

it("keeps an admin's referee when a manager adds a member and a typed name", async () => {
  const team = await createClubTeam(server);
  const admin = await createAdmin(team.club, { name: 'Willem Zijlstra' });
  const referee = await createTeamMember(team, 'parent', { name: 'Daan de Wit' });
  const request = { as: admin, params: { id: (await createMatch(team)).id } };
  const phone = await openPhone({ as: await createTeamMember(team, 'manager') });
  await phone.press(/Zwaluwen/);
  await phone.press('Referees: Add');
  await server.request('addReferee', { ...request, body: { memberId: admin.id } });

  await phone.press(/Daan de Wit/, 'checkbox');
  await phone.enterText('Search, or type any name', 'M. el Amrani');
  await phone.press('Save · 2 selected');
  await phone.confirmDialog();
  await phone.getControl('Referees: Edit').waitFor();

  expect((await server.request('getMatch', request)).body).toMatchObject({
    refereeMemberIds: [referee.id, admin.id],
    referees: ['M. el Amrani'],
  });
});

async function openHomeWithMatch() {
  const team = await createClubTeam(server);
  await createMatch(team);
  return openPhone({ as: await createTeamMember(team, 'player') });
}

async function answerOnDetail(phone: Phone) {
  await phone.press(/Zwaluwen/);
  await phone.waitForText('Are you playing?');
  await phone.press('Noor Bakker: Not answered');
  await phone.press('Back');
}

it('shows an answer from the detail on Home', async () => {
  const phone = await openHomeWithMatch();

  await answerOnDetail(phone);

  await phone.waitForText(/1\spresent/);
  expect(await phone.getControl('Noor Bakker: Present').count()).toBe(1);
});

it('shows an answer from Home on the cached detail', async () => {
  const phone = await openHomeWithMatch();
  await answerOnDetail(phone);

  await phone.press('Noor Bakker: Present');
  await phone.press(/Zwaluwen/);

  await phone.waitForText('1 absent');
  expect(await phone.getControl('Noor Bakker: Absent').count()).toBe(2);
});

it("lets a coach add a practice match from the team's page", async () => {
  const team = await createClubTeam(server);
  const coach = await createTeamMember(team, 'coach');
  await createMatch(team);
  const phone = await openPhone({ as: coach });

  await phone.press(/Zwaluwen/);
  await phone.press(/^Duinrand.*MO14-1$/);
  await phone.getControl('Schedule', 'tab').waitFor();
  await phone.press('More actions');
  await phone.press(/practice match/i);
  await phone.enterText('Opponent', 'Kievit MO14-1');
  await phone.press('Away', 'radio');
  await phone.press('Save');
  await phone.confirmDialog();
  await phone.waitForText('Kievit');

  const { body } = await server.request('listMatches', { as: coach });
  expect(body.items.filter(match => match.isPractice)).toMatchObject([
    { fixture: { home: { name: 'Kievit MO14-1' }, away: { teamId: team.id } } },
  ]);
});
