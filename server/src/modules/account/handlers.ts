import type { accountRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';
import { getCurrentMember } from './currentMember';

export const accountHandlers: RouteHandlers<typeof accountRoutes> = {
  getMe: context => getCurrentMember(context, context.caller.memberId),
};
