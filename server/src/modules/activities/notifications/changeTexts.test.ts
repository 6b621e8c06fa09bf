import { describe, expect, it } from 'vitest';

import {
  createEvent,
  createMatch,
  createTask,
  createTraining,
} from '@dev/testing/factories/activities';
import { createClubTeam, createLocation } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin, createParent, createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const saturday = { startsAt: '2027-03-13T09:15:00Z' };
const wednesday = { startsAt: '2027-03-17T18:00:00Z' };

/** Only `parent` has a device. */
async function setUpMatch() {
  const team = await createClubTeam(server);
  const match = await createMatch(team, saturday);
  const as = await createTeamMember(team, 'manager', { isAdmin: true });
  const player = await createTeamMember(team, 'player');
  const parent = await createParent(player);
  await createDevice(parent);
  return { team, match, as, player, parent, request: { as, params: { id: match.id } } };
}

async function deliverLastLines() {
  const message = (await server.deliverNotifications()).at(-1);
  return message && [message.title, ...message.body.split('\n')];
}

describe('the notification of a move', () => {
  it('asks the holder of an accepted task again', async () => {
    const { match, parent, request } = await setUpMatch();
    await createTask(match, { assigneeId: parent.id, state: 'accepted' });

    await server.request('updateMatch', { ...request, body: wednesday });

    expect(await deliverLastLines()).toEqual([
      'Moved: Duinrand MO14-1 – Zwaluwen MO14-2',
      'Wednesday 17 March, 19:00',
      'Was Saturday 13 March, 10:15',
      'Please answer again for the new day.',
      'Please accept or decline – Task for Anouk: Driver',
    ]);
  });

  it('says that the answers count when the match returns to their date', async () => {
    const { match, player, request } = await setUpMatch();
    await sendAnswer(server, match, player);
    await server.request('updateMatch', { ...request, body: wednesday });

    await server.request('updateMatch', { ...request, body: saturday });

    expect((await deliverLastLines())?.at(-1)).toBe(
      'Earlier answers for this day count. Check that yours is still right.',
    );
  });

  it('is added to that of a duty from the same change', async () => {
    const { parent, request } = await setUpMatch();

    await server.request('updateMatch', {
      ...request,
      body: { ...wednesday, refereeMemberIds: [parent.id] },
    });

    expect(await deliverLastLines()).toEqual(
      expect.arrayContaining(['Referee duty for Anouk', 'Please answer again for the new day.']),
    );
  });
});

describe('the notification of a restored match', () => {
  it.each([
    [saturday, 'Earlier answers for this day count. Check that yours is still right.'],
    [wednesday, 'Please answer for this day.'],
  ])('with %o ends with "%s"', async (body, expectedLine) => {
    const { match, player, request } = await setUpMatch();
    await sendAnswer(server, match, player);
    await server.request('cancelMatch', request);
    await server.request('updateMatch', { ...request, body });

    await server.request('restoreMatch', request);

    expect((await deliverLastLines())?.at(-1)).toBe(expectedLine);
  });
});

describe('the notification of an edit', () => {
  it.each([
    [{ endsAt: '2027-03-13T11:30:00Z' }, ['Saturday 13 March, 10:15–12:30', 'Was 10:15–11:45']],
    [{ startsAt: '2027-03-13T10:00:00Z' }, ['Saturday 13 March, 11:00', 'Was 10:15']],
    [{ isTimeKnown: false }, ['Saturday 13 March, time to be announced', 'Was 10:15']],
  ])('of %o has the new and the old time', async (body, expectedLines) => {
    const { request } = await setUpMatch();

    await server.request('updateMatch', { ...request, body });

    expect((await deliverLastLines())?.slice(1)).toEqual(expectedLines);
  });

  it('has the new and the old location', async () => {
    const { team, as } = await setUpMatch();
    const training = await createTraining(team, {
      locationIds: [(await createLocation(team.club)).id],
    });
    const locationIds = [(await createLocation(team.club, { name: 'De Wei' })).id];

    await server.request('updateTraining', {
      as,
      params: { id: training.id },
      body: { locationIds },
    });

    expect((await deliverLastLines())?.slice(-2)).toEqual(['De Wei', 'Was Sportpark Duinrand']);
  });

  it('names a swap of home and away', async () => {
    const { request } = await setUpMatch();

    await server.request('updateMatch', { ...request, body: { isHome: false } });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'Home and away swapped: Zwaluwen MO14-2 – Duinrand MO14-1' },
    ]);
  });

  it.each([
    [true, 'Parents are invited too: Pancake dinner (MO14-1)'],
    [false, 'Parents are no longer invited: Pancake dinner (MO14-1)'],
  ])('of invitesParents to %s reaches only the parents', async (invitesParents, title) => {
    const { team, as, player } = await setUpMatch();
    await createDevice(player);
    const event = await createEvent(team, { invitesParents: !invitesParents });

    await server.request('updateEvent', { as, params: { id: event.id }, body: { invitesParents } });

    expect(await server.deliverNotifications()).toMatchObject([{ title }]);
  });
});

describe('cancelling a match that has ended', () => {
  it('notifies nobody', async () => {
    const { request } = await setUpMatch();
    server.clock.setTime(new Date('2027-03-14T12:00:00Z'));

    await server.request('cancelMatch', request);

    expect(await server.deliverNotifications()).toEqual([]);
  });
});

describe('deleting a team', () => {
  it('lists its upcoming activities in one notification', async () => {
    const { team, as } = await setUpMatch();
    await createTraining(team);

    await server.request('deleteTeam', { as, params: { id: team.id } });

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: 'Schedule updated',
        body: 'Removed: Training MO14-1\nRemoved: Duinrand MO14-1 – Zwaluwen MO14-2',
      },
    ]);
  });
});

describe('unlinking a parent', () => {
  it('notifies the parent and the manager of the task that ends', async () => {
    const { team, match, as: manager, player, parent } = await setUpMatch();
    await createDevice(manager);
    await createTask(match, { assigneeId: parent.id, state: 'accepted' });

    await server.request('deleteParentLink', {
      as: await createAdmin(team.club),
      params: { parentId: parent.id, childId: player.id },
    });

    expect((await server.deliverNotifications()).map(({ title }) => title).sort()).toEqual([
      'No longer needed – Task for Anouk: Driver',
      'Task open again: Driver',
    ]);
  });
});
