import { expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createAnswer } from '@dev/testing/factories/answers';
import { createTeam } from '@dev/testing/factories/clubs';
import { addTeamRole, createTeamMember, removeTeamRoles } from '@dev/testing/factories/members';
import { createSeasonScenario } from '@dev/testing/seasonScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createExportUrl({ team, coach }, options = {}) {
  const { body } = await server.request('createAttendanceExportLink', {
    as: coach,
    params: { id: team.id },
    body: { itemType: 'training', ...options },
  });
  return new URL(body.url, server.url).href;
}

async function downloadLines(scenario, options = {}) {
  const response = await fetch(await createExportUrl(scenario, options));
  return (await response.text()).trim().split('\r\n');
}

it('exports a row for each player and a column for each training', async () => {
  const scenario = await createSeasonScenario(server);
  await createAnswer(scenario.training, scenario.player);
  await createTeamMember(scenario.team, 'player', { name: 'Zoë Hendriks' });

  expect(await downloadLines(scenario)).toEqual([
    'Name,Present,Absent,Not answered,Total,Present (%),2027-03-09',
    'Noor Bakker,1,0,0,1,100,Present',
    'Zoë Hendriks,0,0,1,1,0,Not answered',
  ]);
});

it('exports matches with their opponents, in Dutch with semicolons', async () => {
  const scenario = await createSeasonScenario(server);
  const match = await createMatch(scenario.team, { startsAt: '2027-03-06T09:00:00Z' });
  await createAnswer(match, scenario.player, 'absent');

  expect(await downloadLines(scenario, { itemType: 'match', language: 'nl' })).toEqual([
    'Naam;Aanwezig;Afwezig;Geen antwoord;Totaal;Aanwezig (%);2027-03-06 Zwaluwen MO14-2',
    'Noor Bakker;0;1;0;1;0;Afwezig',
  ]);
});

it('keeps a name that looks like a formula as text', async () => {
  const scenario = await createSeasonScenario(server);
  await createTeamMember(scenario.team, 'player', { name: '=SUM(1,2)' });

  expect(await downloadLines(scenario)).toContain(`"'=SUM(1,2)",0,0,1,1,0,Not answered`);
});

it("reduces the team's name to ASCII words in the file name", async () => {
  const { coach } = await createSeasonScenario(server);
  const team = await createTeam(coach.club, { name: 'Reünie "Ω" 1/2' });
  await addTeamRole(team, coach, 'coach');

  const { headers } = await fetch(await createExportUrl({ team, coach }));

  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="attendance-trainings-Reunie-1-2.csv"',
  );
});

it('returns 403 for a link that is five minutes old', async () => {
  const url = await createExportUrl(await createSeasonScenario(server));

  server.clock.advanceMinutes(5);

  expect((await fetch(url)).status).toBe(403);
});

it('returns 403 for a link whose itemType is changed', async () => {
  const url = await createExportUrl(await createSeasonScenario(server));

  expect((await fetch(url.replace('=training', '=match'))).status).toBe(403);
});

it('returns 403 for a link whose creator is no longer staff', async () => {
  const scenario = await createSeasonScenario(server);
  const url = await createExportUrl(scenario);

  await removeTeamRoles(scenario.team, scenario.coach);

  expect((await fetch(url)).status).toBe(403);
});
