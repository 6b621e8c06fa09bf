import { describe, expect, it } from 'vitest';

import { createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClub, createTeam, type TestTeam } from '@dev/testing/factories/clubs';
import { createAdmin } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const tomorrow = { from: '2027-03-12T00:00:00Z', to: '2027-03-13T00:00:00Z' };

async function createArchivedTeam() {
  return createTeam(await createClub(server), { isArchived: true });
}

async function listActivityIds(
  routeName: 'listMatches' | 'listTrainings' | 'listDayActivities' | 'getHome',
  favouriteTeam: TestTeam,
) {
  const query = { ...tomorrow, teamIds: favouriteTeam.id };
  const as = await createAdmin(favouriteTeam.club);
  const { body } = await server.request(routeName, { as, query });
  return body.items.map(({ id }) => id);
}

describe("an archived team's activities", () => {
  it.each(['listMatches', 'listTrainings', 'listDayActivities', 'getHome'] as const)(
    'are excluded from %s while they are upcoming',
    async routeName => {
      const team = await createArchivedTeam();
      await createMatch(team);
      await createTraining(team);

      expect(await listActivityIds(routeName, team)).toEqual([]);
    },
  );

  it.each(['listTrainings', 'listDayActivities'] as const)(
    'stay in %s once they have ended',
    async routeName => {
      const team = await createArchivedTeam();
      const training = await createTraining(team);
      server.clock.setTime(training.endsAt);

      expect(await listActivityIds(routeName, team)).toEqual([training.id]);
    },
  );

  it.each(['listMatches', 'listDayActivities', 'getHome'] as const)(
    'stay in %s when the opponent is an active team of the club',
    async routeName => {
      const team = await createArchivedTeam();
      const opponent = await createTeam(team.club);
      const match = await createMatch(team, { opponentTeamId: opponent.id });

      expect(await listActivityIds(routeName, opponent)).toEqual([match.id]);
    },
  );
});
