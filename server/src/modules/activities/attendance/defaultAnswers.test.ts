import { describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTraining() {
  const team = await createClubTeam(server);
  const coach = await createTeamMember(team, 'coach');
  const player = await createTeamMember(team, 'player');
  const training = await createTraining(team);
  const readTraining = async (as = coach) =>
    (await server.request('getTraining', { as, params: { id: training.id } })).body;
  /** The default is a minute newer than the rows before it. */
  function sendDefault() {
    server.clock.setTime(new Date(server.clock.now().getTime() + 60_000));
    return sendAnswer(server, training, player, { as: coach, isDefault: true });
  }
  const readAnswer = async () => (await readTraining(player)).attendance[0];
  return { coach, player, training, readTraining, sendDefault, readAnswer };
}

describe('an answer with isDefault', () => {
  it('is stored for a player without an answer', async () => {
    const { sendDefault, readAnswer } = await setUpTraining();

    await sendDefault();

    expect(await readAnswer()).toMatchObject({ state: 'present' });
  });

  it('replaces a stored unknown', async () => {
    const { training, player, sendDefault, readAnswer } = await setUpTraining();
    await sendAnswer(server, training, player, { state: 'unknown' });

    await sendDefault();

    expect(await readAnswer()).toMatchObject({ state: 'present' });
  });

  it('keeps and returns an older answer', async () => {
    const { training, player, sendDefault, readAnswer } = await setUpTraining();
    await sendAnswer(server, training, player, { state: 'absent', reason: 'Ill' });

    const { body } = await sendDefault();

    expect(body).toMatchObject({ state: 'absent', reason: 'Ill', isSuperseded: true });
    expect(await readAnswer()).toMatchObject({ state: 'absent', reason: 'Ill' });
  });

  it('keeps and returns an older absence period', async () => {
    const { training, player, sendDefault, readAnswer } = await setUpTraining();
    const { localDate } = training;
    await createAbsencePeriod(player, { startDate: localDate, endDate: localDate });

    const { body } = await sendDefault();

    expect(body).toMatchObject({ state: 'absent', isSuperseded: true });
    expect(await readAnswer()).toMatchObject({ state: 'absent', awayUntil: localDate });
  });

  it('is replaced by an older answer that arrives later', async () => {
    const { training, player, sendDefault, readAnswer } = await setUpTraining();
    await sendDefault();

    await sendAnswer(server, training, player, { state: 'absent', queueDurationMs: 3_600_000 });

    expect(await readAnswer()).toMatchObject({ state: 'absent' });
  });

  it('does not replace a correction when the request is repeated', async () => {
    const { training, coach, player, sendDefault, readAnswer } = await setUpTraining();
    await sendDefault();
    await sendAnswer(server, training, player, { as: coach, state: 'absent' });

    await sendDefault();

    expect(await readAnswer()).toMatchObject({ state: 'absent' });
  });
});

it('sets canAnswerForAll for staff only', async () => {
  const { player, readTraining } = await setUpTraining();

  expect((await readTraining()).canAnswerForAll).toBe(true);
  expect((await readTraining(player)).canAnswerForAll).toBe(false);
});
