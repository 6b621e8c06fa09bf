import { act, screen } from '@testing-library/react-native';

import { requestTimeoutMs } from '@data/api/runWithTimeout';
import { probeIntervalMs } from '@data/Connectivity';
import { buildOwnRole } from '@dev/fakeServer/fixtures/planning';
import { buildPot, buildPotEntry, potManagerFixture } from '@dev/fakeServer/fixtures/pot';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { acceptEntries, navigateToPot, openPot } from '@dev/testing/openPot';
import { advanceTimers, enterText, press, TestApp } from '@dev/testing/TestApp';

function getSentEntries({ server }: TestApp) {
  return server.getRequests('createPotEntry').map(({ body }) => body);
}

function countEntryIds(app: TestApp) {
  return new Set(getSentEntries(app).map(entry => entry.id)).size;
}

describe('opening the pot from More', () => {
  it('opens the only pot without a picker', async () => {
    await openPot();

    expect(screen.getByText('− € 6.50')).toBeVisible();
    expect(screen.getByText('Your balance € 5.50')).toBeVisible();
    expect(screen.getByText('− € 12.00')).toBeVisible();
  });

  it('opens the only pot with one request', async () => {
    const { server } = await openPot();

    expect(server.requestedRouteNames.filter(name => name.includes('Pot'))).toEqual(['getPot']);
  });

  it('shows a deleted member without initials or a subtitle', async () => {
    const deletedMember = { ...potManagerFixture, name: null, hasLeft: true, isManager: false };

    await openPot(buildPot({ members: [deletedMember] }));

    expect(screen.getByText('Former member')).toBeVisible();
    expect(screen.queryByText(/^FM$|Left the team/, { includeHiddenElements: true })).toBeNull();
  });

  it('opens the pot selected from several', async () => {
    const otherPot = buildPot({ team: { id: createFixtureId(), name: 'MO14-1' } });
    const { server } = await openPot(otherPot, [buildPot(), otherPot]);

    await press(/MO14-1/);

    expect(server.getRequests('getPot')).toMatchObject([{ params: { id: otherPot.team.id } }]);
  });

  it.each([
    ['en', 'More', /− €\s6\.50\s*In the pot/],
    ['nl', 'Meer', /− €\s6,50\s*In de pot/],
  ])("labels a team's total in the picker in %s", async (language, tabName, expectedName) => {
    const otherTeam = { id: createFixtureId(), name: 'MO14-1' };
    const familyRoles = [buildOwnRole('player'), buildOwnRole('player', otherTeam)];
    const app = new TestApp({ member: { familyRoles } });
    app.services.locale.languageCodes = [language];
    app.server.respond('listPots', { items: [buildPot()] });
    await app.launch();
    await press(tabName);

    await press('Pot');

    expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
  });

  it("hides the manager's controls when `canManage` is false", async () => {
    await openPot();

    await press('More actions');

    expect(screen.queryByText('Set prices')).toBeNull();
    expect(screen.queryByText('Deposit')).toBeNull();
  });

  it('hides the drink controls when `canLogDrink` is false', async () => {
    await openPot(buildPot({ canLogDrink: false, ownBalanceCents: null }));

    expect(screen.getByText('Balances')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Log/ })).toBeNull();
  });
});

describe('logging drinks', () => {
  it('logs one unit for each tap, at the price on the button', async () => {
    const app = await openPot();

    await press(/^Log 1 beer/);
    await press(/^Log 1 beer/);

    const [firstEntry, secondEntry] = getSentEntries(app);
    expect(secondEntry).toEqual({
      id: expect.any(String),
      teamId: expect.any(String),
      kind: 'beer',
      units: 1,
      expectedPriceCents: 150,
    });
    expect(secondEntry?.id).not.toBe(firstEntry?.id);
  });

  it('voids the entry with Undo in the toast', async () => {
    const app = await openPot();
    await press(/^Log 1 lemonade/);

    await press('Undo');

    expect(app.server.getRequests('voidPotEntry')).toMatchObject([
      { params: { id: getSentEntries(app)[0]?.id } },
    ]);
  });

  it('logs three entries for three taps while the first request is pending', async () => {
    const app = await openPot();
    app.server.hang('createPotEntry');

    await press(/^Log 1 beer/);
    await press(/^Log 1 beer/);
    await press(/^Log 1 beer/);

    expect(countEntryIds(app)).toBe(3);
    expect(screen.queryByText('Not confirmed')).toBeNull();
  });

  it('shows the new price of a round after `drinkPriceChanged`', async () => {
    const app = await openPot();
    await press(/^Log a round/);
    await press('4', 'radio');
    app.server.fail('createPotEntry', 'drinkPriceChanged', { priceCents: 200 });
    app.server.respond('getPot', buildPot({ prices: { beerCents: 200, lemonadeCents: 100 } }));

    await press('Log 4 beers · € 6.00');

    expect(getSentEntries(app)).toMatchObject([{ units: 4, expectedPriceCents: 150 }]);
    expect(screen.getByRole('alert')).toHaveTextContent('Nothing logged: 1 beer now costs € 2.00.');
    expect(await screen.findByText('Log 4 beers · € 8.00')).toBeVisible();
  });

  it('shows an error for a drink while offline', async () => {
    const { services } = await openPot();
    act(() => services.network.setConnected(false));

    await press(/^Log 1 beer/);

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.queryByText('Not confirmed')).toBeNull();
  });

  it('limits a round to at least 1 unit', async () => {
    await openPot();
    await press(/^Log a round/);

    expect(screen.getByRole('button', { name: 'One fewer' })).toBeDisabled();
  });

  it('limits a round to at most 24 units', async () => {
    await openPot();
    await press(/^Log a round/);

    await press('24', 'radio');

    expect(screen.getByRole('button', { name: 'One more' })).toBeDisabled();
  });

  it('lets a manager log a round for another member', async () => {
    const app = await openPot(buildPot({ canManage: true }));

    await press(/^Log a round/);
    await press('Lemonade', 'radio');
    await press('One more');
    await press(/^Who pays/);
    await press('Sofía García', 'radio');
    await press('Log 2 lemonades · € 2.00');

    expect(getSentEntries(app)).toMatchObject([
      { kind: 'lemonade', units: 2, memberId: potManagerFixture.memberId },
    ]);
  });
});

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

describe('deposits', () => {
  async function enterDeposit(direction: string, amountText: string) {
    const app = await openPot(buildPot({ canManage: true }));
    await press(/Sofía García/);
    await press(direction, 'radio');
    await enterText('Amount in euros', amountText);
    return app;
  }

  it.each(['15,38', '15.38'])('sends "%s" as 1538 cents', async amountText => {
    const app = await enterDeposit('Deposit', amountText);

    await press('Save');

    expect(getSentEntries(app)).toMatchObject([
      { kind: 'deposit', amountCents: 1538, memberId: potManagerFixture.memberId },
    ]);
  });

  it.each([
    ['Deposit', '1.000,50', 'Enter an amount like 12.50.'],
    ['Refund', '5', 'This is required.'],
  ])('rejects a %s of "%s" without a note', async (direction, amountText, expectedError) => {
    const app = await enterDeposit(direction, amountText);

    await press('Save');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(getSentEntries(app)).toEqual([]);
  });

  it('sends a refund as a negative amount', async () => {
    const app = await enterDeposit('Refund', '5');
    await enterText('What is it for?', 'Flowers');

    await press('Save');

    expect(getSentEntries(app)).toMatchObject([{ amountCents: -500, note: 'Flowers' }]);
  });
});

describe('prices', () => {
  const prices = { beerCents: null, lemonadeCents: null };

  it('lists the managers while no price is set', async () => {
    await openPot(buildPot({ prices }));

    expect(screen.getByText('A team manager can set them: Sofía García.')).toBeVisible();
  });

  it('offers an admin an action while the team has no manager', async () => {
    const pot = buildPot({ prices, members: [] });

    await openPot(pot, [pot], { isAdmin: true });

    expect(screen.getByRole('button', { name: 'Appoint a manager' })).toBeVisible();
    expect(screen.queryByText(/Ask a club admin/)).toBeNull();
  });

  async function openPrices() {
    const { server } = await openPot(buildPot({ canManage: true }));
    await press('More actions');
    await press('Set prices');
    return server;
  }

  it('saves an empty price as null', async () => {
    const server = await openPrices();

    await enterText('Beer price in euros', '');
    await press('Save');

    expect(server.getRequests('setPotPrices')).toMatchObject([{ body: { beerCents: null } }]);
  });

  it('sends only the edited price, also after a poll changed the other', async () => {
    const server = await openPrices();
    const polledPrices = { beerCents: 200, lemonadeCents: 100 };
    server.respond('getPot', buildPot({ canManage: true, prices: polledPrices }));
    await advanceTimers(31_000);

    await enterText('Lemonade price in euros', '0,75');
    await press('Save');

    expect(server.getRequests('setPotPrices')[0]?.body).toEqual({ lemonadeCents: 75 });
  });
});

describe('entries', () => {
  it('voids an entry after a confirmation', async () => {
    const entry = buildPotEntry();
    const { server, services } = await openPot(buildPot({ latestEntries: [entry] }));

    await press(/^Undo: 1 beer/);

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Undo this entry?' }]);
    expect(server.getRequests('voidPotEntry')).toMatchObject([{ params: { id: entry.id } }]);
  });

  it('removes the void button at `voidableUntil`', async () => {
    const { services } = await openPot(buildPot({ latestEntries: [buildPotEntry()] }));

    services.clock.advanceMinutes(23 * 60);
    await advanceTimers(20_000);

    expect(screen.queryByRole('button', { name: /^Undo:/ })).toBeNull();
  });

  it('removes the void button after a `voidPeriodEnded` response', async () => {
    const { server } = await openPot(buildPot({ latestEntries: [buildPotEntry()] }));
    const expiredEntry = buildPotEntry({ canVoid: false, voidableUntil: null });
    server.respond('getPot', buildPot({ latestEntries: [expiredEntry] }));
    server.fail('voidPotEntry', 'voidPeriodEnded');

    await press(/^Undo:/);

    expect(screen.getByRole('alert')).toHaveTextContent(/within 24 hours/);
    expect(screen.queryByRole('button', { name: /^Undo:/ })).toBeNull();
  });

  it('strikes through a voided entry', async () => {
    const entry = buildPotEntry({ voided: true, canVoid: false, voidableUntil: null });

    await openPot(buildPot({ latestEntries: [entry] }));

    expect(screen.getByText('1 beer')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText(/Undone$/)).toBeVisible();
  });

  it('names the member who voided an entry', async () => {
    const entry = buildPotEntry({ voided: true, voidedByName: 'Sofía García' });

    await openPot(buildPot({ latestEntries: [entry] }));

    expect(screen.getByText(/Undone by Sofía García$/)).toBeVisible();
  });

  it('shows "by you" for an entry that the user logged and voided', async () => {
    const entry = buildPotEntry({
      loggedByName: 'Daan de Wit',
      isLoggedByCaller: true,
      voided: true,
      voidedByName: 'Daan de Wit',
      isVoidedByCaller: true,
    });

    await openPot(buildPot({ latestEntries: [entry] }));

    expect(screen.getByText(/by you · Undone by you$/)).toBeVisible();
  });

  it('loads the next page at the end of the history', async () => {
    const { server } = await openPot(buildPot({ hasMoreEntries: true }));
    server.respond('listPotEntries', ({ query }) =>
      query.cursor
        ? { items: [buildPotEntry({ units: 7 })] }
        : { items: [buildPotEntry()], nextCursor: 'older' },
    );

    await press('Full history');

    expect(await screen.findByText('7 beers')).toBeVisible();
  });
});
