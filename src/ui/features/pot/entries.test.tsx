import { screen } from '@testing-library/react-native';

import { buildPot, buildPotEntry } from '@dev/fakeServer/fixtures/pot';
import { openPot } from '@dev/testing/openPot';
import { advanceTimers, press } from '@dev/testing/TestApp';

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
