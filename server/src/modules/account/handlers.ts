import type { accountRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { getCurrentMember } from '../directory/currentMember';
import { runWithAdminGuard } from '../members/adminGuard';
import { anonymizeMember } from '../members/deleteMember';
import { updateMember } from '../members/saveMember';
import { accountDeletionPage } from './accountDeletionPage';
import { buildPolicyRedirectUrl } from './buildPolicyRedirectUrl';
import { confirmEmailChange, requestEmailChange } from './emailChange';
import { listOwnSessions, revokeOwnSession } from './ownSessions';
import { buildPrivacyPage } from './privacyPage';

export const accountHandlers: RouteHandlers<typeof accountRoutes> = {
  getMe: context => getCurrentMember(context, context.caller.memberId),

  async updateMe(context, { body }) {
    const { memberId } = context.caller;
    await runInTransaction(context, transaction => updateMember(transaction, memberId, body));
    return getCurrentMember(context, memberId);
  },

  requestEmailChange: (context, { body, getNetwork }, services) =>
    requestEmailChange(context, { ...body, network: getNetwork() }, services),
  confirmEmailChange: (context, { body, getNetwork }) =>
    confirmEmailChange(context, { ...body, network: getNetwork() }),
  listSessions: async context => ({ items: await listOwnSessions(context) }),
  revokeSession: (context, { params }) =>
    runInTransaction(context, transaction => revokeOwnSession(transaction, params.id)),
  deleteMe: context =>
    runWithAdminGuard(context, transaction =>
      anonymizeMember(transaction, context.caller.memberId),
    ),
  getAccountDeletionPage: () => Promise.resolve(accountDeletionPage),

  getPrivacyPage(_context, { query, reply }, { config }) {
    if (!config.privacyPolicyUrl || query.redirected) {
      return Promise.resolve(buildPrivacyPage(config.publisher));
    }
    reply.status(302).header('location', buildPolicyRedirectUrl(config.privacyPolicyUrl));
    return Promise.resolve('');
  },
};
