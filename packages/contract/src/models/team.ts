import { z } from 'zod';

import { idSchema } from '../core/fields';

export const maxFavouriteTeamCount = 10;

export const teamRoleSchema = z.enum([
  'player',
  'captain',
  'trainer',
  'coach',
  'manager',
  'parent',
]);
export type TeamRole = z.infer<typeof teamRoleSchema>;

export const playerRoles: readonly TeamRole[] = ['player', 'captain'];
export const trainerRoles: readonly TeamRole[] = ['trainer', 'coach'];
export const staffRoles: readonly TeamRole[] = [...trainerRoles, 'manager'];

export const teamReferenceSchema = z.object({ id: idSchema, name: z.string() });
export type TeamReference = z.infer<typeof teamReferenceSchema>;

export const teamSchema = teamReferenceSchema.extend({
  clubId: idSchema,
  shortName: z.string().nullable(),
  category: z.string(),
  pouleId: idSchema.nullable(),
  isArchived: z.boolean(),
});
export type Team = z.infer<typeof teamSchema>;
