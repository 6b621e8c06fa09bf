import { memberRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { listMemberSeasonTotals } from '../seasonAttendance/seasonAttendance';
import { runWithAdminGuard } from './adminGuard';
import { anonymizeMember, deleteMember } from './deleteMember';
import { listMembers } from './listMembers';
import { getMemberProfile } from './memberProfile';
import { deactivateMember, reactivateMember, signOutMember } from './memberStatus';
import { createParentLink, deleteParentLink } from './parentLinks';
import { assertNoDuplicateMember, createMember, updateMember } from './saveMember';

export const memberHandlers: RouteHandlers<typeof memberRoutes> = {
  listMembers: (context, { query }) => listMembers(context, query),
  async getMember(context, { params }) {
    const profile = await getMemberProfile(context, params.id);
    const seasonTotals = await listMemberSeasonTotals(context, profile);
    return seasonTotals.length > 0 ? { ...profile, seasonTotals } : profile;
  },
  async createMember(context, { query, body }) {
    if (query.rejectDuplicate) await assertNoDuplicateMember(context, body);
    return runInTransaction(context, transaction => createMember(transaction, body));
  },
  async updateMember(context, { params, body }) {
    await runWithAdminGuard(context, transaction => updateMember(transaction, params.id, body));
    return getMemberProfile(context, params.id);
  },
  async deactivateMember(context, { params }) {
    await runWithAdminGuard(context, transaction => deactivateMember(transaction, params.id));
    return getMemberProfile(context, params.id);
  },
  async reactivateMember(context, { params }) {
    await runInTransaction(context, transaction => reactivateMember(transaction, params.id));
    return getMemberProfile(context, params.id);
  },
  signOutMember: (context, { params }) =>
    runInTransaction(context, transaction => signOutMember(transaction, params.id)),
  anonymizeMember: (context, { params }) =>
    runWithAdminGuard(context, transaction => anonymizeMember(transaction, params.id)),
  deleteMember: (context, { params }) =>
    runWithAdminGuard(context, transaction => deleteMember(transaction, params.id)),
  createParentLink: (context, { body }) =>
    runInTransaction(context, transaction => createParentLink(transaction, body)),
  deleteParentLink: (context, { params }) =>
    runWithAdminGuard(context, transaction => deleteParentLink(transaction, params)),
};
