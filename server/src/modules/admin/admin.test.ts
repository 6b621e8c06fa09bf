import { describe, expect, it } from 'vitest';

import {
  assignMember,
  createMatch,
  createTask,
  createTraining,
} from '@dev/testing/factories/activities';
import {
  createClub,
  createClubTeam,
  createLocation,
  createTeam,
} from '@dev/testing/factories/clubs';
import { createAdmin, createParent, createTeamMember } from '@dev/testing/factories/members';
import { createPotEntry } from '@dev/testing/factories/pot';
import { createInvitationScenario } from '@dev/testing/invitationScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { setupStepSchema } from '@stickside/contract';

const server = setUpTestServer();

describe('GET /admin/overview', () => {
  it('lists every step for a new club', async () => {
    const as = await createAdmin(await createClub(server));

    const { body } = await server.request('getAdminOverview', { as });

    expect(body.remainingSteps).toEqual(setupStepSchema.options);
    expect(body.needsInvitations).toBe(true);
  });

  it('omits the steps that are done', async () => {
    const team = await createTeam(await createClub(server, { address: 'Duinweg 1' }));
    await createTeamMember(team, 'player');
    await createTraining(team);

    const { body } = await server.request('getAdminOverview', { as: await createAdmin(team.club) });

    expect(body).toEqual({
      remainingSteps: ['logo', 'locations', 'matches', 'news'],
      needsInvitations: false,
      reportedMessageCount: 0,
      teamCount: 1,
      memberCount: 2,
      locationCount: 0,
    });
  });

  it('sets `needsInvitations` while a member can be invited and nobody was', async () => {
    const { admin } = await createInvitationScenario(server);

    const { body } = await server.request('getAdminOverview', { as: admin });

    expect(body.needsInvitations).toBe(true);
  });

  it('clears `needsInvitations` after the first invitation', async () => {
    const { admin, createInvitee, inviteMembers } = await createInvitationScenario(server);
    await inviteMembers(await createInvitee());

    const { body } = await server.request('getAdminOverview', { as: admin });

    expect(body.needsInvitations).toBe(false);
  });
});

describe('deletion impact', () => {
  it("counts a team's rows, except matches with an opponentTeamId", async () => {
    const team = await createClubTeam(server);
    await createTeamMember(team, 'player');
    await createMatch(team);
    await createMatch(team, { opponentTeamId: (await createTeam(team.club)).id });

    const { body } = await server.request('getTeamDeletionImpact', {
      as: await createAdmin(team.club),
      params: { id: team.id },
    });

    expect(body).toEqual({
      canDelete: true,
      dependents: [
        { kind: 'roles', count: 1 },
        { kind: 'matches', count: 1 },
      ],
      blockers: [],
    });
  });

  it("lists a member's pot entries as blockers", async () => {
    const team = await createClubTeam(server);
    const player = await createTeamMember(team, 'player');
    await createParent(player);
    await createTask(await createMatch(team), { assigneeId: player.id });
    await createPotEntry(team, player);

    const { body } = await server.request('getMemberDeletionImpact', {
      as: await createAdmin(team.club),
      params: { id: player.id },
    });

    expect(body).toMatchObject({
      canDelete: false,
      dependents: [{ kind: 'roles' }, { kind: 'parentLinks' }, { kind: 'duties' }],
      blockers: [{ kind: 'potEntries', count: 1 }],
    });
  });

  it("counts a member's tasks and refereeing duties separately", async () => {
    const team = await createClubTeam(server);
    const player = await createTeamMember(team, 'player');
    const match = await createMatch(team);
    await createTask(match, { assigneeId: player.id });
    await assignMember(match, player, 'referee');

    const { body } = await server.request('getMemberDeletionImpact', {
      as: await createAdmin(team.club),
      params: { id: player.id },
    });

    expect(body.duties).toEqual([
      { kind: 'task', count: 1 },
      { kind: 'referee', count: 1 },
    ]);
  });

  it('counts an activity once when it uses a location and its sub-location', async () => {
    const team = await createClubTeam(server);
    const { id } = await createLocation(team.club);
    const pitch = await createLocation(team.club, { parentId: id });
    await createMatch(team, { locationIds: [id, pitch.id] });

    const { body } = await server.request('getLocationDeletionImpact', {
      as: await createAdmin(team.club),
      params: { id },
    });

    expect(body.dependents).toEqual([
      { kind: 'subLocations', count: 1 },
      { kind: 'activityLinks', count: 1 },
    ]);
  });

  it("returns 404 for another club's row", async () => {
    const { id } = await createClubTeam(server);
    const as = await createAdmin(await createClub(server));

    expect((await server.request('getTeamDeletionImpact', { as, params: { id } })).status).toBe(
      404,
    );
  });
});
