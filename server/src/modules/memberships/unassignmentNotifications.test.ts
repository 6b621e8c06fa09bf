import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { assignMember, createMatch, createTask } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const fixtureName = 'Duinrand MO14-1 – Zwaluwen MO14-2';

/** `deleteAccount` returns the titles that the manager, the coach and an admin receive. */
async function setUpTeam() {
  const team = await createClubTeam(server);
  const member = await createTeamMember(team, 'parent');
  const devices = [
    await createDevice(await createTeamMember(team, 'manager')),
    await createDevice(await createTeamMember(team, 'coach')),
    await createDevice(await createAdmin(team.club)),
  ];
  async function deleteAccount() {
    await server.request('deleteMe', { as: member });
    return deliverTitles(server, devices);
  }
  return { team, member, deleteAccount };
}

describe('deleting an account', () => {
  it.each([
    ['referee', `Referee no longer available: ${fixtureName}`],
    ['substitute', `Substitute no longer available: ${fixtureName}`],
  ] as const)("of a %s notifies the team's staff", async (role, expectedTitle) => {
    const { team, member, deleteAccount } = await setUpTeam();
    const assigner = await createTeamMember(team, 'trainer');
    await assignMember(await createMatch(team), member, role, { assignedBy: assigner.id });

    expect(await deleteAccount()).toEqual([[expectedTitle], [expectedTitle], []]);
  });

  it("of a task assignee notifies the team's managers", async () => {
    const { team, member, deleteAccount } = await setUpTeam();
    await createTask(await createMatch(team), { assigneeId: member.id });

    expect(await deleteAccount()).toEqual([['Task open again: Driver'], [], []]);
  });

  it('of the referee of two other clubs notifies the admins', async () => {
    const { team, member, deleteAccount } = await setUpTeam();
    const match = await createMatch(team, { teamId: null, homeTeamName: 'Kievit' });
    await assignMember(match, member, 'referee');

    expect(await deleteAccount()).toEqual([
      [],
      [],
      ['Referee no longer available: Kievit – Zwaluwen MO14-2'],
    ]);
  });

  it('sends one notification for duties in several matches', async () => {
    const { team, member, deleteAccount } = await setUpTeam();
    await createTask(await createMatch(team), { assigneeId: member.id });
    await createTask(await createMatch(team), { assigneeId: member.id });

    expect(await deleteAccount()).toEqual([['Match schedule updated'], [], []]);
  });

  it('notifies nobody of a past duty', async () => {
    const { team, member, deleteAccount } = await setUpTeam();
    await assignMember(
      await createMatch(team, { startsAt: '2027-02-06T09:00:00Z' }),
      member,
      'referee',
    );

    expect(await deleteAccount()).toEqual([[], [], []]);
  });
});
