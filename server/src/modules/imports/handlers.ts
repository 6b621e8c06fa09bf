import type { importRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { getPoule } from '../poules/pouleQueries';
import { assertCanEditStandings } from '../poules/standings';
import { matchFormat } from './matches/matchFormat';
import { planMatchImport } from './matches/planMatchImport';
import { memberFormat } from './members/memberFormat';
import { planMemberImport } from './members/planMemberImport';
import { planPouleImport } from './poules/planPouleImport';
import { pouleFormat } from './poules/pouleFormat';
import { runImport } from './runImport';

export const importHandlers: RouteHandlers<typeof importRoutes> = {
  importMembers: (context, { file, query: { dryRun, endMissingRoles } }) =>
    runImport(context, {
      file,
      dryRun,
      format: memberFormat,
      createPlan: (transaction, table, language) =>
        planMemberImport(transaction, table, { language, endMissingRoles }),
    }),

  importMatches: (context, { file, query: { dryRun } }) =>
    runImport(context, { file, dryRun, format: matchFormat, createPlan: planMatchImport }),

  async importPoule(context, { params, file, query: { dryRun } }) {
    assertCanEditStandings(context.caller, await getPoule(context, params.id));
    return runImport(context, {
      file,
      dryRun,
      format: pouleFormat,
      createPlan: (transaction, table) => planPouleImport(transaction, table, params.id),
    });
  },
};
