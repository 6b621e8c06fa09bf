import { expect, it } from 'vitest';

import { createPotTeam } from '@dev/testing/factories/pot';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

it.each([{ lemonadeCents: 75 }, { beerCents: null }, {}])(
  'PUT /teams/:id/pot/prices keeps the prices that %j omits',
  async body => {
    const prices = { beerCents: 200, lemonadeCents: 100 };
    const { team, manager: as } = await createPotTeam(server, prices);

    const response = await server.request('setPotPrices', { as, params: { id: team.id }, body });

    expect(response.body).toEqual({ teamId: team.id, ...prices, ...body });
  },
);
