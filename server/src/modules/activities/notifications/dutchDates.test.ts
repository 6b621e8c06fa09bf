import { expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTeam() {
  const team = await createClubTeam(server);
  const player = await createTeamMember(team, 'player');
  await createDevice(player, { language: 'nl' });
  return { team, player, as: await createAdmin(team.club) };
}

/** Creates trainings on Tuesday 6 and 13 April, from 18:30 to 20:00. */
async function setUpSeries() {
  const { team, as } = await setUpTeam();
  const { body } = await server.request('createTrainingSeries', {
    as,
    body: {
      teamId: team.id,
      startsAt: '2027-04-06T18:30:00+02:00',
      endsAt: '2027-04-06T20:00:00+02:00',
      repeatUntil: '2027-04-13',
    },
  });
  return { as, trainings: body.items };
}

async function deliverLastLines() {
  return (await server.deliverNotifications()).at(-1)?.body.split('\n');
}

it("capitalises the weekday of a duty's date", async () => {
  const { team, player, as } = await setUpTeam();
  const { id } = await createMatch(team, { startsAt: '2027-03-13T09:15:00Z' });

  await server.request('updateMatch', {
    as,
    params: { id },
    body: { refereeMemberIds: [player.id] },
  });

  expect(await deliverLastLines()).toContain('Zaterdag 13 maart, 10:15');
});

it('capitalises each weekday in a list of trainings', async () => {
  const { as, trainings } = await setUpSeries();
  await server.request('updateTraining', {
    as,
    params: { id: trainings[1].id },
    body: { endsAt: '2027-04-13T21:00:00+02:00' },
  });
  await server.deliverNotifications();

  await server.request('deleteTraining', {
    as,
    params: { id: trainings[0].id },
    query: { scope: 'following' },
  });

  expect(await deliverLastLines()).toEqual([
    'Dinsdag 6 april, 18:30–20:00',
    'Dinsdag 13 april, 18:30–21:00',
  ]);
});

it('keeps a weekday within a sentence in lower case', async () => {
  await setUpSeries();

  expect(await deliverLastLines()).toEqual(['Elke week vanaf dinsdag 6 april, 18:30']);
});
