import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createPageSchema, idSchema } from '../core/fields';
import { appStatusSchema } from '../models/member';
import { memberListItemSchema, memberRoutes } from './members';

export const memberFilterSchema = z.enum(['all', 'notOnApp', 'noEmail']);
export type MemberFilter = z.infer<typeof memberFilterSchema>;

const adminMemberSchema = memberListItemSchema.extend({
  childNames: z.array(z.string()),
  /** Omitted for a deactivated member. */
  appStatus: appStatusSchema.optional(),
});
export type AdminMember = z.infer<typeof adminMemberSchema>;

/** Counts the club's active members, regardless of `search`. */
const memberCountsSchema = z.object({
  all: z.int(),
  notOnApp: z.int(),
  noEmail: z.int(),
  invitable: z.int(),
});
export type MemberCounts = z.infer<typeof memberCountsSchema>;

/** Counts members, because a count of mails would reveal that a hidden address equals another. */
const invitationResultSchema = z.object({ invitedCount: z.int() });
export type InvitationResult = z.infer<typeof invitationResultSchema>;

export const invitationRoutes = {
  listAdminMembers: defineRoute({
    method: 'GET',
    path: '/admin/members',
    summary: 'List the members by name, deactivated ones too, with who is on the app',
    access: 'admin',
    query: memberRoutes.listMembers.query
      .pick({ search: true, cursor: true })
      .extend({ filter: memberFilterSchema.optional() }),
    response: createPageSchema(adminMemberSchema).extend({
      counts: memberCountsSchema,
      /** Whether an invitation has a link to a store. */
      hasStoreLink: z.boolean(),
    }),
  }),
  inviteMembers: defineRoute({
    method: 'POST',
    path: '/invitations',
    summary: 'Queue an invitation for those of memberIds who have appStatus.canInvite',
    access: 'admin',
    body: z.object({ memberIds: z.array(idSchema).min(1).max(4_000) }),
    response: invitationResultSchema,
  }),
  inviteAllMembers: defineRoute({
    method: 'POST',
    path: '/invitations/all',
    summary: 'Queue an invitation for every member who has appStatus.canInvite',
    access: 'admin',
    response: invitationResultSchema,
  }),
};

export type AdminMemberOptions = z.output<typeof invitationRoutes.listAdminMembers.query>;
