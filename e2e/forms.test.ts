import { expect, it } from 'vitest';

import { createClub, createClubTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { buildStandingRow, createStandings } from '@dev/testing/factories/poules';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

async function openStandingRow(as: TestMember, teamName: RegExp) {
  const phone = await openPhone({ as });
  await phone.openTab('Teams');
  await phone.press(/MO14-1/);
  await phone.openTab('Standings');
  await phone.press('Update standings');
  await phone.press(teamName);
  return phone;
}

it('keeps the edits that two staff members make to different rows of a poule', async () => {
  const team = await createClubTeam(server);
  await createStandings(team, [
    buildStandingRow('Kievit MO14-3'),
    buildStandingRow('Zeewind MO14-2'),
  ]);
  const managerPhone = await openStandingRow(await createTeamMember(team, 'manager'), /Kievit/);
  const coachPhone = await openStandingRow(await createTeamMember(team, 'coach'), /Zeewind/);

  await managerPhone.enterText('Won', '2');
  await managerPhone.press('Save');
  await managerPhone.waitForText(/^2 won/);
  await coachPhone.enterText('Won', '3');
  await coachPhone.press('Save');

  await coachPhone.waitForText(/^3 won/);
  expect(await coachPhone.getText(/^2 won/).count()).toBe(1);
});

it('saves one member when the name is corrected after a lost response', async () => {
  const admin = await createAdmin(await createClub(server));
  const phone = await openPhone({ as: admin });
  await phone.openTab('More');
  await phone.press('Admin');
  await phone.press(/^Members/);
  await phone.press('Add a member');
  await phone.dropNextResponse(url => url.searchParams.has('rejectDuplicate'));
  await phone.enterText('Name', 'Sophei');
  await phone.press('Save');
  await phone.waitForText(/can't be reached/);

  await phone.enterText('Name', 'Sophie');
  await phone.press('Save');

  await phone.getControl('Edit member').waitFor();
  const { body } = await server.request('listMembers', { as: admin, query: { search: 'Soph' } });
  expect(body.items).toMatchObject([{ name: 'Sophie' }]);
});
