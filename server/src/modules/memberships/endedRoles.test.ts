import { describe, expect, it } from 'vitest';

import { assignMember, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam, type TestTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createParent,
  createTeamMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { TeamRole } from '@stickside/contract';

const server = setUpTestServer();

function removeRole(as: TestMember, team: TestTeam, member: TestMember, role: TeamRole) {
  return server.request('removeTeamRole', {
    as,
    params: { id: team.id, memberId: member.id, role },
  });
}

async function setUpTraining(startsAt?: string) {
  const team = await createClubTeam(server);
  const trainer = await createTeamMember(team, 'trainer');
  const training = await createTraining(team, startsAt ? { startsAt } : {});
  await assignMember(training, trainer, 'trainer');
  return {
    team,
    trainer,
    admin: await createAdmin(team.club),
    request: { as: trainer, params: { id: training.id } },
  };
}

describe('a trainer whose role ends', () => {
  it('cannot cancel an upcoming training that named them', async () => {
    const { team, trainer, admin, request } = await setUpTraining();

    await removeRole(admin, team, trainer, 'trainer');

    expect((await server.request('cancelTraining', request)).status).toBe(403);
  });

  it('stays the trainer of a past training', async () => {
    const { team, trainer, admin, request } = await setUpTraining('2027-03-04T18:00:00Z');

    await removeRole(admin, team, trainer, 'trainer');

    expect((await server.request('getTraining', request)).body.trainerIds).toEqual([trainer.id]);
  });

  it('stays the trainer while they are still a coach', async () => {
    const { team, trainer, admin, request } = await setUpTraining();
    await addTeamRole(team, trainer, 'coach');

    await removeRole(admin, team, trainer, 'trainer');

    expect((await server.request('getTraining', request)).body.trainerIds).toEqual([trainer.id]);
  });
});

describe('a task that is assigned while a role ends', () => {
  it.each(['player', 'parent'] as const)('never stays with the %s', async assigneeType => {
    const team = await createClubTeam(server);
    const as = await createTeamMember(team, 'manager', { isAdmin: true });
    const params = { id: (await createMatch(team)).id };

    for (let index = 0; index < 15; index += 1) {
      const player = await createTeamMember(team, 'player');
      const assignee = assigneeType === 'player' ? player : await createParent(player);
      await Promise.all([
        server.request('createTask', {
          as,
          params,
          body: { title: 'Driver', assigneeId: assignee.id },
        }),
        removeRole(as, team, player, 'player'),
      ]);

      const { tasks } = (await server.request('getMatch', { as, params })).body;
      expect(tasks?.filter(task => task.state !== 'open')).toEqual([]);
    }
  });
});
