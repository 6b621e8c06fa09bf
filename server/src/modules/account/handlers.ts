import type { accountRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { getCurrentMember } from '../directory/currentMember';
import { runWithAdminGuard } from '../members/adminGuard';
import { anonymizeMember } from '../members/deleteMember';
import { updateMember } from '../members/saveMember';
import { accountDeletionPage } from './accountDeletionPage';
import { confirmEmailChange, requestEmailChange } from './emailChange';

export const accountHandlers: RouteHandlers<typeof accountRoutes> = {
  getMe: context => getCurrentMember(context, context.caller.memberId),

  async updateMe(context, { body }) {
    const { memberId } = context.caller;
    await runInTransaction(context, transaction => updateMember(transaction, memberId, body));
    return getCurrentMember(context, memberId);
  },

  requestEmailChange: (context, { body }, services) =>
    requestEmailChange(context, body.email, services),
  confirmEmailChange: (context, { body }) => confirmEmailChange(context, body),
  deleteMe: context =>
    runWithAdminGuard(context, transaction =>
      anonymizeMember(transaction, context.caller.memberId),
    ),
  getAccountDeletionPage: () => Promise.resolve(accountDeletionPage),
};
