import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { assignMember, createMatch, createTask } from '@dev/testing/factories/activities';
import { createClubTeam, type TestTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import {
  createMember,
  createParent,
  createTeamMember,
  removeTeamRoles,
  type TestMember,
} from '@dev/testing/factories/members';
import { runAsJob } from '@dev/testing/runAsJob';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { reconcileMemberships } from './reconcileMemberships';

const server = setUpTestServer();
const openTask = { assigneeId: null, state: 'open' };

async function setUpMatch() {
  const team = await createClubTeam(server);
  return { team, match: await createMatch(team), player: await createTeamMember(team, 'player') };
}

function reconcileMembers({ club }: TestTeam, members: TestMember[]) {
  const memberIds = members.map(({ id }) => id);
  return runAsJob(club, context => reconcileMemberships(context, memberIds));
}

function reloadTask({ id }: { id: string }) {
  return server.db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst();
}

describe('reconcileMemberships without a caller', () => {
  it('reopens the task of a member who left the team', async () => {
    const { team, match, player } = await setUpMatch();
    const task = await createTask(match, { assigneeId: player.id });
    await removeTeamRoles(team, player);

    await reconcileMembers(team, [player]);

    expect(await reloadTask(task)).toMatchObject(openTask);
  });

  it('reopens the task of a parent whose child left the team', async () => {
    const { team, match, player } = await setUpMatch();
    const task = await createTask(match, { assigneeId: (await createParent(player)).id });
    await removeTeamRoles(team, player);

    await reconcileMembers(team, [player]);

    expect(await reloadTask(task)).toMatchObject(openTask);
  });

  it('keeps the task of a member who is still in the team', async () => {
    const { team, match, player } = await setUpMatch();
    const task = await createTask(match, { assigneeId: player.id });

    await reconcileMembers(team, [player]);

    expect(await reloadTask(task)).toEqual(task);
  });

  it('keeps a task in state done', async () => {
    const { team, match, player } = await setUpMatch();
    const task = await createTask(match, { assigneeId: player.id, state: 'done' });
    await removeTeamRoles(team, player);

    await reconcileMembers(team, [player]);

    expect(await reloadTask(task)).toEqual(task);
  });

  it.each([
    ['active', 1],
    ['deactivated', 0],
  ] as const)(
    'leaves a referee in status %s with %i assignments',
    async (status, expectedCount) => {
      const { team, match } = await setUpMatch();
      const referee = await createMember(team.club, { status });
      await assignMember(match, referee, 'referee');

      await reconcileMembers(team, [referee]);

      const assignments = server.db
        .selectFrom('activityAssignments')
        .where('memberId', '=', referee.id);
      expect(await assignments.select('role').execute()).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['active', 1],
    ['deactivated', 0],
  ] as const)('leaves a member in status %s with %i sessions', async (status, expectedCount) => {
    const team = await createClubTeam(server);
    const member = await createMember(team.club, { status });

    await reconcileMembers(team, [member]);

    const sessions = server.db.selectFrom('sessions').where('memberId', '=', member.id);
    expect(await sessions.select('id').execute()).toHaveLength(expectedCount);
  });

  it('sends each holder and assigner one notification for a batch', async () => {
    const { team, match, player } = await setUpMatch();
    const teammate = await createTeamMember(team, 'player', { name: 'Isa Smit' });
    const members = [player, teammate, await createTeamMember(team, 'manager')];
    const devices = await Promise.all(members.map(member => createDevice(member)));
    await createTask(match, { assigneeId: player.id });
    await createTask(await createMatch(team), { assigneeId: teammate.id });
    await removeTeamRoles(team, player);
    await removeTeamRoles(team, teammate);

    await reconcileMembers(team, [player, teammate]);

    expect(await deliverTitles(server, devices)).toEqual([
      ['No longer needed – Task for Noor: Driver'],
      ['No longer needed – Task for Isa: Driver'],
      ['Match schedule updated'],
    ]);
  });
});
