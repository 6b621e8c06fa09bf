import type { pouleRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/legacyContext';
import { getTeamDetail } from '../teams/teamDetail';
import { assertCanEditStandings, canEditStandings } from './permissions';
import { getPoule, listPoules } from './pouleQueries';
import { createPoule, replacePouleStandings, updatePoule } from './savePoule';
import { listStandingRows } from './standingQueries';

export const pouleHandlers: RouteHandlers<typeof pouleRoutes> = {
  listPoules: async context => ({ items: await listPoules(context) }),

  createPoule,

  updatePoule: context => runInTransaction(context, updatePoule),

  async deletePoule(context) {
    const poule = await getPoule(context, context.params.id);
    await context.db.deleteFrom('poules').where('id', '=', poule.id).execute();
  },

  async getTeamStandings(context) {
    const { db, caller, params } = context;
    const team = await getTeamDetail(context, params.id);
    if (!team.pouleId) return { team, poule: null, items: [], canEdit: false };
    const [poule, items] = await Promise.all([
      getPoule(context, team.pouleId),
      listStandingRows(db, { clubId: caller.club.id, pouleId: team.pouleId }),
    ]);
    return { team, poule, items, canEdit: canEditStandings(caller, poule) };
  },

  async getPouleStandings(context) {
    const { db, caller, params } = context;
    const poule = await getPoule(context, params.id);
    assertCanEditStandings(caller, poule);
    const items = await listStandingRows(db, { clubId: caller.club.id, pouleId: poule.id });
    return { poule, teams: poule.teams, items };
  },

  replacePouleStandings: context => runInTransaction(context, replacePouleStandings),
};
