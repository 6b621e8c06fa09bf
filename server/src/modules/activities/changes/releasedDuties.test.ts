import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { assignMember, createMatch, createTask } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const releasedTaskTitle = 'No longer needed – Task for Noor: Driver';

async function setUpMatch() {
  const team = await createClubTeam(server);
  const member = await createTeamMember(team, 'parent');
  const as = await createTeamMember(team, 'manager');
  return { team, member, as, device: await createDevice(member), match: await createMatch(team) };
}

describe('a member who is released from a duty', () => {
  it.each([
    ['referee', { refereeMemberIds: [] }, 'No longer needed – Referee duty for Noor'],
    ['substitute', { substituteIds: [] }, 'No longer needed – Called up to play: Noor'],
  ] satisfies ['referee' | 'substitute', object, string][])(
    'is notified as a former %s',
    async (role, body, expectedTitle) => {
      const { member, as, device, match } = await setUpMatch();
      await assignMember(match, member, role);

      await server.request('updateMatch', { as, params: { id: match.id }, body });

      expect(await deliverTitles(server, [device])).toEqual([[expectedTitle]]);
    },
  );

  it('is notified as the referee of a team that is archived', async () => {
    const { team, member, device, match } = await setUpMatch();
    await assignMember(match, member, 'referee');
    const as = await createAdmin(team.club);

    await server.request('updateTeam', { as, params: { id: team.id }, body: { isArchived: true } });

    expect(await deliverTitles(server, [device])).toEqual([
      ['No longer needed – Referee duty for Noor'],
    ]);
  });

  it('is notified when their task is reassigned', async () => {
    const { team, member, as, device, match } = await setUpMatch();
    const { id } = await createTask(match, { assigneeId: member.id });
    const newAssignee = await createTeamMember(team, 'parent', { name: 'Isa Smit' });
    const devices = [device, await createDevice(newAssignee)];

    await server.request('updateTask', {
      as,
      params: { id },
      body: { assigneeId: newAssignee.id },
    });

    expect(await deliverTitles(server, devices)).toEqual([
      [releasedTaskTitle],
      ['Task for Isa: Driver'],
    ]);
  });

  it.each([
    ['accepted', [releasedTaskTitle]],
    ['done', []],
  ] as const)('whose %s task is deleted receives %j', async (state, expectedTitles) => {
    const { member, as, device, match } = await setUpMatch();
    const { id } = await createTask(match, { assigneeId: member.id, state });

    await server.request('deleteTask', { as, params: { id } });

    expect(await deliverTitles(server, [device])).toEqual([expectedTitles]);
  });
});
