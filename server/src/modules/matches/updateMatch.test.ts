import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { assignMember, createActivitySide, createMatch } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createLocation } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, createParent, createTeamMember } from '@dev/testing/factories/members';
import { createPoule } from '@dev/testing/factories/poules';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { MatchChanges } from '@stickside/contract';

const server = setUpTestServer();
const fixtureName = 'Duinrand MO14-1 – Zwaluwen MO14-2';

/** The match starts on Saturday at 10:15 club time, and the team meets at 09:30. */
async function setUpMatch(overrides: Parameters<typeof createMatch>[1] = {}) {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { startsAt: '2027-03-13T09:15:00Z', ...overrides });
  await createActivitySide(match, { meetAt: '2027-03-13T08:30:00Z', codes: ['5936YG'] });
  const admin = await createActor(team, 'admin');
  const player = await createTeamMember(team, 'player');
  const updateMatch = (body: MatchChanges, as = admin) =>
    server.request('updateMatch', { as, params: { id: match.id }, body });
  return { team, match, player, updateMatch, device: await createDevice(player) };
}

describe('the score', () => {
  it('sets status played, also at 0-0', async () => {
    const { updateMatch } = await setUpMatch();

    const { body } = await updateMatch({ scoreHome: 0, scoreAway: 0 });

    expect(body).toMatchObject({ status: 'played', scoreHome: 0, scoreAway: 0, canCancel: false });
  });

  it('sends no notification', async () => {
    const { updateMatch } = await setUpMatch();

    await updateMatch({ scoreHome: 0, scoreAway: 0 });

    expect(await server.deliverNotifications()).toEqual([]);
  });

  it('restores status scheduled when it is cleared', async () => {
    const { updateMatch } = await setUpMatch({ status: 'played', scoreHome: 3, scoreAway: 1 });

    const { body } = await updateMatch({ scoreHome: null, scoreAway: null });

    expect([body.status, body.scoreHome]).toEqual(['scheduled', undefined]);
  });

  it('is rejected for a cancelled match', async () => {
    const { updateMatch } = await setUpMatch({ status: 'cancelled' });

    expect((await updateMatch({ scoreHome: 1, scoreAway: 0 })).body.code).toBe('activityCancelled');
  });
});

describe('moving a match', () => {
  it('shifts endsAt and meetAt by the same interval', async () => {
    const { updateMatch } = await setUpMatch();

    const { body } = await updateMatch({ startsAt: '2027-03-13T13:15:00Z' });

    expect(body).toMatchObject({
      meetAt: '2027-03-13T12:30:00.000Z',
      endsAt: '2027-03-13T14:45:00.000Z',
    });
  });

  it('keeps the codes', async () => {
    const { updateMatch } = await setUpMatch();

    const { body } = await updateMatch({ startsAt: '2027-03-13T13:15:00Z' });

    expect(body.codes).toEqual(['5936YG']);
  });

  it('keeps the answers at a new time on the same day', async () => {
    const { match, player, updateMatch } = await setUpMatch();
    await sendAnswer(server, match, player);

    await updateMatch({ startsAt: '2027-03-13T13:15:00Z' });

    expect((await server.request('getHome', { as: player })).body.items).toMatchObject([
      { attendanceCounts: { present: 1 } },
    ]);
  });

  it('notifies the team of a new time', async () => {
    const { device, updateMatch } = await setUpMatch();

    await updateMatch({ startsAt: '2027-03-13T13:15:00Z' });

    expect(await deliverTitles(server, [device])).toEqual([[`New time: ${fixtureName}`]]);
  });

  it('notifies the team to answer again after a move to another day', async () => {
    const { updateMatch } = await setUpMatch();

    await updateMatch({ startsAt: '2027-04-03T10:15:00+02:00' });

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: `Moved: ${fixtureName}`,
        body: 'Saturday 3 April, 10:15\nWas Saturday 13 March, 10:15\nPlease answer again for the new day.',
      },
    ]);
  });

  it("keeps the meeting's wall-clock time when the start becomes unknown", async () => {
    const { updateMatch } = await setUpMatch();

    const { body } = await updateMatch({ startsAt: '2027-04-03T10:00:00Z', isTimeKnown: false });

    expect(body.meetAt).toBe('2027-04-03T07:30:00.000Z');
  });

  it('clears a meetAt after startsAt when isTimeKnown becomes true', async () => {
    const { updateMatch } = await setUpMatch({
      isTimeKnown: false,
      endsAt: '2027-03-13T23:00:00Z',
    });

    const { body } = await updateMatch({ startsAt: '2027-03-13T08:00:00Z', isTimeKnown: true });

    expect([body.meetAt, body.endsAt]).toEqual([undefined, '2027-03-13T09:30:00.000Z']);
  });

  it('accepts the stored values', async () => {
    const { updateMatch } = await setUpMatch();

    const response = await updateMatch({ startsAt: '2027-03-13T10:15:00+01:00', locationIds: [] });

    expect(response.status).toBe(200);
  });

  it('notifies nobody when the same values are saved', async () => {
    const { updateMatch } = await setUpMatch();

    await updateMatch({ startsAt: '2027-03-13T10:15:00+01:00', locationIds: [] });

    expect(await server.deliverNotifications()).toEqual([]);
  });
});

describe('referees and substitutes', () => {
  it('sends each person one notification for a new time, location and referee together', async () => {
    const { team, match, device, updateMatch } = await setUpMatch();
    const currentReferee = await createMember(team.club);
    await assignMember(match, currentReferee, 'referee');
    const newReferee = await createTeamMember(team, 'parent', { name: 'Daan de Wit' });
    const devices = [device, await createDevice(currentReferee), await createDevice(newReferee)];

    await updateMatch({
      startsAt: '2027-03-13T13:15:00Z',
      locationIds: [(await createLocation(team.club)).id],
      refereeMemberIds: [currentReferee.id, newReferee.id],
    });

    const changeTitle = `New time and location: ${fixtureName}`;
    expect(await deliverTitles(server, devices)).toEqual([
      [changeTitle],
      [changeTitle],
      ['Referee duty for Daan'],
    ]);
  });

  it('puts a substitute on the attendance list', async () => {
    const { team, updateMatch } = await setUpMatch();
    const substitute = await createMember(team.club, { name: 'Fleur Visser' });

    const { body } = await updateMatch(
      { substituteIds: [substitute.id] },
      await createActor(team, 'coach'),
    );

    expect(body.participants?.filter(({ isSubstitute }) => isSubstitute)).toMatchObject([
      { memberId: substitute.id },
    ]);
  });

  it("notifies a new substitute's parent", async () => {
    const { team, updateMatch } = await setUpMatch();
    const substitute = await createMember(team.club, { name: 'Fleur Visser' });
    const token = await createDevice(await createParent(substitute));

    await updateMatch({ substituteIds: [substitute.id] }, await createActor(team, 'coach'));

    expect(await server.deliverNotifications()).toMatchObject([
      { token, title: 'Called up to play: Fleur' },
    ]);
  });
});

describe('a changed meeting time', () => {
  it('is sent to the team in club time', async () => {
    const { updateMatch, device } = await setUpMatch();

    await updateMatch({ meetAt: '2027-03-13T08:00:00Z' });

    const messages = await server.deliverNotifications();
    expect(messages.filter(({ token }) => token === device)).toMatchObject([
      { title: `New meeting time: ${fixtureName}`, body: expect.stringContaining('Meet at 09:00') },
    ]);
  });

  it.each([
    ['substitute', 1],
    ['referee', 0],
  ] as const)('sends a %s %i notifications', async (role, expectedCount) => {
    const { team, match, updateMatch } = await setUpMatch();
    const member = await createMember(team.club);
    await assignMember(match, member, role);
    const device = await createDevice(member);

    await updateMatch({ meetAt: '2027-03-13T08:00:00Z' });

    expect((await deliverTitles(server, [device])).flat()).toHaveLength(expectedCount);
  });

  it('notifies nobody when the same time is saved with a note', async () => {
    const { updateMatch, device } = await setUpMatch();

    await updateMatch({ meetAt: '2027-03-13T08:30:00Z', note: 'Both shirts' });

    expect(await deliverTitles(server, [device])).toEqual([[]]);
  });
});

describe('editablePouleId', () => {
  it.each([false, true])('is set after a score unless isPractice (%s)', async isPractice => {
    const { team, updateMatch } = await setUpMatch({ isPractice });
    const poule = await createPoule(team);

    const { body } = await updateMatch({ scoreHome: 2, scoreAway: 1 });

    expect(body.editablePouleId).toBe(isPractice ? undefined : poule.id);
  });
});
