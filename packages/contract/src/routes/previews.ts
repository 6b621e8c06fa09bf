import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { idSchema, instantSchema } from '../core/fields';
import { teamRoleSchema } from '../models/team';
import { heldDutyTypeSchema } from './admin';

/** The longest list in a preview. Its counts cover the rest. */
export const maxPreviewItemCount = 3;

const adminChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['deactivateMember', 'archiveTeam', 'deleteTeam', 'deleteLocation']),
    id: idSchema,
  }),
  z.object({ type: z.literal('deleteParentLink'), parentId: idSchema, childId: idSchema }),
  z.object({ type: z.literal('moveLocation'), id: idSchema, parentId: idSchema.nullable() }),
  z.object({
    type: z.literal('changeRoles'),
    teamId: idSchema,
    memberId: idSchema,
    addedRoles: z.array(teamRoleSchema).max(teamRoleSchema.options.length),
    removedRoles: z.array(teamRoleSchema).max(teamRoleSchema.options.length),
  }),
]);
export type AdminChange = z.infer<typeof adminChangeSchema>;

const changePreviewSchema = z.object({
  /** The upcoming duties that lose their holder, by start and with trainers last. A task has a `title`. */
  endedDuties: z.array(
    z.object({
      type: heldDutyTypeSchema,
      title: z.string().optional(),
      memberName: z.string(),
      activityName: z.string(),
      startsAt: instantSchema,
    }),
  ),
  endedDutyCount: z.int(),
  /** The members who are notified, in alphabetical order. */
  notifiedNames: z.array(z.string()),
  notifiedCount: z.int(),
  /** All children who lose their sessions and their address, which a former parent has or set. */
  removedEmailNames: z.array(z.string()),
});
export type ChangePreview = z.infer<typeof changePreviewSchema>;

export const previewRoutes = {
  previewChange: defineRoute({
    method: 'POST',
    path: '/admin/change-preview',
    summary: 'Preview the duties and addresses that a change removes, and whom it notifies',
    access: 'admin',
    body: z.object({ change: adminChangeSchema }),
    response: changePreviewSchema,
  }),
};
