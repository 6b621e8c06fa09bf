import { screen } from '@testing-library/react-native';

import { clubSettingsFixture } from '@dev/fakeServer/fixtures/admin';
import { openAdmin } from '@dev/testing/openScreens';
import { enterText, press, setSwitch } from '@dev/testing/TestApp';

async function openSettings(overrides = {}) {
  const { server } = await openAdmin();
  server.respond('getClubSettings', { ...clubSettingsFixture, ...overrides });
  server.respond('updateClub', clubSettingsFixture);
  await press('Club settings');
  return server;
}

it('saves a time zone that was found by search', async () => {
  const server = await openSettings();

  await press(/^Time zone/);
  await enterText('Search', 'new york');
  await press('America/New York', 'radio');
  await press('Save');

  expect(server.getRequests('updateClub')).toMatchObject([
    { body: { timeZone: 'America/New_York' } },
  ]);
});

it('shows the menu item of an enabled module before Home is refetched', async () => {
  const server = await openSettings();
  server.hang('getHome');
  server.respond('updateClub', ({ body }) => ({
    ...clubSettingsFixture,
    modules: { ...clubSettingsFixture.modules, ...body.modules },
  }));

  await setSwitch('Messages', true);
  await press('Save');

  expect(screen.getByText('Reported messages')).toBeVisible();
});

it('sends only the switched module', async () => {
  const server = await openSettings();

  await setSwitch('Messages', true);
  await press('Save');

  expect(server.getRequests('updateClub')[0]?.body).toEqual({ modules: { chat: true } });
});

it('shows the invalid field of a disabled module', async () => {
  await openSettings();
  await setSwitch('Food ordering', true);
  await enterText('YouTube video (optional)', 'https://example.org/video');
  await setSwitch('Food ordering', false);

  await press('Save');

  expect(screen.getByText('Paste a link to a YouTube video.')).toBeVisible();
});

it('rejects an http ordering page', async () => {
  const server = await openSettings();
  await setSwitch('Food ordering', true);
  await enterText(/^Ordering page/, 'http://example.org/order');

  await press('Save');

  expect(screen.getByText(/only open a link that starts with https/)).toBeVisible();
  expect(server.getRequests('updateClub')).toEqual([]);
});

it('saves another field while the stored ordering page uses http', async () => {
  const server = await openSettings({ foodOrderingUrl: 'http://example.org/order' });
  await enterText('Address', 'Zeeweg 1');

  await press('Save');

  expect(server.getRequests('updateClub')[0]?.body).toEqual({ address: 'Zeeweg 1' });
});

it('keeps the field values when saving fails', async () => {
  const server = await openSettings();
  server.fail('updateClub', 'internal');
  await enterText('Address', 'Zeeweg 1');

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Zeeweg 1');
});
