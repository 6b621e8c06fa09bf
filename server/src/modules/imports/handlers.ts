import type { importRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';
import { memberFormat } from './members/memberFormat';
import { planMemberImport } from './members/planMemberImport';
import { runImport } from './runImport';

export const importHandlers: RouteHandlers<typeof importRoutes> = {
  importMembers: context => runImport(context, memberFormat, planMemberImport),
};
