import { act, screen } from '@testing-library/react-native';

import { buildPot, potManagerFixture } from '@dev/fakeServer/fixtures/pot';
import { countEntryIds, getSentEntries, openPot } from '@dev/testing/openPot';
import { press } from '@dev/testing/TestApp';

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
