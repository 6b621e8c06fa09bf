import { createMatch, createEvent, createTask } from '../factories/activities';
import { createClubTeam, createTeam, type TestTeam } from '../factories/clubs';
import { createDevice } from '../factories/devices';
import {
  addTeamRole,
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
  type TestMember,
} from '../factories/members';
import type { TestServer } from '../TestServer';

/** A small club for random changes. `admin` manages both teams and makes every change. */
export interface ChangeClub {
  server: TestServer;
  admin: TestMember;
  teams: TestTeam[];
  /** Each has one device, whose token is their id. */
  members: TestMember[];
}

export async function createChangeClub(server: TestServer): Promise<ChangeClub> {
  const firstTeam = await createClubTeam(server);
  const secondTeam = await createTeam(firstTeam.club, { name: 'MO14-2' });
  const admin = await createAdmin(firstTeam.club);
  const members = [await createMember(firstTeam.club)];
  for (const team of [firstTeam, secondTeam]) {
    const player = await createTeamMember(team, 'player');
    const parent = await createParent(player);
    members.push(player, parent, await createTeamMember(team, 'manager'));
    await addTeamRole(team, admin, 'manager');
    const match = await createMatch(team, {
      matchNumber: team.name,
      startsAt: '2027-03-13T09:00:00Z',
    });
    await createTask(match, { assigneeId: parent.id });
  }
  await createMatch(firstTeam, { opponentTeamId: secondTeam.id, startsAt: '2027-03-20T09:00:00Z' });
  await createEvent(firstTeam, { invitesParents: true, startsAt: '2027-03-19T17:00:00Z' });
  await server.request('createTrainingSeries', {
    as: admin,
    body: {
      teamId: firstTeam.id,
      startsAt: '2027-03-12T17:00:00Z',
      endsAt: '2027-03-12T18:30:00Z',
      repeatUntil: '2027-03-26',
    },
  });
  await server.deliverNotifications();
  for (const member of members) await createDevice(member, { token: member.id });
  return { server, admin, teams: [firstTeam, secondTeam], members };
}
