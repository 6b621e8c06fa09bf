import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createPageSchema, idSchema, instantSchema, searchTextSchema } from '../core/fields';
import { teamRoleSchema } from '../models/team';

export const auditCategorySchema = z.enum([
  'contact',
  'admins',
  'parents',
  'roles',
  'accounts',
  'imports',
]);
type AuditCategory = z.infer<typeof auditCategorySchema>;

export const auditActionsByCategory = {
  contact: ['emailChanged', 'emailRemoved', 'phoneChanged'],
  admins: ['adminGranted', 'adminRevoked'],
  parents: ['parentLinked', 'parentUnlinked'],
  roles: ['roleAdded', 'roleEnded', 'coordinatorGranted', 'coordinatorRevoked'],
  accounts: [
    'memberCreated',
    'memberRenamed',
    'memberInvited',
    'membersInvited',
    'memberSignedOut',
    'memberDeactivated',
    'memberReactivated',
    'memberAnonymized',
    'memberDeleted',
  ],
  imports: ['membersImported', 'matchesImported', 'pouleImported'],
} as const satisfies Record<AuditCategory, string[]>;

/** Each name is the member's current one, and is omitted once their account is deleted. */
const auditEntrySchema = z.object({
  id: z.string(),
  action: z.enum(Object.values(auditActionsByCategory).flat()),
  actorId: idSchema,
  actorName: z.string().optional(),
  /** The member whom the change concerns; of a parent link, the child. */
  memberId: idSchema.optional(),
  memberName: z.string().optional(),
  parentId: idSchema.optional(),
  parentName: z.string().optional(),
  /** The team's name at `createdAt`. */
  teamName: z.string().optional(),
  role: teamRoleSchema.optional(),
  /** The data rows of an imported file, or the number of invited members. */
  rowCount: z.int().optional(),
  /** Whether an import made the change. */
  isImport: z.boolean(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditRoutes = {
  listAuditEntries: defineRoute({
    method: 'GET',
    path: '/audit-log',
    summary: "List the last year's imports and changes to members' access, newest first",
    access: 'admin',
    query: z.object({
      category: auditCategorySchema.optional(),
      /** Part of the name of an entry's actor, member or parent. */
      search: searchTextSchema.optional(),
      /** The previous page's `nextCursor`. */
      cursor: z.string().max(15).regex(/^\d+$/).optional(),
    }),
    response: createPageSchema(auditEntrySchema),
  }),
};

export type AuditLogFilter = z.output<typeof auditRoutes.listAuditEntries.query>;
