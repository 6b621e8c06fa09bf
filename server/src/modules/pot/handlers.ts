import type { potRoutes } from '@stickside/contract';

import { parseCursor } from '../../db/paging';
import type { RouteHandlers } from '../../http/routeHandlers';
import { createPotEntry } from './createPotEntry';
import { getPot } from './getPot';
import { listPots } from './listPots';
import { listPotBalances } from './openBalances';
import { listPotEntries } from './potEntries';
import { setPotPrices } from './potPrices';
import { createPotRound, voidPotRound } from './potRounds';
import { voidPotEntry } from './voidPotEntry';

export const potHandlers: RouteHandlers<typeof potRoutes> = {
  listPots: async context => ({ items: await listPots(context) }),
  listPotBalances: async (context, { params }) => ({
    items: await listPotBalances(context, params.id),
  }),
  getPot: (context, { params }) => getPot(context, params.id),
  listPotEntries: (context, { params, query }) =>
    listPotEntries(context, params.id, parseCursor(query.cursor)),
  setPotPrices: (context, { params, body }) => setPotPrices(context, params.id, body),
  createPotEntry: (context, { body }) => createPotEntry(context, body),
  voidPotEntry: (context, { params }) => voidPotEntry(context, params.id),
  createPotRound: async (context, { body }) => ({ items: await createPotRound(context, body) }),
  voidPotRound: async (context, { body }) => ({ items: await voidPotRound(context, body) }),
};
