import { describe, expect, it } from 'vitest';

import { createMatch, createTask, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { createPotEntry } from '@dev/testing/factories/pot';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createTeamWithAdmin() {
  const team = await createClubTeam(server);
  const admin = await createAdmin(team.club);
  return { team, club: team.club, admin, adminRequest: { as: admin, params: { id: team.id } } };
}

describe('DELETE /teams/:id', () => {
  it('deletes a team with its roles and activities', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    await createTask(await createMatch(team), {
      assigneeId: (await createTeamMember(team, 'player')).id,
    });

    const response = await server.request('deleteTeam', adminRequest);

    expect(response.status).toBe(204);
    expect((await server.request('getTeam', adminRequest)).status).toBe(404);
  });

  it('transfers an internal match to the other side', async () => {
    const { team, club, admin, adminRequest } = await createTeamWithAdmin();
    const otherTeam = await createTeam(club, { name: 'MO14-2' });
    await createMatch(team, { opponentTeamId: otherTeam.id });
    await createMatch(otherTeam, { opponentTeamId: team.id, startsAt: '2027-04-03T10:00:00Z' });

    await server.request('deleteTeam', adminRequest);

    const { body } = await server.request('getTeamSchedule', {
      as: admin,
      params: { id: otherTeam.id },
    });
    const deletedSide = { teamId: null, name: 'Duinrand MO14-1' };
    const remainingSide = { teamId: otherTeam.id, name: 'Duinrand MO14-2' };
    expect(body.items.map(match => match.fixture)).toEqual([
      { home: deletedSide, away: remainingSide },
      { home: remainingSide, away: deletedSide },
    ]);
  });

  it('notifies the team of a deleted upcoming activity', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    const token = await createDevice(await createTeamMember(team, 'player'));
    await createTraining(team);

    await server.request('deleteTeam', adminRequest);

    expect(await server.deliverNotifications()).toMatchObject([
      { token, title: 'Removed: Training MO14-1' },
    ]);
  });

  it('rejects the deletion of a team with pot entries', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    await createPotEntry(team, await createTeamMember(team, 'player'));

    const response = await server.request('deleteTeam', adminRequest);

    expect(response).toMatchObject({ status: 409, body: { code: 'teamHasHistory' } });
  });
});
