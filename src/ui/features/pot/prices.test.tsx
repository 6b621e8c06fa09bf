import { screen } from '@testing-library/react-native';

import { buildPot } from '@dev/fakeServer/fixtures/pot';
import { openPot } from '@dev/testing/openPot';
import { advanceTimers, enterText, press } from '@dev/testing/TestApp';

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
