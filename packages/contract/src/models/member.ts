import { z } from 'zod';

import { idSchema, instantSchema, languageSchema } from '../core/fields';
import { teamRoleSchema } from './team';

export const memberReferenceSchema = z.object({ id: idSchema, name: z.string() });
export type MemberReference = z.infer<typeof memberReferenceSchema>;

export const memberSummarySchema = memberReferenceSchema.extend({
  photoUrl: z.string().nullable(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

/** Each field covers the member and their parents. */
export const appStatusSchema = z.object({
  /** Whether one of them has ever signed in. */
  isOnApp: z.boolean(),
  hasEmail: z.boolean(),
  /** Whether `isOnApp` is false, and one of their addresses has had no invitation for a week. */
  canInvite: z.boolean(),
  /** The latest invitation, while `isOnApp` is false. */
  invitedAt: instantSchema.optional(),
});
export type AppStatus = z.infer<typeof appStatusSchema>;

const familyRoleSchema = z.object({
  teamId: idSchema,
  teamName: z.string(),
  memberId: idSchema,
  role: teamRoleSchema,
});
export type FamilyRole = z.infer<typeof familyRoleSchema>;

/** The signed-in member, as only they may read it. */
export const currentMemberSchema = memberSummarySchema.extend({
  clubId: idSchema,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  contactHidden: z.boolean(),
  isAdmin: z.boolean(),
  isRefereeCoordinator: z.boolean().optional(),
  language: languageSchema,
  children: z.array(
    memberSummarySchema.extend({
      contactHidden: z.boolean(),
      /** Set when `moveChildren` of `confirmEmailChange` applies to this child. */
      canMoveEmail: z.boolean().optional(),
    }),
  ),
  /** The roles of the member and their children. These teams are the member's personal teams. */
  familyRoles: z.array(familyRoleSchema),
});
export type CurrentMember = z.infer<typeof currentMemberSchema>;
