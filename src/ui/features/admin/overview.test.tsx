import { screen } from '@testing-library/react-native';

import { adminOverviewFixture } from '@dev/fakeServer/fixtures/admin';
import { openAdmin } from '@dev/testing/openScreens';
import { press, TestApp } from '@dev/testing/TestApp';

it('lists only the setup steps in `remainingSteps`', async () => {
  await openAdmin(undefined, { remainingSteps: ['members', 'news'] });

  expect(screen.getByText('7 of 9 done')).toBeVisible();
  expect(screen.getByText('Import members')).toBeVisible();
  expect(screen.queryByText('Import matches')).toBeNull();
});

it('disables the steps that need a team while the club has none', async () => {
  await openAdmin(undefined, { remainingSteps: ['teams', 'matches', 'trainings'] });

  expect(screen.getAllByText('Add teams first')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^(Import matches|Plan trainings)/ })).toBeNull();
});

it('disables the invitation step while the club has no members', async () => {
  await openAdmin(undefined, { remainingSteps: ['members'], needsInvitations: true });

  expect(screen.getByText('Add members first')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Invite members/ })).toBeNull();
});

it.each([
  { language: 'en', path: ['More', 'Admin', /^Invite members/], filterName: 'Not on the app' },
  { language: 'nl', path: ['Meer', 'Beheer', /^Leden uitnodigen/], filterName: 'Niet in de app' },
])('opens "$filterName" from the invitation step', async ({ language, path, filterName }) => {
  const app = new TestApp({ member: { isAdmin: true } });
  app.services.locale.languageCodes = [language];
  app.server.respond('getAdminOverview', { ...adminOverviewFixture, needsInvitations: true });
  app.server.hang('listAdminMembers');
  await app.launch();

  for (const name of path) await press(name);

  expect(screen.getByRole('radio', { name: filterName })).toBeChecked();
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
