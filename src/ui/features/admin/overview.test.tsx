import { screen } from '@testing-library/react-native';

import { openAdmin } from '@dev/testing/openScreens';
import { press, TestApp } from '@dev/testing/TestApp';

it('lists only the setup steps in `remainingSteps`', async () => {
  await openAdmin(undefined, { remainingSteps: ['members', 'news'] });

  expect(screen.getByText('6 of 8 done')).toBeVisible();
  expect(screen.getByText('Import members')).toBeVisible();
  expect(screen.queryByText('Import matches')).toBeNull();
});

it('disables the steps that need a team while the club has none', async () => {
  await openAdmin(undefined, { remainingSteps: ['teams', 'matches', 'trainings'] });

  expect(screen.getAllByText('Add teams first')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^(Import matches|Plan trainings)/ })).toBeNull();
});

it('omits the menu items of disabled modules', async () => {
  const modules = { chat: false, hours: true, food: false };

  await openAdmin(new TestApp({ member: { isAdmin: true }, club: { modules } }));

  expect(screen.getByText('Contracts')).toBeVisible();
  expect(screen.queryByText('Reported messages')).toBeNull();
});

it("opens the Club tab's training schedule", async () => {
  await openAdmin();

  await press(/^Trainings/);

  expect(screen.getByRole('button', { name: 'Trainings' })).toBeSelected();
});
