import { invitationRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { hasStoreLink } from './invitationMail';
import { inviteMembers } from './inviteMembers';
import { listAdminMembers } from './listAdminMembers';

export const invitationHandlers: RouteHandlers<typeof invitationRoutes> = {
  listAdminMembers: async (context, { query }, { config }) => ({
    ...(await listAdminMembers(context, query)),
    hasStoreLink: hasStoreLink(config.invitations),
  }),
  inviteMembers: (context, { body }) =>
    runInTransaction(context, transaction => inviteMembers(transaction, body.memberIds)),
  inviteAllMembers: context =>
    runInTransaction(context, transaction => inviteMembers(transaction, 'all')),
};
