import { describe, expect, it } from 'vitest';

import { enqueueTestNotification } from '@dev/testing/enqueueTestNotification';
import { createMatch, createTask, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createParent,
  createTeamMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { TeamRole } from '@stickside/contract';

import { deleteExpiredRows } from '../../jobs/scheduledJobs';
import type { Notification } from './enqueueNotifications';

const server = setUpTestServer();

async function setUpTeam() {
  const team = await createClubTeam(server);
  const admin = await createAdmin(team.club);
  const player = await createTeamMember(team, 'player');
  async function sendNotification(title: string, audience: Notification['audience']) {
    const text = { title, body: '' };
    await enqueueTestNotification(team.club, { audience, texts: { en: text, nl: text } });
  }
  async function removeRole({ id: memberId }: TestMember, role: TeamRole) {
    await server.request('removeTeamRole', { as: admin, params: { id: team.id, memberId, role } });
  }
  return { team, admin, player, sendNotification, removeRole };
}

function listEntryRows({ id }: TestMember) {
  return server.db.selectFrom('inboxEntries').selectAll().where('memberId', '=', id).execute();
}

describe('the inbox after a membership ends', () => {
  it("loses the team's entries for a former player and their parent only", async () => {
    const { team, player, sendNotification, removeRole } = await setUpTeam();
    const members = [player, await createParent(player), await createTeamMember(team, 'player')];
    await sendNotification('Team', { teamIds: [team.id] });
    await sendNotification('Club', 'club');

    await removeRole(player, 'player');

    const titles = await Promise.all(members.map(member => listInboxTitles(server, member)));
    expect(titles).toEqual([['Club'], ['Club'], ['Club', 'Team']]);
  });

  it("loses the managers' entries for a former manager who still plays", async () => {
    const { team, player, sendNotification, removeRole } = await setUpTeam();
    await addTeamRole(team, player, 'manager');
    await sendNotification('Team', { teamIds: [team.id] });
    await sendNotification('Managers', { teamIds: [team.id], roles: ['manager'] });

    await removeRole(player, 'manager');

    expect(await listInboxTitles(server, player)).toEqual(['Team']);
  });

  it("loses a child's entries for an unlinked parent", async () => {
    const { admin, player, sendNotification } = await setUpTeam();
    const parent = await createParent(player);
    await sendNotification('Child', { memberIds: [player.id], includesParents: true });
    await sendNotification('Parent', { memberIds: [parent.id] });

    const params = { parentId: parent.id, childId: player.id };
    await server.request('deleteParentLink', { as: admin, params });

    expect(await listInboxTitles(server, parent)).toEqual(['Parent']);
  });

  it("loses the admins' entries for a former admin", async () => {
    const { team, admin, sendNotification } = await setUpTeam();
    const formerAdmin = await createAdmin(team.club);
    await sendNotification('Admins', { includesAdmins: true });

    const params = { id: formerAdmin.id };
    await server.request('updateMember', { as: admin, params, body: { isAdmin: false } });

    expect(await listInboxTitles(server, formerAdmin)).toEqual([]);
  });

  it("keeps the entry that reports the removal of a deleted team's training", async () => {
    const { team, admin, player, sendNotification } = await setUpTeam();
    await createTraining(team);
    await sendNotification('Team', { teamIds: [team.id] });

    await server.request('deleteTeam', { as: admin, params: { id: team.id } });

    expect(await listInboxTitles(server, player)).toEqual(['Removed: Training MO14-1']);
  });
});

describe('deleting an account', () => {
  it('deletes its entries', async () => {
    const { team, player, sendNotification } = await setUpTeam();
    await createTask(await createMatch(team), { assigneeId: player.id });
    await sendNotification('Club', 'club');

    await server.request('deleteMe', { as: player });

    expect(await listEntryRows(player)).toEqual([]);
  });

  it("deletes the notifications with its name from other members' inboxes", async () => {
    const { team, player, sendNotification } = await setUpTeam();
    const manager = await createTeamMember(team, 'manager');
    const { id } = await createTask(await createMatch(team), { assigneeId: player.id });
    await server.request('declineTask', { as: player, params: { id } });
    await sendNotification('Team', { teamIds: [team.id] });
    const initialTitles = await listInboxTitles(server, manager);

    await server.request('deleteMe', { as: player });

    expect(initialTitles).toEqual(['Team', expect.stringContaining(player.name)]);
    expect(await listInboxTitles(server, manager)).toEqual(['Team']);
  });
});

describe("a news item's entry", () => {
  async function setUpNews() {
    const { admin, player } = await setUpTeam();
    const body = { title: 'New truf', body: 'Pitch 1 is closed.', sendPush: true };
    const response = await server.request('createNewsItem', { as: admin, body });
    return { player, request: { as: admin, params: { id: response.body.id } } };
  }

  it('gets the corrected title', async () => {
    const { player, request } = await setUpNews();

    await server.request('updateNewsItem', { ...request, body: { title: 'New turf' } });

    expect(await listInboxTitles(server, player)).toEqual(['New turf']);
  });

  it('is deleted with the item', async () => {
    const { player, request } = await setUpNews();

    await server.request('deleteNewsItem', request);

    expect(await listInboxTitles(server, player)).toEqual([]);
  });
});

describe('deleteExpiredRows', () => {
  it('deletes only the notifications that are 30 days old', async () => {
    const { player, sendNotification } = await setUpTeam();
    await sendNotification('Expired', 'club');
    server.clock.advanceMinutes(30 * 24 * 60);
    await sendNotification('Recent', 'club');

    await deleteExpiredRows({ db: server.db, now: server.clock.now() });

    expect(await listEntryRows(player)).toMatchObject([{ createdAt: server.clock.now() }]);
  });
});
