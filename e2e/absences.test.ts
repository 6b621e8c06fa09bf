import { expect, it, vi } from 'vitest';

import { createAbsenceScenario } from '@dev/testing/absenceScenario';
import { createTraining } from '@dev/testing/factories/activities';
import { createTeamMember, linkParent } from '@dev/testing/factories/members';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

it("marks a child absent on Home for the parent's new period", async () => {
  const { team, parent } = await createAbsenceScenario(server);
  await createTraining(team);
  const phone = await openPhone({ as: parent });
  await phone.press('Away for a period');
  await phone.waitForText('1 answer becomes absent');

  await phone.press('Save');

  await expect.poll(() => phone.getControl('Fleur Visser: Absent').count()).toBe(1);
});

it('marks a family of three away for two weeks in 8 taps from Home', async () => {
  const { team, parent } = await createAbsenceScenario(server);
  await linkParent(parent, await createTeamMember(team, 'player', { name: 'Tijn Visser' }));
  const period = { startDate: '2027-03-15', endDate: '2027-03-28' };
  const phone = await openPhone({ as: parent });
  const pressSpy = vi.spyOn(phone, 'press');
  const pickSpy = vi.spyOn(phone, 'pickDateTime');

  await phone.press('Away for a period');
  await phone.pickDateTime(/^From/, period.startDate);
  await phone.pickDateTime(/^Until/, period.endDate);
  await phone.press('Save');
  await phone.waitForText('Saved');

  const { body } = await server.request('listAbsencePeriods', { as: parent });
  expect(body.items).toMatchObject([period, period, period]);
  // An open picker takes one tap on the day, and one to confirm.
  expect(pressSpy.mock.calls.length + 2 * pickSpy.mock.calls.length).toBe(8);
});

it("keeps the sheet's text when a notification is tapped above its date picker", async () => {
  const { team, parent } = await createAbsenceScenario(server);
  const training = await createTraining(team);
  const phone = await openPhone({ as: parent });
  await phone.press('Away for a period');
  await phone.enterText(/^Reason/, 'Holiday');
  await phone.press(/^From/);

  await phone.openNotification({ type: 'training', id: training.id });
  await phone.press('Back');

  expect(await phone.getControl(/^Reason/, 'textbox').inputValue()).toBe('Holiday');
});

it('restores the answer when the parent deletes the period', async () => {
  const { parent, addPeriod, getChildRow } = await createAbsenceScenario(server);
  await addPeriod();
  const phone = await openPhone({ as: parent });
  await phone.openTab('More');
  await phone.press('Away periods');

  await phone.press(/^Delete /);
  await phone.confirmDialog();

  await expect.poll(() => getChildRow()).toMatchObject({ state: 'unknown' });
});
