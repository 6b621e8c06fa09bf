import { describe, expect, it } from 'vitest';

import { createResult } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { buildStandingRow, createStandings } from '@dev/testing/factories/poules';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe("a team's performance", () => {
  it.each(['getTeamSchedule', 'getTeamResults', 'getTeamStandings'] as const)(
    'is part of %s for a guest',
    async routeName => {
      const team = await createClubTeam(server);
      await createStandings(team, [
        buildStandingRow('Kievit MO14-1', { won: 2 }),
        buildStandingRow('Our team', { teamId: team.id, won: 1, lost: 1 }),
      ]);
      await createResult(team, '2027-02-27', [0, 1]);
      await createResult(team, '2027-03-06', [2, 1]);

      const { body } = await server.request(routeName, {
        asGuestOf: team.club,
        params: { id: team.id },
      });

      expect(body.team.performance).toEqual({
        standing: { position: 2, teamCount: 2, won: 1, drawn: 0, lost: 1 },
        recentOutcomes: ['lost', 'won'],
      });
    },
  );

  it('is empty before the first match of the season', async () => {
    const team = await createClubTeam(server);
    await createStandings(team, [buildStandingRow('Our team', { teamId: team.id })]);
    await createResult(team, '2026-06-06', [2, 1]);

    const { body } = await server.request('getTeamSchedule', {
      asGuestOf: team.club,
      params: { id: team.id },
    });

    expect(body.team.performance).toEqual({ recentOutcomes: [] });
  });
});
