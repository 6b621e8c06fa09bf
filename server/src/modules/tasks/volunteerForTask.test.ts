import { describe, expect, it } from 'vitest';

import { createTask } from '@dev/testing/factories/activities';
import type { TestMember } from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { createRotaScenario } from '@dev/testing/rotaScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTask(overrides: object = { isOpenToVolunteers: true }) {
  const scenario = await createRotaScenario(server);
  const params = { id: (await createTask(scenario.match, overrides)).id };
  const volunteerAs = (as: TestMember, body = {}) =>
    server.request('volunteerForTask', { as, params, body });
  const updateTask = (body: object) =>
    server.request('updateTask', { as: scenario.manager, params, body });
  return { ...scenario, volunteerAs, updateTask };
}

describe('isOpenToVolunteers', () => {
  it('notifies the team when a task is created with it', async () => {
    const { match, manager, bakker } = await createRotaScenario(server);

    const { body } = await server.request('createTask', {
      as: manager,
      params: { id: match.id },
      body: { title: 'Fruit', isOpenToVolunteers: true },
    });

    expect(body).toMatchObject({ state: 'open', canVolunteer: true });
    expect(await listInboxTitles(server, bakker.parent)).toEqual(['Volunteer wanted: Fruit']);
  });

  it('notifies the team once when it is set twice', async () => {
    const { bakker, updateTask } = await setUpTask({});

    await updateTask({ isOpenToVolunteers: true });
    await updateTask({ isOpenToVolunteers: true });

    expect(await listInboxTitles(server, bakker.parent)).toHaveLength(1);
  });

  it('releases the assignee', async () => {
    const { bakker, updateTask } = await setUpTask();
    await updateTask({ assigneeId: bakker.parent.id });

    const { body } = await updateTask({ isOpenToVolunteers: true });

    expect(body).toMatchObject({ assigneeId: null, isOpenToVolunteers: true });
  });

  it('returns 422 together with an assigneeId', async () => {
    const { bakker, updateTask } = await setUpTask({});

    const { status } = await updateTask({ assigneeId: bakker.parent.id, isOpenToVolunteers: true });

    expect(status).toBe(422);
  });
});

describe('POST /tasks/:id/volunteer', () => {
  it('gives the caller the task as accepted', async () => {
    const { bakker, volunteerAs } = await setUpTask();

    const { body } = await volunteerAs(bakker.parent);

    expect(body).toMatchObject({
      assigneeId: bakker.parent.id,
      state: 'accepted',
      isOpenToVolunteers: false,
    });
  });

  it('notifies the manager once, also after a retry', async () => {
    const { manager, bakker, volunteerAs } = await setUpTask();
    await volunteerAs(bakker.parent);

    const { status } = await volunteerAs(bakker.parent);

    expect(status).toBe(200);
    expect(await listInboxTitles(server, manager)).toEqual(['Anouk Bakker volunteered: Driver']);
  });

  it('gives one of two concurrent volunteers the task, and the other taskTaken', async () => {
    const { match, manager, bakker, smit, volunteerAs } = await setUpTask();

    const responses = await Promise.all([volunteerAs(bakker.parent), volunteerAs(smit.parent)]);

    responses.sort((first, second) => first.status - second.status);
    expect(responses).toMatchObject([
      { status: 200 },
      { status: 409, body: { code: 'taskTaken' } },
    ]);
    const { body } = await server.request('getMatch', { as: manager, params: { id: match.id } });
    expect(body.tasks).toMatchObject([{ assigneeId: responses[0].body.assigneeId }]);
  });

  it('returns 403 for an open task without isOpenToVolunteers', async () => {
    const { bakker, volunteerAs } = await setUpTask({});

    expect((await volunteerAs(bakker.parent)).status).toBe(403);
  });

  it('keeps the task open when expectedStartsAt is on another date', async () => {
    const { bakker, smit, volunteerAs } = await setUpTask();

    const { body } = await volunteerAs(bakker.parent, { expectedStartsAt: '2027-03-20T10:00:00Z' });

    expect(body).toMatchObject({ code: 'dutyChanged' });
    expect((await volunteerAs(smit.parent)).status).toBe(200);
  });

  it('returns 403 after the match', async () => {
    const { match, bakker, volunteerAs } = await setUpTask();
    server.clock.setTime(match.endsAt);

    expect((await volunteerAs(bakker.parent)).status).toBe(403);
  });
});
