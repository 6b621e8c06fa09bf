import { describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createEvent, createMatch, createTask } from '@dev/testing/factories/activities';
import { createTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createParent,
  createTeamMember,
  linkParent,
} from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { createRotaScenario } from '@dev/testing/rotaScenario';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { RotaInput } from '@stickside/contract';

const server = setUpTestServer();

const driverSlot = { title: 'Driver', count: 1, matches: 'all' } as const;
const matchDay = { startDate: '2027-03-12', endDate: '2027-03-12' };

async function setUpRota(matchCount?: number) {
  const scenario = await createRotaScenario(server, matchCount);
  const request = { as: scenario.manager, params: { id: scenario.team.id } };
  const fillRota = (body?: Partial<RotaInput>, query = {}) =>
    server.request('fillRota', {
      ...request,
      query,
      body: { endDate: '2027-06-30', slots: [driverSlot], ...body },
    });
  const previewRota = async (body?: Partial<RotaInput>) =>
    (await fillRota(body, { dryRun: 'true' })).body.items;
  const previewNames = async (count = 1) =>
    (await previewRota({ slots: [{ ...driverSlot, count }] })).map(task => task.assigneeName);
  const listTasks = async () => (await server.request('listTeamTasks', request)).body.items;
  return { ...scenario, fillRota, previewRota, previewNames, listTasks };
}

describe('the matches of a rota', () => {
  it.each([
    ['all', 3],
    ['away', 2],
    ['home', 1],
  ] as const)('are selected by matches=%s', async (matches, expectedCount) => {
    const { previewRota } = await setUpRota(3);

    expect(await previewRota({ slots: [{ ...driverSlot, matches }] })).toHaveLength(expectedCount);
  });

  it('include the match on endDate and no later one', async () => {
    const { previewRota } = await setUpRota(3);

    expect(await previewRota({ endDate: '2027-03-19' })).toHaveLength(2);
  });

  it('exclude events, and cancelled and past matches', async () => {
    const { team, match, previewRota } = await setUpRota();
    await createEvent(team);
    await createMatch(team, { status: 'cancelled' });
    await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });

    expect(await previewRota()).toMatchObject([{ matchId: match.id }]);
  });

  it("ignore the other side's tasks in an internal match, which is a home match", async () => {
    const { team, previewRota } = await setUpRota();
    const otherTeam = await createTeam(team.club, { name: 'MO14-2' });
    const match = await createMatch(otherTeam, {
      opponentTeamId: team.id,
      startsAt: '2027-04-03T10:00:00Z',
    });
    await createTask(match, { assigneeId: (await createTeamMember(otherTeam, 'player')).id });

    expect(await previewRota({ slots: [{ ...driverSlot, matches: 'home' }] })).toMatchObject([
      { matchId: match.id, teamId: team.id },
    ]);
  });
});

describe('the assignees of a rota', () => {
  it('are the parents, and the players without a linked parent', async () => {
    const { team, previewNames } = await setUpRota();
    await createTeamMember(team, 'player', { name: 'Daan de Wit' });

    expect(await previewNames(4)).toEqual(['Anouk Bakker', 'Anouk Smit', 'Daan de Wit', null]);
  });

  it('count siblings and their parents as one family, whose parents alternate', async () => {
    const { team, bakker, previewNames } = await setUpRota(4);
    const sibling = await createTeamMember(team, 'player', { name: 'Isa Bakker' });
    await linkParent(bakker.parent, sibling);
    await createParent(sibling, { name: 'Bram Bakker' });

    expect((await previewNames()).sort()).toEqual([
      'Anouk Bakker',
      'Anouk Smit',
      'Anouk Smit',
      'Bram Bakker',
    ]);
  });

  it('prefer the parent who is signed in', async () => {
    const { bakker, previewNames } = await setUpRota();
    await createParent(bakker.child, { name: 'Bram Bakker' });
    await server.request('signOut', { as: bakker.parent });

    expect(await previewNames()).toEqual(['Bram Bakker']);
  });

  it.each([
    ['2026-10-03T10:00:00Z', 'Anouk Smit'],
    ['2026-05-02T10:00:00Z', 'Anouk Bakker'],
  ])("start, after a task of the Bakkers' child at %s, with %s", async (startsAt, expectedName) => {
    const { team, bakker, previewNames } = await setUpRota();
    await createTask(await createEvent(team, { startsAt }), { assigneeId: bakker.child.id });

    expect(await previewNames()).toEqual([expectedName]);
  });

  it.each(['parent', 'child'] as const)('exclude a family whose %s is away', async role => {
    const { bakker, previewNames } = await setUpRota();
    await createAbsencePeriod(bakker[role], matchDay);

    expect(await previewNames(2)).toEqual(['Anouk Smit', null]);
  });

  it('include the other parent of one who is away', async () => {
    const { bakker, previewNames } = await setUpRota();
    await createParent(bakker.child, { name: 'Bram Bakker' });
    await createAbsencePeriod(bakker.parent, matchDay);

    expect(await previewNames()).toEqual(['Bram Bakker']);
  });

  it('exclude a family whose child is absent', async () => {
    const { match, bakker, previewNames } = await setUpRota();
    await sendAnswer(server, match, bakker.child, { state: 'absent' });

    expect(await previewNames(2)).toEqual(['Anouk Smit', null]);
  });

  it('exclude a parent who plays at that time', async () => {
    const { team, bakker, previewNames } = await setUpRota();
    const otherTeam = await createTeam(team.club, { name: 'Dames 2' });
    await addTeamRole(otherTeam, bakker.parent, 'player');
    await createMatch(otherTeam);

    expect(await previewNames(2)).toEqual(['Anouk Smit', null]);
  });

  it("exclude a parent who has another team's task at that time", async () => {
    const { team, bakker, previewNames } = await setUpRota();
    const otherMatch = await createMatch(await createTeam(team.club, { name: 'JO10-1' }));
    await createTask(otherMatch, { assigneeId: bakker.parent.id });

    expect(await previewNames(2)).toEqual(['Anouk Smit', null]);
  });
});

describe('a match that has tasks', () => {
  it('gets only the missing ones, whatever the case of their title', async () => {
    const { match, bakker, previewNames } = await setUpRota();
    await createTask(match, { title: 'driver', assigneeId: bakker.parent.id });

    expect(await previewNames(2)).toEqual(['Anouk Smit']);
  });

  it('has its declined task given to another family', async () => {
    const { match, bakker, fillRota, listTasks } = await setUpRota();
    const { id } = await createTask(match, { assigneeId: bakker.parent.id });
    await server.request('declineTask', { as: bakker.parent, params: { id } });

    await fillRota();

    expect(await listTasks()).toMatchObject([{ id, assigneeName: 'Anouk Smit' }]);
  });

  it('keeps a task open to volunteers', async () => {
    const { match, previewRota } = await setUpRota();
    await createTask(match, { isOpenToVolunteers: true });

    expect(await previewRota()).toEqual([]);
  });
});

describe('saving a rota', () => {
  it('saves and sends nothing with dryRun', async () => {
    const { bakker, previewRota, listTasks } = await setUpRota();

    await previewRota();

    expect([await listTasks(), await listInboxTitles(server, bakker.parent)]).toEqual([[], []]);
  });

  it('saves what was previewed', async () => {
    const { fillRota, previewRota, listTasks } = await setUpRota(5);
    const expectedAssignments = (await previewRota()).map(({ matchId, title, assigneeId }) => ({
      matchId,
      title,
      assigneeId,
    }));

    await fillRota({ expectedAssignments });

    expect(await listTasks()).toMatchObject(expectedAssignments);
  });

  it('returns 409 and saves nothing when the result differs from expectedAssignments', async () => {
    const { bakker, fillRota, previewRota, listTasks } = await setUpRota();
    const expectedAssignments = await previewRota();
    await createAbsencePeriod(bakker.parent, matchDay);

    const response = await fillRota({ expectedAssignments });

    expect(response).toMatchObject({ status: 409, body: { code: 'rotaChanged' } });
    expect(await listTasks()).toEqual([]);
  });

  it('returns the same tasks for a retry', async () => {
    const { fillRota, previewRota, listTasks } = await setUpRota(2);
    const slots = [{ ...driverSlot, count: 4 }];
    const body = { slots, expectedAssignments: await previewRota({ slots }) };
    const { items } = (await fillRota(body)).body;

    const response = await fillRota(body);

    expect(response).toMatchObject({ status: 200, body: { items } });
    expect(await listTasks()).toHaveLength(8);
  });

  it('adds each task once for concurrent requests', async () => {
    const { fillRota, listTasks } = await setUpRota(3);

    await Promise.all([fillRota(), fillRota()]);

    expect(await listTasks()).toHaveLength(3);
  });

  it("sends each assignee one notification, which opens the team's duties", async () => {
    const { team, bakker, fillRota } = await setUpRota(3);

    await fillRota();

    const { body } = await server.request('listNotifications', { as: bakker.parent });
    expect(body.items).toMatchObject([
      {
        title: '2 new tasks for Anouk',
        body: 'Driver · Friday 12 March, 13:00\nDriver · Friday 26 March, 13:00',
        data: { type: 'duties', id: team.id },
      },
    ]);
  });

  it('returns 422 when a match would exceed maxTaskCount', async () => {
    const { fillRota } = await setUpRota();
    const slots = ['A', 'B', 'C', 'D', 'E'].map(title => ({ ...driverSlot, title, count: 12 }));

    expect(await fillRota({ slots })).toMatchObject({
      status: 422,
      body: { code: 'rotaTooLarge' },
    });
  });
});
