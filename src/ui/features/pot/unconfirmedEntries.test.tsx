import { act, screen } from '@testing-library/react-native';

import { requestTimeoutMs } from '@data/api/runWithTimeout';
import { probeIntervalMs } from '@data/Connectivity';
import { buildPot, buildPotEntry } from '@dev/fakeServer/fixtures/pot';
import {
  acceptEntries,
  countEntryIds,
  getSentEntries,
  navigateToPot,
  openPot,
} from '@dev/testing/openPot';
import { advanceTimers, enterText, press, type TestApp } from '@dev/testing/TestApp';

describe('after a timeout', () => {
  async function pressWithTimeout(app: TestApp, name: string | RegExp) {
    app.server.hang('createPotEntry');
    await press(name);
    await advanceTimers(requestTimeoutMs + probeIntervalMs);
    acceptEntries(app);
  }

  async function openWithTimedOutBeer() {
    const app = await openPot();
    await pressWithTimeout(app, /^Log 1 beer/);
    return app;
  }

  async function openWithTimedOutDeposit() {
    const app = await openPot(buildPot({ canManage: true }));
    await press(/Sofía García/);
    await enterText('Amount in euros', '10');
    await pressWithTimeout(app, 'Save');
    return app;
  }

  it('logs the next equal drink as a new entry', async () => {
    const app = await openWithTimedOutBeer();

    await press(/^Log 1 beer/);

    expect(countEntryIds(app)).toBe(2);
    expect(screen.getByText('Not confirmed')).toBeVisible();
  });

  it('repeats the id with Retry, also after a restart', async () => {
    const app = await openWithTimedOutBeer();
    await app.restart();
    await navigateToPot();

    await press('Retry');

    const [firstEntry, secondEntry] = getSentEntries(app);
    expect(secondEntry).toEqual(firstEntry);
    expect(screen.queryByText('Not confirmed')).toBeNull();
  });

  it('keeps the entry unconfirmed after Retry while offline', async () => {
    const { services } = await openWithTimedOutBeer();
    act(() => services.network.setConnected(false));

    await press('Retry');

    expect(screen.getByText('Not confirmed')).toBeVisible();
  });

  it('confirms the entry when `latestEntries` has its id', async () => {
    const app = await openWithTimedOutBeer();
    app.server.respond(
      'getPot',
      buildPot({ latestEntries: getSentEntries(app).map(buildPotEntry) }),
    );

    await advanceTimers(31_000);

    expect(screen.queryByText('Not confirmed')).toBeNull();
    expect(screen.getByText('1 beer')).toBeVisible();
  });

  it('voids a discarded entry', async () => {
    const app = await openWithTimedOutBeer();

    await press("Don't count");

    expect(app.server.getRequests('voidPotEntry')).toMatchObject([
      { params: { id: getSentEntries(app)[0]?.id } },
    ]);
  });

  it.each([
    ['notFound', /^1 beer not counted/],
    ['voidPeriodEnded', /^1 beer logged more than 24 hours ago/],
  ] as const)('shows the outcome of a discard that gets `%s`', async (code, expectedText) => {
    const { server } = await openWithTimedOutBeer();
    server.fail('voidPotEntry', code);

    await press("Don't count");

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(screen.queryByText('Not confirmed')).toBeNull();
  });

  it('repeats the id from the open sheet', async () => {
    const app = await openWithTimedOutDeposit();

    await press('Save');

    const [firstEntry, secondEntry] = getSentEntries(app);
    expect(secondEntry).toEqual(firstEntry);
  });

  it('replaces the entry when its amount is corrected in the open sheet', async () => {
    const app = await openWithTimedOutDeposit();

    await enterText('Amount in euros', '12');
    await press('Save');

    expect(countEntryIds(app)).toBe(2);
    expect(app.server.getRequests('voidPotEntry')).toMatchObject([
      { params: { id: getSentEntries(app)[0]?.id } },
    ]);
  });

  it('logs an equal deposit from a new sheet as a new entry', async () => {
    const app = await openWithTimedOutDeposit();
    await press('Close');

    await press(/Sofía García/);
    await enterText('Amount in euros', '10');
    await press('Save');

    expect(countEntryIds(app)).toBe(2);
  });
});
