import type { memberRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/legacyContext';
import { runWithAdminGuard } from './adminGuard';
import { anonymizeMember, deleteMember } from './deleteMember';
import { listMembers } from './listMembers';
import { getMemberProfile } from './memberProfile';
import { deactivateMember, reactivateMember } from './memberStatus';
import { createParentLink, deleteParentLink } from './parentLinks';
import { createMember, updateMember } from './saveMember';

export const memberHandlers: RouteHandlers<typeof memberRoutes> = {
  listMembers,
  getMember: context => getMemberProfile(context, context.params.id),
  createMember,

  async updateMember({ params, body, ...context }) {
    await runWithAdminGuard(context, transaction => updateMember(transaction, params.id, body));
    return getMemberProfile(context, params.id);
  },

  async deactivateMember({ params, ...context }) {
    await runWithAdminGuard(context, transaction => deactivateMember(transaction, params.id));
    return getMemberProfile(context, params.id);
  },

  async reactivateMember({ params, ...context }) {
    await reactivateMember(context, params.id);
    return getMemberProfile(context, params.id);
  },

  anonymizeMember: context =>
    runWithAdminGuard(context, transaction => anonymizeMember(transaction, context.params.id)),
  deleteMember: context =>
    runWithAdminGuard(context, transaction => deleteMember(transaction, context.params.id)),
  createParentLink: context => runInTransaction(context, createParentLink),
  deleteParentLink: context => runInTransaction(context, deleteParentLink),
};
