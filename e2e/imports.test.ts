import { expect, it } from 'vitest';

import { createClub, createTeam, type TestClub } from '@dev/testing/factories/clubs';
import { createAdmin } from '@dev/testing/factories/members';

import { buildCsvFile, type Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

const polishHeaders = 'Zawodnik;Drużyna;Poczta;Rozmiar koszulki;Składka';
const polishFile = buildCsvFile('zawodnicy.csv', [
  polishHeaders,
  'Łukasz Wójcik;Heren 2;lukasz@example.org;L;tak',
  'Paweł Zieliński;Heren 2;pawel@example.org;M;nie',
]);

async function previewFile(club: TestClub, kind: 'members' | 'matches', file: typeof polishFile) {
  const phone = await openPhone({ as: await createAdmin(club) });
  await phone.openTab('More');
  await phone.press('Admin');
  await phone.press(new RegExp(`^${kind}`, 'i'));
  await phone.press(`Import ${kind}`);
  await phone.pickFile('Choose a file', file);
  return phone;
}

async function assignColumn(phone: Phone, header: string, fieldLabel: string) {
  await phone.press(new RegExp(`^What is “${header}”`));
  await phone.press(fieldLabel, 'radio');
}

async function importPolishFile() {
  const club = await createClub(server);
  await createTeam(club, { name: 'Heren 2' });
  const phone = await previewFile(club, 'members', polishFile);
  await phone.press('Ignore', 'radio');
  await assignColumn(phone, 'Zawodnik', 'Full name');
  await assignColumn(phone, 'Drużyna', 'Team');
  await assignColumn(phone, 'Poczta', 'E-mail address');
  await phone.press('Continue');
  await phone.press('Import');
  await phone.press('Done');
  return { club, phone };
}

function listTeamMembers(club: TestClub) {
  return server.db
    .selectFrom('members')
    .innerJoin('teamRoles', 'teamRoles.memberId', 'members.id')
    .innerJoin('teams', 'teams.id', 'teamRoles.teamId')
    .select(['members.name', 'members.email', 'teams.name as teamName'])
    .where('members.clubId', '=', club.id)
    .orderBy('members.email')
    .execute();
}

it('imports a file with Polish headers through the column questions', async () => {
  const { club } = await importPolishFile();

  expect(await listTeamMembers(club)).toEqual([
    { name: 'Łukasz Wójcik', email: 'lukasz@example.org', teamName: 'Heren 2' },
    { name: 'Paweł Zieliński', email: 'pawel@example.org', teamName: 'Heren 2' },
  ]);
});

it('has no questions for a second file with the same headers', async () => {
  const { club, phone } = await importPolishFile();
  await phone.press('Import members');

  await phone.pickFile(
    'Choose a file',
    buildCsvFile('nowi.csv', [polishHeaders, 'Jan Nowak;Heren 2;jan@example.org;S;tak']),
  );
  await phone.press('Import');

  await phone.waitForText('The import is complete');
  expect(await listTeamMembers(club)).toHaveLength(3);
});

it('reports what the first attempt saved when its response is lost', async () => {
  const club = await createClub(server);
  const phone = await previewFile(
    club,
    'members',
    buildCsvFile('members.csv', ['Name,Team', 'Mila Dekker,MO12-1']),
  );
  await phone.getControl('Import').waitFor();
  await phone.dropNextResponse('**/imports/members');
  await phone.press('Import');
  await phone.waitForText(/nothing is saved twice/);

  await phone.press('Import');

  await phone.waitForText('The import is complete');
  expect(await phone.getControl('New: 1', 'group').count()).toBe(1);
  expect(await listTeamMembers(club)).toHaveLength(1);
});

it('shows that a new match is cancelled in the file', async () => {
  const club = await createClub(server);
  await createTeam(club, { name: 'Heren 2' });
  const lines = ['Date,Home team,Away team,Status', '27-03-2027,Heren 2,Kievit H3,Afgelast'];

  const phone = await previewFile(club, 'matches', buildCsvFile('matches.csv', lines));

  expect(await phone.getText(/^Saturday 27 March 2027/).textContent()).toContain('Cancelled');
});
