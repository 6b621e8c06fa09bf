import { screen } from '@testing-library/react-native';

import { queryCacheKey } from '@data/query/createCacheStorage';
import { buildAttendanceEntry, buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { childFixture } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, press, pullToRefresh, TestApp } from '@dev/testing/TestApp';

/** TanStack Query logs an unreadable cache. */
const consoleSpies: jest.SpyInstance[] = [];

async function launchWithMatch() {
  const childEntry = buildAttendanceEntry({ memberId: childFixture.id, name: childFixture.name });
  const app = new TestApp({
    agenda: [buildMatchItem({ attendance: [buildAttendanceEntry(), childEntry] })],
  });
  await app.launch();
  return app;
}

async function launchWithOfflineAnswer() {
  const app = await launchWithMatch();
  await app.setConnected(false);
  await press('Sanne Visser: Not answered');
  return app;
}

afterEach(() => consoleSpies.splice(0).forEach(spy => spy.mockRestore()));

describe('a cold start', () => {
  it('shows the cached agenda under the Offline bar when the server is down', async () => {
    const app = await launchWithMatch();
    app.server.fail('getHome', 'unavailable');

    await app.restart();

    expect(screen.getByText('Offline')).toBeVisible();
    expect(screen.getByText('Zwaluwen D3')).toBeVisible();
  });

  it('keeps the cache after a failed refetch', async () => {
    const app = await launchWithMatch();
    app.server.fail('getHome', 'internal');
    await pullToRefresh();
    await advanceTimers(5_000);

    await app.restart();

    expect(screen.getByText('Zwaluwen D3')).toBeVisible();
  });

  it.each([
    ['is not JSON', () => '{"clientState":'],
    ['has an outdated shape', (text: string) => text.replaceAll('"attendance"', '"answers"')],
  ])('keeps the outbox when the stored cache %s', async (_condition, corruptText) => {
    const app = await launchWithOfflineAnswer();
    await advanceTimers(2_000);
    screen.unmount();
    const { items } = app.services.keyValueStorage;
    items[queryCacheKey] = corruptText(String(items[queryCacheKey]));
    consoleSpies.push(jest.spyOn(console, 'error').mockImplementation());
    consoleSpies.push(jest.spyOn(console, 'warn').mockImplementation());

    await app.launch();

    expect(screen.getByText('This screen needs a connection')).toBeVisible();
    expect(screen.getByText('Offline · 1 answer will be sent later')).toBeVisible();
  });
});

describe('an answer without a connection', () => {
  it('is labelled as pending', async () => {
    await launchWithOfflineAnswer();

    expect(screen.getByText('Waiting to send')).toBeVisible();
  });

  it('persists across a restart', async () => {
    const app = await launchWithOfflineAnswer();

    await app.restart();

    expect(screen.getByRole('button', { name: 'Sanne Visser: Present' })).toBeVisible();
  });

  it('is replayed in order, with its queueDurationMs', async () => {
    const app = await launchWithOfflineAnswer();
    app.services.clock.advanceMinutes(59);
    await press('Fleur Visser: Not answered');
    app.services.clock.advanceMinutes(1);

    await app.setConnected(true);

    expect(app.server.getRequests('setAttendance').map(({ body }) => body.queueDurationMs)).toEqual(
      [3_600_000, 60_000],
    );
  });

  it('shows a conflict message when isSuperseded is true', async () => {
    const app = await launchWithOfflineAnswer();
    app.server.respond('setAttendance', ({ body: { itemType, itemId, memberId } }) => ({
      id: itemId,
      itemType,
      itemId,
      memberId,
      state: 'absent',
      updatedAt: '2027-03-11T12:00:00Z',
      isSuperseded: true,
    }));

    await app.setConnected(true);

    expect(screen.getByRole('alert')).toHaveTextContent(/newer answer for Sanne/);
    expect(screen.getByRole('button', { name: 'Sanne Visser: Absent' })).toBeVisible();
  });

  it('is not overwritten on screen by a refetch', async () => {
    const app = await launchWithMatch();
    app.server.fail('setAttendance', 'rateLimited');
    await press('Sanne Visser: Not answered');

    await pullToRefresh();

    expect(screen.getByRole('button', { name: 'Sanne Visser: Present' })).toBeVisible();
  });
});
