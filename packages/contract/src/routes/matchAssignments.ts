import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { idParamsSchema, idSchema, nameSchema } from '../core/fields';
import { acceptanceBodySchema, declineBodySchema } from './dutyFields';
import { assignmentListsSchema } from './matchBodies';
import { matchDetailRouteSchemas } from './matchDetail';

const memberSchema = z.object({ memberId: idSchema });
const memberParamsSchema = idParamsSchema.extend(memberSchema.shape);
const refereeNameSchema = z.object({ name: nameSchema });

/** An item that is in both `add` and `remove` is added. */
const assignmentChangesSchema = z.object({
  add: assignmentListsSchema.optional(),
  remove: assignmentListsSchema.optional(),
  /** Gives `refereeSlotTaken` when the number of referees would rise above `requiredRefereeCount`. */
  requiresOpenSlot: z.boolean().optional(),
});
export type AssignmentChanges = z.infer<typeof assignmentChangesSchema>;

const assignmentRoute = { access: 'member', ...matchDetailRouteSchemas } as const;

/** These routes leave the other items of each list unchanged, and a repeat changes nothing. */
export const matchAssignmentRoutes = {
  addReferee: defineRoute({
    ...assignmentRoute,
    method: 'POST',
    path: '/matches/:id/referees',
    summary: 'Add a member as referee',
    body: memberSchema,
  }),
  removeReferee: defineRoute({
    ...assignmentRoute,
    method: 'DELETE',
    path: '/matches/:id/referees/:memberId',
    summary: 'Remove a member as referee',
    params: memberParamsSchema,
  }),
  acceptRefereeing: defineRoute({
    ...assignmentRoute,
    method: 'POST',
    path: '/matches/:id/referees/:memberId/accept',
    summary: 'Accept to referee a match on its current date',
    params: memberParamsSchema,
    body: acceptanceBodySchema,
  }),
  declineRefereeing: defineRoute({
    ...assignmentRoute,
    method: 'POST',
    path: '/matches/:id/referees/:memberId/decline',
    summary: 'Decline to referee a match, which frees the slot and notifies the planners',
    params: memberParamsSchema,
    body: declineBodySchema,
  }),
  addRefereeName: defineRoute({
    ...assignmentRoute,
    method: 'POST',
    path: '/matches/:id/referee-names',
    summary: 'Add a referee who is not a member',
    body: refereeNameSchema,
  }),
  removeRefereeName: defineRoute({
    ...assignmentRoute,
    method: 'DELETE',
    path: '/matches/:id/referee-names',
    summary: 'Remove a referee who is not a member',
    query: assignmentRoute.query.extend(refereeNameSchema.shape),
  }),
  addSubstitute: defineRoute({
    ...assignmentRoute,
    method: 'POST',
    path: '/matches/:id/substitutes',
    summary: 'Add a substitute to one side',
    body: memberSchema,
  }),
  removeSubstitute: defineRoute({
    ...assignmentRoute,
    method: 'DELETE',
    path: '/matches/:id/substitutes/:memberId',
    summary: 'Remove a substitute from one side',
    params: memberParamsSchema,
  }),
  updateAssignments: defineRoute({
    ...assignmentRoute,
    method: 'PATCH',
    path: '/matches/:id/assignments',
    summary: 'Add and remove referees and substitutes, and notify each member once',
    body: assignmentChangesSchema,
  }),
};
