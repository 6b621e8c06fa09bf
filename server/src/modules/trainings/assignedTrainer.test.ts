import { describe, expect, it } from 'vitest';

import { assignMember, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createMember, createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

/** `player` is absent with a reason. `as` gives the training, and has no role in its team. */
async function setUpTraining() {
  const team = await createClubTeam(server);
  const training = await createTraining(team);
  const player = await createTeamMember(team, 'player');
  const as = await createMember(team.club);
  await assignMember(training, as, 'trainer');
  await sendAnswer(server, training, player, { state: 'absent', reason: 'Knee injury' });
  return { as, team, training, player, params: { id: training.id } };
}

describe('a trainer without a role in the team', () => {
  it('reads the answers without the reasons', async () => {
    const { as, params, player } = await setUpTraining();

    const { body } = await server.request('getTraining', { as, params });

    expect(body.attendanceCounts).toEqual({ present: 0, absent: 1, unknown: 0 });
    expect(body.participants).toContainEqual(
      expect.objectContaining({ memberId: player.id, state: 'absent', canAnswer: true }),
    );
    expect(JSON.stringify(body)).not.toContain('Knee injury');
  });

  it("registers a player's attendance after the end", async () => {
    const { as, team, player } = await setUpTraining();
    const endedTraining = await createTraining(team, { startsAt: '2027-01-05T19:00:00Z' });
    await assignMember(endedTraining, as, 'trainer');

    const { body } = await sendAnswer(server, endedTraining, player, { as });

    expect(body.state).toBe('present');
  });

  it('neither receives nor erases the reason by repeating an absence', async () => {
    const { as, training, params, player } = await setUpTraining();

    const response = await sendAnswer(server, training, player, { as, state: 'absent' });

    const { body } = await server.request('getTraining', { as: player, params });
    expect(response.body).toMatchObject({ state: 'absent' });
    expect(response.body.reason).toBeUndefined();
    expect(body.attendance).toMatchObject([{ reason: 'Knee injury' }]);
  });

  it("has no access to the list of the team's other training", async () => {
    const { as, team, player } = await setUpTraining();
    const otherTraining = await createTraining(team);

    const response = await sendAnswer(server, otherTraining, player, { as });

    const { body } = await server.request('getTraining', { as, params: { id: otherTraining.id } });
    expect(response.status).toBe(403);
    expect(body.participants).toBeUndefined();
  });
});
