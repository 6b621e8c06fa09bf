import { describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createEvent } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createParent, createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { RouteInput } from '@stickside/contract';

const server = setUpTestServer();
const queuedReply = { reply: 'Yes', expectedQuestion: 'Any allergies?' };

/** `player` has replied "No nuts" to tomorrow's event. */
async function setUpReply() {
  const team = await createClubTeam(server);
  const event = await createEvent(team, { question: 'Any allergies?' });
  const player = await createTeamMember(team, 'player');
  const manager = await createTeamMember(team, 'manager');
  const params = { id: event.id };
  await sendAnswer(server, event, player, { reply: 'No nuts', sequenceNumber: 5 });
  server.clock.advanceMinutes(10);

  async function readReply(as = manager) {
    const { body } = await server.request('getAttendance', {
      as,
      query: { itemType: 'event', itemId: event.id },
    });
    return body.items.find(({ memberId }) => memberId === player.id)?.reply;
  }
  const updateEvent = (body: RouteInput<'updateEvent'>['body']) =>
    server.request('updateEvent', { as: manager, params, body });
  const listStoredReplies = () =>
    server.db.selectFrom('eventReplies').selectAll().where('activityId', '=', event.id).execute();
  return { team, event, player, readReply, updateEvent, listStoredReplies };
}

describe('reading a reply', () => {
  it("shows it to the member, their parent and the team's staff", async () => {
    const { team, player, readReply } = await setUpReply();
    const readers = [player, await createParent(player), await createActor(team, 'coach')];

    const replies = await Promise.all(readers.map(reader => readReply(reader)));

    expect(replies).toEqual(['No nuts', 'No nuts', 'No nuts']);
  });

  it.each(['captain', 'playerParent'] as const)('hides it from a %s', async actorType => {
    const { team, readReply } = await setUpReply();

    expect(await readReply(await createActor(team, actorType))).toBeUndefined();
  });
});

describe('PUT /attendance', () => {
  it('keeps and returns the reply when the answer has none', async () => {
    const { event, player } = await setUpReply();

    const { body } = await sendAnswer(server, event, player, { state: 'absent' });

    expect(body).toMatchObject({ state: 'absent', reply: 'No nuts' });
  });

  it('removes the reply for blank text', async () => {
    const { event, player, readReply } = await setUpReply();

    await sendAnswer(server, event, player, { reply: ' ' });

    expect(await readReply()).toBeUndefined();
  });

  it('ignores a reply with a lower sequenceNumber from the same session', async () => {
    const { event, player, readReply } = await setUpReply();

    await sendAnswer(server, event, player, { reply: 'None', sequenceNumber: 4 });

    expect(await readReply()).toBe('No nuts');
  });

  it('stores a queued reply whose state is superseded by an answer without a reply', async () => {
    const { event, player } = await setUpReply();
    await sendAnswer(server, event, player, { state: 'absent' });
    const queuedAnswer = {
      as: await createParent(player),
      reply: 'Vegan',
      queueDurationMs: 60_000,
    };

    const { body } = await sendAnswer(server, event, player, queuedAnswer);

    expect(body).toMatchObject({ state: 'absent', reply: 'Vegan', isSuperseded: true });
  });

  it('keeps the stored state for a reply with the state unknown', async () => {
    const { event, player } = await setUpReply();

    const { body } = await sendAnswer(server, event, player, { state: 'unknown', reply: 'Vegan' });

    expect(body).toMatchObject({ state: 'present', reply: 'Vegan' });
  });

  it('returns 409 for a queued reply to a question that has since changed', async () => {
    const { event, player, updateEvent, listStoredReplies } = await setUpReply();
    await updateEvent({ question: 'Can you drive?' });

    const response = await sendAnswer(server, event, player, queuedReply);

    expect(response).toMatchObject({ status: 409, body: { code: 'questionChanged' } });
    expect(await listStoredReplies()).toEqual([]);
  });

  it('saves the answer without its reply after the question is removed', async () => {
    const { event, player, updateEvent, listStoredReplies } = await setUpReply();
    await updateEvent({ question: null });

    const { status } = await sendAnswer(server, event, player, queuedReply);

    expect(status).toBe(200);
    expect(await listStoredReplies()).toEqual([]);
  });
});

describe('a stored reply', () => {
  it.each([
    ['another day', { startsAt: '2027-03-20T17:00:00Z', endsAt: '2027-03-20T19:00:00Z' }],
    ['the same question', { question: 'Any allergies?' }],
    ['a reworded question', { question: 'Any allergies or diets?', keepsReplies: true }],
  ])('stays when the event is saved with %s', async (_description, body) => {
    const { readReply, updateEvent } = await setUpReply();

    await updateEvent(body);

    expect(await readReply()).toBe('No nuts');
  });

  it.each([{ question: 'Can you drive?' }, { question: null, keepsReplies: true }])(
    'is deleted by the change %o',
    async body => {
      const { listStoredReplies, updateEvent } = await setUpReply();

      await updateEvent(body);

      expect(await listStoredReplies()).toEqual([]);
    },
  );

  it('stays during an absence period', async () => {
    const { player, readReply } = await setUpReply();

    await createAbsencePeriod(player, { startDate: '2027-03-11', endDate: '2027-03-20' });

    expect(await readReply()).toBe('No nuts');
  });

  it('is deleted when its member is no longer invited', async () => {
    const { event, player, listStoredReplies, updateEvent } = await setUpReply();
    await updateEvent({ invitesParents: true });
    await sendAnswer(server, event, await createParent(player), { reply: 'Vegan' });

    await updateEvent({ invitesParents: false });

    expect(await listStoredReplies()).toMatchObject([{ reply: 'No nuts' }]);
  });

  it('is deleted with the account, also from an ended event', async () => {
    const { team, player, listStoredReplies } = await setUpReply();
    server.clock.advanceMinutes(3 * 24 * 60);

    await server.request('anonymizeMember', {
      as: await createAdmin(team.club),
      params: { id: player.id },
    });

    expect(await listStoredReplies()).toEqual([]);
  });
});
