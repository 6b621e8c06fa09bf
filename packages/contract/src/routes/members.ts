import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createPageSchema,
  createTextSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  searchTextSchema,
} from '../core/fields';
import { appStatusSchema, memberSummarySchema } from '../models/member';
import { teamReferenceSchema, teamRoleSchema } from '../models/team';
import { teamSeasonTotalsSchema } from './seasonAttendance';

export const memberBodySchema = z.object({
  name: nameSchema,
  email: allowBlank(emailSchema).optional(),
  phone: allowBlank(phoneSchema).optional(),
  isAdmin: z.boolean().optional(),
  isRefereeCoordinator: z.boolean().optional(),
  memberNumber: allowBlank(createTextSchema(50)).optional(),
  photoFileId: idSchema.nullable().optional(),
});

const memberTeamSchema = teamReferenceSchema.extend({ roles: z.array(teamRoleSchema) });

export const memberListItemSchema = memberSummarySchema.extend({
  teams: z.array(memberTeamSchema),
  // Only for admins
  isAdmin: z.boolean().optional(),
  isRefereeCoordinator: z.boolean().optional(),
  status: z.enum(['active', 'deactivated']).optional(),
  memberNumber: z.string().nullable().optional(),
});
export type MemberListItem = z.infer<typeof memberListItemSchema>;

const memberProfileSchema = memberListItemSchema.extend({
  clubId: idSchema,
  teams: z.array(memberTeamSchema.extend({ shirtNumber: z.int().optional() })),
  contactHidden: z.boolean(),
  /** Like `phone`, omitted for everyone but the member while `contactHidden` is set. */
  email: z.string().nullable().optional(),
  phone: z.string().nullable().optional(),
  /** Whether the caller may replace the contact details and the photo. */
  canEditContact: z.boolean(),
  /** Whether the caller may change `contactHidden`. */
  canHideContact: z.boolean(),
  /** Whether the caller may change the other fields, the status and the parent links. */
  canEdit: z.boolean(),
  /** For the member, their parents, admins, and the audience of a team in which the member plays. */
  parents: z.array(memberSummarySchema).optional(),
  /** Only for admins. */
  children: z.array(memberSummarySchema).optional(),
  /** Only for admins, and omitted for a deactivated member. */
  appStatus: appStatusSchema.optional(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

const parentLinkSchema = z.object({ parentId: idSchema, childId: idSchema });
export type ParentLink = z.infer<typeof parentLinkSchema>;

export const memberErrors = {
  hiddenContactNotReplaced: 403,
  duplicateMember: 409,
  lastAdmin: 409,
  memberDeactivated: 409,
  memberHasHistory: 409,
  circularParentLink: 422,
  ownEmailNeedsCode: 422,
};

export const memberRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/members',
    summary: 'List the active members by name; admins can include the deactivated ones',
    access: 'member',
    query: z.object({
      /** Part of a name. Case, accents, spaces and hyphens are ignored. */
      search: searchTextSchema.optional(),
      includeDeactivated: z.stringbool().optional(),
      /** The previous page's `nextCursor`, which contains a name. */
      cursor: createTextSchema(500).optional(),
    }),
    response: createPageSchema(memberListItemSchema),
  }),
  getMember: defineRoute({
    method: 'GET',
    path: '/members/:id',
    summary: "Read a member's profile",
    access: 'member',
    params: idParamsSchema,
    response: memberProfileSchema.extend({
      /** For each team in which the member plays. Only for them, their parents and its staff. */
      seasonTotals: z.array(teamSeasonTotalsSchema).optional(),
    }),
  }),
  createMember: defineRoute({
    method: 'POST',
    path: '/members',
    summary: 'Create a member',
    access: 'admin',
    query: z.object({
      /** Returns `duplicateMember` when the club has a member with this `name`, and this or a hidden `email`. */
      rejectDuplicate: z.stringbool().optional(),
    }),
    body: memberBodySchema.extend({
      id: idSchema.optional(),
      /** Links the new member as a parent of this member. */
      childId: idSchema.optional(),
      /** Links the new member as a child of this member. */
      parentId: idSchema.optional(),
    }),
    response: memberProfileSchema,
  }),
  updateMember: defineRoute({
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Edit a member, as admin or parent. A blank email or phone keeps a hidden value.',
    access: 'member',
    params: idParamsSchema,
    body: memberBodySchema
      .extend({
        /** From a parent, `false` needs a new value or `null` for each hidden `email` and `phone`. */
        contactHidden: z.boolean(),
      })
      .partial(),
    response: memberProfileSchema,
  }),
  deactivateMember: defineRoute({
    method: 'POST',
    path: '/members/:id/deactivate',
    summary: "End a member's sessions, devices, roles, parent links and upcoming duties",
    access: 'admin',
    params: idParamsSchema,
    response: memberProfileSchema,
  }),
  reactivateMember: defineRoute({
    method: 'POST',
    path: '/members/:id/reactivate',
    summary: 'Let a deactivated member sign in again',
    access: 'admin',
    params: idParamsSchema,
    response: memberProfileSchema,
  }),
  signOutMember: defineRoute({
    method: 'POST',
    path: '/members/:id/sign-out',
    summary: "End all sessions of a member, and their devices' notifications",
    access: 'admin',
    params: idParamsSchema,
  }),
  anonymizeMember: defineRoute({
    method: 'POST',
    path: '/members/:id/anonymize',
    summary: "Delete an account at its member's request, as DELETE /me does",
    access: 'admin',
    params: idParamsSchema,
  }),
  deleteMember: defineRoute({
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Delete a member, unless they have pot entries or hour entries',
    access: 'admin',
    params: idParamsSchema,
  }),
  createParentLink: defineRoute({
    method: 'POST',
    path: '/parent-links',
    summary: "Link a parent to a child, which hides the child's contact details and notifies them",
    access: 'admin',
    body: parentLinkSchema,
    response: parentLinkSchema,
  }),
  deleteParentLink: defineRoute({
    method: 'DELETE',
    path: '/parent-links/:parentId/:childId',
    summary: "Unlink a parent, and remove the child's address if that parent has or set it",
    access: 'admin',
    params: parentLinkSchema,
  }),
};

export type MemberInput = z.output<typeof memberRoutes.createMember.body>;
export type ProfileChanges = z.output<typeof memberRoutes.updateMember.body>;
