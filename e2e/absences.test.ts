import { expect, it } from 'vitest';

import { createAbsenceScenario } from '@dev/testing/absenceScenario';
import { createTraining } from '@dev/testing/factories/activities';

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
