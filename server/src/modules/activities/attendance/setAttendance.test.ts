import { describe, expect, it } from 'vitest';

import {
  assignMember,
  createEvent,
  createMatch,
  createTraining,
} from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createMember, createParent, createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createTrainingWithPlayer() {
  const team = await createClubTeam(server);
  return {
    team,
    training: await createTraining(team),
    player: await createTeamMember(team, 'player'),
  };
}

describe('PUT /attendance permissions', () => {
  it('saves the answer of a player', async () => {
    const { training, player } = await createTrainingWithPlayer();

    const response = await sendAnswer(server, training, player, { state: 'absent', reason: 'Ill' });

    expect(response.body).toMatchObject({ memberId: player.id, state: 'absent', reason: 'Ill' });
  });

  it('lets a parent answer for a linked child', async () => {
    const { training, player } = await createTrainingWithPlayer();

    const response = await sendAnswer(server, training, player, { as: await createParent(player) });

    expect(response.status).toBe(200);
  });

  it('returns 403 when a parent answers for an unlinked child', async () => {
    const { team, training, player } = await createTrainingWithPlayer();
    const otherParent = await createParent(await createTeamMember(team, 'player'));

    const response = await sendAnswer(server, training, player, { as: otherParent });

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });

  it.each([
    ['trainer', 200],
    ['coach', 200],
    ['manager', 200],
    ['captain', 403],
    ['parent', 403],
  ] as const)(
    "responds to a %s who sets a teammate's answer with %i",
    async (role, expectedStatus) => {
      const { team, training, player } = await createTrainingWithPlayer();
      const caller = await createTeamMember(team, role);

      const response = await sendAnswer(server, training, player, { as: caller });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 403 when an admin answers for another member', async () => {
    const { team, training, player } = await createTrainingWithPlayer();
    const admin = await createMember(team.club, { isAdmin: true });

    const response = await sendAnswer(server, training, player, { as: admin });

    expect(response.status).toBe(403);
  });

  it("returns 403 when staff answer for the club's opposing team", async () => {
    const { team, player } = await createTrainingWithPlayer();
    const opponent = await createTeam(team.club, { name: 'MO14-2' });
    const match = await createMatch(team, { opponentTeamId: opponent.id });
    const opposingCoach = await createTeamMember(opponent, 'coach');

    const response = await sendAnswer(server, match, player, { as: opposingCoach });

    expect(response.status).toBe(403);
  });

  it("returns 404 for another club's activity", async () => {
    const { training } = await createTrainingWithPlayer();
    const otherClub = await createTrainingWithPlayer();

    const response = await sendAnswer(server, training, otherClub.player);

    expect(response.status).toBe(404);
  });

  it("rejects a parent's own answer for a training", async () => {
    const { training, player } = await createTrainingWithPlayer();

    const response = await sendAnswer(server, training, await createParent(player));

    expect(response.body.code).toBe('notParticipant');
  });

  it("accepts a parent's own answer for an event that invites parents", async () => {
    const { team, player } = await createTrainingWithPlayer();
    const event = await createEvent(team, { invitesParents: true });

    const response = await sendAnswer(server, event, await createParent(player));

    expect(response.status).toBe(200);
  });

  it("accepts a substitute's answer", async () => {
    const team = await createClubTeam(server);
    const match = await createMatch(team);
    const substitute = await createMember(team.club);
    await assignMember(match, substitute, 'substitute');

    const response = await sendAnswer(server, match, substitute);

    expect(response.status).toBe(200);
  });

  it('returns 409 for a cancelled activity', async () => {
    const { team, player } = await createTrainingWithPlayer();
    const training = await createTraining(team, { status: 'cancelled' });

    const response = await sendAnswer(server, training, player);

    expect(response).toMatchObject({ status: 409, body: { code: 'activityCancelled' } });
  });

  it("rejects a player's answer after the activity has ended", async () => {
    const { training, player } = await createTrainingWithPlayer();
    server.clock.setTime(training.endsAt);

    const response = await sendAnswer(server, training, player);

    expect(response).toMatchObject({ status: 403, body: { code: 'activityEnded' } });
  });

  it('lets staff answer after the activity has ended', async () => {
    const { team, training, player } = await createTrainingWithPlayer();
    const trainer = await createTeamMember(team, 'trainer');
    server.clock.setTime(training.endsAt);

    const response = await sendAnswer(server, training, player, { as: trainer });

    expect(response.status).toBe(200);
  });
});

describe('PUT /attendance replay', () => {
  const hourMs = 3_600_000;

  it('keeps a newer answer from another device', async () => {
    const { training, player } = await createTrainingWithPlayer();
    await sendAnswer(server, training, player, { as: await createParent(player), state: 'absent' });

    const response = await sendAnswer(server, training, player, { queueDurationMs: hourMs });

    expect(response.body).toMatchObject({ state: 'absent', isSuperseded: true });
  });

  it('replaces an older answer from another device', async () => {
    const { training, player } = await createTrainingWithPlayer();
    await sendAnswer(server, training, player, { as: await createParent(player), state: 'absent' });
    server.clock.advanceMinutes(61);

    const response = await sendAnswer(server, training, player, { queueDurationMs: hourMs });

    expect(response.body).toMatchObject({ state: 'present', isSuperseded: false });
  });

  it('replaces an answer from the same device for any queueDurationMs', async () => {
    const { training, player } = await createTrainingWithPlayer();
    await sendAnswer(server, training, player, { state: 'absent' });

    const response = await sendAnswer(server, training, player, { queueDurationMs: hourMs });

    expect(response.body.state).toBe('present');
  });

  it('ignores a delayed request with a lower sequence number', async () => {
    const { training, player } = await createTrainingWithPlayer();
    await sendAnswer(server, training, player, { state: 'absent', sequenceNumber: 2 });

    const response = await sendAnswer(server, training, player, { sequenceNumber: 1 });

    expect(response.body.state).toBe('absent');
  });

  it('rejects an answer that was given for another day', async () => {
    const { training, player } = await createTrainingWithPlayer();

    const response = await sendAnswer(server, training, player, {
      expectedStartsAt: '2027-03-13T12:00:00Z',
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'activityMoved' } });
  });
});

describe('an answer that arrives an hour after the end', () => {
  async function createEndedTraining() {
    const rows = await createTrainingWithPlayer();
    server.clock.setTime(rows.training.endsAt.toISOString());
    server.clock.advanceMinutes(60);
    return rows;
  }

  it.each([
    [61, 200],
    [59, 403],
  ])('after %i minutes in the queue gets status %i', async (minuteCount, expectedStatus) => {
    const { training, player } = await createEndedTraining();

    const response = await sendAnswer(server, training, player, {
      queueDurationMs: minuteCount * 60_000,
    });

    expect(response.status).toBe(expectedStatus);
  });

  it("does not replace the staff's later answer", async () => {
    const { team, training, player } = await createEndedTraining();
    const coach = await createTeamMember(team, 'coach');
    await sendAnswer(server, training, player, { as: coach, state: 'absent' });

    const { body } = await sendAnswer(server, training, player, { queueDurationMs: 61 * 60_000 });

    expect(body).toMatchObject({ state: 'absent', isSuperseded: true });
  });
});
