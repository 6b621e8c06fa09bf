import { expect, it, vi } from 'vitest';

import { createEvent, createTask } from '@dev/testing/factories/activities';
import { createFamily, createRotaScenario } from '@dev/testing/rotaScenario';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

it('assigns drivers and fruit for ten matches in 4 taps from Home', async () => {
  const { team, manager } = await createRotaScenario(server, 10);
  for (let index = 0; index < 13; index++) await createFamily(team, `Jansen ${index}`);
  const phone = await openPhone({ as: manager });
  const pressSpy = vi.spyOn(phone, 'press');

  await phone.press(/Zwaluwen/);
  await phone.press("The season's duties");
  await phone.press('Fill the season');
  await phone.waitForText('2 for each family this season');
  await phone.press('Assign 30 duties');
  await phone.waitForText('The duties are shared out');

  const { body } = await server.request('listTeamTasks', { as: manager, params: { id: team.id } });
  expect(body.items.filter(({ state }) => state === 'assigned')).toHaveLength(30);
  expect(pressSpy).toHaveBeenCalledTimes(4);
});

it('saves the rota once when its response is lost', async () => {
  const { team, manager } = await createRotaScenario(server, 2);
  const phone = await openPhone({ as: manager });
  await phone.press(/Zwaluwen/);
  await phone.press("The season's duties");
  await phone.press('Fill the season');
  await phone.dropNextResponse(/\/rota$/);

  await phone.press('Assign 3 duties');
  await phone.press('Done');

  await phone.waitForText('Asked');
  const { body } = await server.request('listTeamTasks', { as: manager, params: { id: team.id } });
  expect(body.items).toHaveLength(3);
});

it("shows the assignee to the second volunteer for an event's task", async () => {
  const { team, bakker, smit } = await createRotaScenario(server);
  const { id } = await createTask(await createEvent(team), { isOpenToVolunteers: true });
  const phone = await openPhone({ as: smit.parent });
  await phone.press(/Pancake dinner/);
  await phone.waitForText('Volunteer wanted');
  await phone.page.route(/\/volunteer$/, async route => {
    await server.request('volunteerForTask', { as: bakker.parent, params: { id } });
    await route.fallback();
  });

  await phone.press("I'll do it: Driver");

  await phone.waitForText(/^Someone else was first/);
  await expect.poll(() => phone.getText('Anouk Bakker').count()).toBe(1);
});

it("keeps a declined task on the manager's Home until it is assigned there", async () => {
  const { match, manager, bakker } = await createRotaScenario(server);
  const { id } = await createTask(match, { assigneeId: bakker.parent.id });
  await server.request('declineTask', { as: bakker.parent, params: { id } });
  const phone = await openPhone({ as: manager });
  await phone.waitForText('Anouk Bakker declined');

  await phone.press('Assign: Driver');
  await phone.press(/Anouk Smit/, 'radio');
  await phone.press('Assign to Anouk');

  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await phone.getText('Anouk Bakker declined').count()).toBe(0);
});
