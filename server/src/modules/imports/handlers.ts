import type { importRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/legacyContext';
import { assertCanEditStandings } from '../poules/standings';
import { getPoule } from '../poules/pouleQueries';
import { matchFormat } from './matches/matchFormat';
import { planMatchImport } from './matches/planMatchImport';
import { memberFormat } from './members/memberFormat';
import { planMemberImport } from './members/planMemberImport';
import { planPouleImport } from './poules/planPouleImport';
import { pouleFormat } from './poules/pouleFormat';
import { runImport } from './runImport';

export const importHandlers: RouteHandlers<typeof importRoutes> = {
  importMembers: context => runImport(context, memberFormat, planMemberImport),

  importMatches: context => runImport(context, matchFormat, planMatchImport),

  async importPoule(context) {
    assertCanEditStandings(context.caller, await getPoule(context, context.params.id));
    return runImport(context, pouleFormat, planPouleImport);
  },
};
