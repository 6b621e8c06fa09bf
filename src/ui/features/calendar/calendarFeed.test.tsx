import { screen } from '@testing-library/react-native';

import { probeIntervalMs } from '@data/Connectivity';
import { advanceTimers, press, TestApp } from '@dev/testing/TestApp';

const url = '/calendar.ics?token=abc';
const absoluteUrl = `https://stickside.test${url}`;

async function openCalendarFeed(feedUrl: string | null) {
  const app = new TestApp();
  app.server.respond('getCalendarFeed', { url: feedUrl });
  await app.launch();
  await press('More');
  await press(/^Calendar address/);
  return app;
}

it('creates no address when the screen opens', async () => {
  const { server } = await openCalendarFeed(null);

  expect(screen.getByRole('button', { name: 'Create address' })).toBeVisible();
  expect(server.getRequests('createCalendarFeed')).toEqual([]);
});

it('shows the created address before the refetch', async () => {
  const { server } = await openCalendarFeed(null);
  server.respond('createCalendarFeed', { url });
  server.hang('getCalendarFeed');

  await press('Create address');

  expect(screen.getByText(absoluteUrl)).toBeVisible();
});

it('shows the created address after a lost response', async () => {
  const { server } = await openCalendarFeed(null);
  server.fail('createCalendarFeed', 'unavailable');
  server.respond('getCalendarFeed', { url });

  await press('Create address');
  await advanceTimers(probeIntervalMs);

  expect(await screen.findByText(absoluteUrl)).toBeVisible();
});

it('copies the absolute address', async () => {
  const { services } = await openCalendarFeed(url);

  await press('Copy address');

  expect(services.clipboard.text).toBe(absoluteUrl);
});

it('shares the absolute address', async () => {
  const { services } = await openCalendarFeed(url);

  await press('Share address');

  expect(services.shareSheet.sharedTexts).toEqual([absoluteUrl]);
});

it('offers a new address after a revocation', async () => {
  const { server } = await openCalendarFeed(url);
  server.respond('revokeCalendarFeed', undefined);
  server.hang('getCalendarFeed');

  await press('Revoke address');

  expect(screen.getByRole('button', { name: 'Create address' })).toBeVisible();
});

it('sends no revocation when the dialog is cancelled', async () => {
  const { server, services } = await openCalendarFeed(url);
  services.dialogs.isConfirmed = false;

  await press('Revoke address');

  expect(server.getRequests('revokeCalendarFeed')).toEqual([]);
});

it('hides an address that was revoked elsewhere on the next visit', async () => {
  const { server } = await openCalendarFeed(url);
  await press('Back');
  server.respond('getCalendarFeed', { url: null });

  await press(/^Calendar address/);

  expect(screen.getByRole('button', { name: 'Create address' })).toBeVisible();
});
