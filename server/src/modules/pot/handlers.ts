import { isTeamManager, type potRoutes } from '@stickside/contract';

import { parseCursor } from '../../db/paging';
import { assertAllowed } from '../../errors';
import type { RouteHandlers } from '../../http/legacyContext';
import { getAudienceTeam } from '../directory/teamQueries';
import { createPotEntry } from './createPotEntry';
import { getPot } from './getPot';
import { listPots } from './listPots';
import { loadPotEntryPage } from './potEntries';
import { savePotPrices } from './potPrices';
import { voidPotEntry } from './voidPotEntry';

const historyPageSize = 30;

export const potHandlers: RouteHandlers<typeof potRoutes> = {
  listPots,
  getPot,
  createPotEntry,
  voidPotEntry,

  async listPotEntries(context) {
    const team = await getAudienceTeam(context, context.params.id);
    return loadPotEntryPage(context, team.id, historyPageSize, parseCursor(context.query.cursor));
  },

  async setPotPrices(context) {
    const { caller, params, body } = context;
    const team = await getAudienceTeam(context, params.id);
    assertAllowed(isTeamManager(caller, team.id), `set the prices of team ${team.id}`);
    await savePotPrices(context, team.id, body);
    return { ...body, teamId: team.id };
  },
};
