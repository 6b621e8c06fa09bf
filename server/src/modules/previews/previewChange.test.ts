import { describe, expect, it } from 'vitest';

import { assignMember, createMatch, createTask } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import {
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
  linkParent,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { AdminChange } from '@stickside/contract';

const server = setUpTestServer();
const driverDuty = { type: 'task', title: 'Driver', memberName: 'Parent' };
const refereeDuty = { type: 'referee', memberName: 'Referee' };

/** Tomorrow's match has a referee, and a task that the player's parent has accepted. */
async function setUpMatch() {
  const team = await createClubTeam(server);
  const as = await createAdmin(team.club);
  const manager = await createTeamMember(team, 'manager', { name: 'Manager' });
  const player = await createTeamMember(team, 'player', { name: 'Player' });
  const parent = await createParent(player, { name: 'Parent' });
  const referee = await createMember(team.club, { name: 'Referee' });
  for (const member of [manager, player, parent, referee]) await createDevice(member);
  const match = await createMatch(team);
  await createTask(match, { assigneeId: parent.id, state: 'accepted' });
  await assignMember(match, referee, 'referee');
  const previewChange = async (change: AdminChange) =>
    (await server.request('previewChange', { as, body: { change } })).body;
  const link = { parentId: parent.id, childId: player.id };
  return { as, team, match, player, parent, referee, link, previewChange };
}

describe('POST /admin/change-preview', () => {
  it('lists the task of an unlinked parent, who is notified with the manager', async () => {
    const { link, previewChange } = await setUpMatch();

    const preview = await previewChange({ type: 'deleteParentLink', ...link });

    expect(preview).toMatchObject({
      endedDuties: [driverDuty],
      notifiedNames: ['Manager', 'Parent'],
    });
  });

  it('lists nothing for a parent who has another child in the team', async () => {
    const { team, parent, link, previewChange } = await setUpMatch();
    await linkParent(parent, await createTeamMember(team, 'player'));

    const preview = await previewChange({ type: 'deleteParentLink', ...link });

    expect(preview).toMatchObject({ endedDutyCount: 0, notifiedCount: 0 });
  });

  it.each([
    ['coach', [driverDuty]],
    ['captain', []],
  ] as const)('lists for a player who becomes %s the duties %j', async (role, expectedDuties) => {
    const { team, player, previewChange } = await setUpMatch();

    const preview = await previewChange({
      type: 'changeRoles',
      teamId: team.id,
      memberId: player.id,
      addedRoles: [role],
      removedRoles: ['player'],
    });

    expect(preview.endedDuties).toMatchObject(expectedDuties);
  });

  it('omits a deactivated member from notifiedNames', async () => {
    const { referee, previewChange } = await setUpMatch();

    const preview = await previewChange({ type: 'deactivateMember', id: referee.id });

    expect(preview).toMatchObject({ endedDuties: [refereeDuty], notifiedNames: ['Manager'] });
  });

  it('lists the assignees and referees of an archived team', async () => {
    const { team, previewChange } = await setUpMatch();

    const preview = await previewChange({ type: 'archiveTeam', id: team.id });

    expect(preview.endedDuties).toMatchObject([driverDuty, refereeDuty]);
  });

  it('counts the members that deleteTeam then notifies', async () => {
    const { as, team, previewChange } = await setUpMatch();

    const preview = await previewChange({ type: 'deleteTeam', id: team.id });

    await server.request('deleteTeam', { as, params: { id: team.id } });
    expect(preview.notifiedCount).toBe(4);
    expect(await server.deliverNotifications()).toHaveLength(4);
  });

  it.each([
    ['archiveTeam', 'team'],
    ['deleteTeam', 'team'],
    ['deactivateMember', 'referee'],
  ] as const)("returns notFound for %s with another club's %s", async (type, rowName) => {
    const { previewChange } = await setUpMatch();
    const { id } = (await setUpMatch())[rowName];

    expect(await previewChange({ type, id })).toMatchObject({ code: 'notFound' });
  });

  it('saves and sends nothing', async () => {
    const { team, previewChange } = await setUpMatch();
    const change = { type: 'deleteTeam', id: team.id } as const;

    const firstPreview = await previewChange(change);

    expect(await previewChange(change)).toEqual(firstPreview);
    expect(await server.deliverNotifications()).toEqual([]);
  });
});
