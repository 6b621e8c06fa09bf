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
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { TeamRole } from '@stickside/contract';

const server = setUpTestServer();

const pastStart = '2027-03-04T18:00:00Z';
const futureRange = { startsAt: '2027-03-20T09:00:00Z', endsAt: '2027-03-20T10:00:00Z' };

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
    training,
    admin: await createAdmin(team.club),
    request: { as: trainer, params: { id: training.id } },
  };
}

describe('a trainer whose role ends', () => {
  describe.each([
    ['an upcoming', undefined],
    ['a past', pastStart],
  ])('and who is named by %s training', (_description, startsAt) => {
    it.each([
      ['cancelTraining', undefined],
      ['updateTraining', futureRange],
      ['deleteTraining', undefined],
    ] as const)('gets 403 from %s', async (routeName, body) => {
      const { team, trainer, admin, request } = await setUpTraining(startsAt);

      await removeRole(admin, team, trainer, 'trainer');

      expect((await server.request(routeName, { ...request, body })).status).toBe(403);
    });

    it('neither reads nor registers its attendance', async () => {
      const { team, trainer, admin, training, request } = await setUpTraining(startsAt);
      const player = await createTeamMember(team, 'player');

      await removeRole(admin, team, trainer, 'trainer');

      expect((await server.request('getTraining', request)).body.participants).toBeUndefined();
      expect((await sendAnswer(server, training, player, { as: trainer })).status).toBe(403);
    });
  });

  it('is removed from a past training that moves to the future', async () => {
    const { team, trainer, admin, request } = await setUpTraining(pastStart);
    await removeRole(admin, team, trainer, 'trainer');

    const response = await server.request('updateTraining', {
      ...request,
      as: admin,
      body: futureRange,
    });

    expect(response.body.trainerIds).toEqual([]);
  });

  it('stays the trainer of a past training', async () => {
    const { team, trainer, admin, request } = await setUpTraining(pastStart);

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
  it.each(['player', 'parent'] as const)('is not left assigned to the %s', async assigneeType => {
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
