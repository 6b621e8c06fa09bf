import { describe, expect, it } from 'vitest';

import { createClubEvent, createEvent } from '@dev/testing/factories/activities';
import { createAdmin } from '@dev/testing/factories/members';
import { createRotaScenario } from '@dev/testing/rotaScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpEventTask() {
  const { team, manager, bakker } = await createRotaScenario(server);
  const { parent } = bakker;
  const params = { id: (await createEvent(team)).id };
  const { body: task } = await server.request('createEventTask', {
    as: manager,
    params,
    body: { title: 'Shopping', assigneeId: parent.id },
  });
  const getTasks = async () =>
    (await server.request('getEvent', { as: parent, params })).body.tasks;
  return { manager, parent, params, task, getTasks };
}

describe('the task of a team event', () => {
  it('can be accepted by its assignee', async () => {
    const { parent, params, task, getTasks } = await setUpEventTask();

    await server.request('acceptTask', { as: parent, params: { id: task.id } });

    expect(await getTasks()).toMatchObject([{ eventId: params.id, state: 'accepted' }]);
  });

  it("is a duty on its assignee's Home", async () => {
    const { parent, params } = await setUpEventTask();

    const { body } = await server.request('getHome', { as: parent });

    expect(body.items.find(({ id }) => id === params.id)?.duties).toMatchObject([
      { title: 'Shopping' },
    ]);
  });

  it('sends a notification that opens the event', async () => {
    const { parent, params } = await setUpEventTask();

    const { body } = await server.request('listNotifications', { as: parent });

    expect(body.items).toMatchObject([
      { title: 'Task for Anouk: Shopping', data: { type: 'event', ...params } },
    ]);
  });

  it('loses its acceptance when the event moves to another day', async () => {
    const { manager, parent, params, task, getTasks } = await setUpEventTask();
    await server.request('acceptTask', { as: parent, params: { id: task.id } });

    await server.request('updateEvent', {
      as: manager,
      params,
      body: { startsAt: '2027-03-20T17:00:00Z', endsAt: '2027-03-20T19:00:00Z' },
    });

    expect(await getTasks()).toMatchObject([{ state: 'assigned' }]);
  });
});

it('returns 403 for a task on a club event', async () => {
  const { team } = await createRotaScenario(server);

  const { status } = await server.request('createEventTask', {
    as: await createAdmin(team.club),
    params: { id: (await createClubEvent(team.club)).id },
    body: { title: 'Bar' },
  });

  expect(status).toBe(403);
});
