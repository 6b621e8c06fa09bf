import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createListSchema, idParamsSchema, idSchema, nameSchema } from '../core/fields';
import { teamReferenceSchema } from '../models/team';
import { teamDetailSchema } from './teams';

export const maxStandingRowCount = 40;
export const maxStandingMatchCount = 200;
export const maxStandingGoalCount = 9999;
export const minStandingPoints = -999;

/** The first tiebreaker for teams with equal points: the number of wins, or the goal difference. */
export const rankingRuleSchema = z.enum(['wins', 'goalDifference']);
export type RankingRule = z.infer<typeof rankingRuleSchema>;

/** Returns the points before any deduction: 3 for a win and 1 for a draw. */
export function calculatePoints({ won, drawn }: { won: number; drawn: number }): number {
  return 3 * won + drawn;
}

const pouleSchema = z.object({ id: idSchema, name: z.string(), rankingRule: rankingRuleSchema });
export type Poule = z.infer<typeof pouleSchema>;

const pouleSummarySchema = pouleSchema.extend({
  /** The club's teams that play in the poule. */
  teams: z.array(teamReferenceSchema),
  rowCount: z.int(),
});
export type PouleSummary = z.infer<typeof pouleSummarySchema>;

const standingRowSchema = z.object({
  /** Optional, because a response that 1.0.0 has cached lacks it. */
  id: idSchema.optional(),
  pouleId: idSchema,
  /** The rank, from 1. */
  position: z.int(),
  teamName: z.string(),
  /** The club's team that the row represents, which selects its marker. */
  teamId: idSchema.nullable(),
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  points: z.int(),
});
export type StandingRow = z.infer<typeof standingRowSchema>;

export const pouleBodySchema = z.object({
  name: nameSchema,
  rankingRule: rankingRuleSchema.optional(),
});
export type PouleInput = z.output<typeof pouleBodySchema>;

const matchCountSchema = z.int().min(0).max(maxStandingMatchCount);
const goalCountSchema = z.int().min(0).max(maxStandingGoalCount);

/** `played` is the sum of `won`, `drawn` and `lost`, so it is not sent. */
const standingFieldsSchema = z.object({
  teamName: nameSchema,
  /** Without it, a new row whose `teamName` names one of the club's teams is linked to that team. */
  teamId: idSchema.nullable().optional(),
  won: matchCountSchema,
  drawn: matchCountSchema,
  lost: matchCountSchema,
  goalsFor: goalCountSchema,
  goalsAgainst: goalCountSchema,
});

/** A row that is added or edited on its own. */
export const singleStandingRowSchema = standingFieldsSchema.extend({
  /** Subtracted from `calculatePoints`. */
  deductedPoints: z.int().min(0).max(-minStandingPoints).optional(),
});
export type SingleStandingRow = z.output<typeof singleStandingRowSchema>;

/** A row of a table that is replaced whole. */
const standingRowBodySchema = standingFieldsSchema
  .extend({
    /** Defaults to `calculatePoints`. It can be lower, after a deduction. */
    points: z.int().min(minStandingPoints).optional(),
  })
  .superRefine((row, context) => {
    const maxPoints = calculatePoints(row);
    if ((row.points ?? maxPoints) > maxPoints) {
      context.addIssue({ code: 'custom', path: ['points'], message: `tooLarge:${maxPoints}` });
    }
  });
export type StandingRowInput = z.output<typeof standingRowBodySchema>;

const standingsBodySchema = z.object({
  items: z
    .array(standingRowBodySchema)
    .max(maxStandingRowCount, { abort: true })
    .superRefine((rows, context) => {
      for (const field of ['teamName', 'teamId'] as const) {
        const values = rows.map(row => row[field]?.toLowerCase());
        values.forEach((value, index) => {
          if (value && values.indexOf(value) < index) {
            context.addIssue({ code: 'custom', path: [index, field], message: 'duplicate' });
          }
        });
      }
    }),
});

const pouleStandingsSchema = createListSchema(standingRowSchema.required({ id: true })).extend({
  poule: pouleSchema,
  /** The club's teams that play in the poule, to which a row can link. */
  teams: z.array(teamReferenceSchema),
});
export type PouleStandings = z.infer<typeof pouleStandingsSchema>;

export const pouleRoutes = {
  listPoules: defineRoute({
    method: 'GET',
    path: '/poules',
    summary: "List the club's poules",
    access: 'club',
    response: createListSchema(pouleSummarySchema),
  }),
  createPoule: defineRoute({
    method: 'POST',
    path: '/poules',
    summary: 'Create a poule',
    access: 'admin',
    body: pouleBodySchema.extend({ id: idSchema.optional() }),
    response: pouleSchema,
  }),
  updatePoule: defineRoute({
    method: 'PATCH',
    path: '/poules/:id',
    summary: 'Edit a poule. A new ranking rule ranks its table again.',
    access: 'admin',
    params: idParamsSchema,
    body: pouleBodySchema.partial(),
    response: pouleSchema,
  }),
  deletePoule: defineRoute({
    method: 'DELETE',
    path: '/poules/:id',
    summary: 'Delete a poule and its table. Its teams stay, without a poule.',
    access: 'admin',
    params: idParamsSchema,
  }),
  getTeamStandings: defineRoute({
    method: 'GET',
    path: '/teams/:id/standings',
    summary: "Read the table of a team's poule",
    access: 'club',
    params: idParamsSchema,
    response: createListSchema(standingRowSchema).extend({
      poule: pouleSchema.nullable(),
      canEdit: z.boolean(),
      team: teamDetailSchema,
    }),
  }),
  getPouleStandings: defineRoute({
    method: 'GET',
    path: '/poules/:id/standings',
    summary: "Read a poule's table for editing (admins and the staff of its teams)",
    access: 'member',
    params: idParamsSchema,
    response: pouleStandingsSchema,
  }),
  replacePouleStandings: defineRoute({
    method: 'PUT',
    path: '/poules/:id/standings',
    summary: "Replace a poule's table and rank it (admins and the staff of its teams)",
    access: 'member',
    params: idParamsSchema,
    body: standingsBodySchema,
    response: pouleStandingsSchema,
  }),
  createStandingRow: defineRoute({
    method: 'POST',
    path: '/poules/:id/standings',
    summary: "Add a row to a poule's table and rank it (admins and the staff of its teams)",
    access: 'member',
    params: idParamsSchema,
    body: singleStandingRowSchema.extend({ id: idSchema.optional() }),
    response: pouleStandingsSchema,
  }),
  updateStandingRow: defineRoute({
    method: 'PATCH',
    path: '/standing-rows/:id',
    summary: "Edit one row of a poule's table and rank it (admins and the staff of its teams)",
    access: 'member',
    params: idParamsSchema,
    body: singleStandingRowSchema.partial(),
    response: pouleStandingsSchema,
  }),
  deleteStandingRow: defineRoute({
    method: 'DELETE',
    path: '/standing-rows/:id',
    summary: "Remove one row from a poule's table (admins and the staff of its teams)",
    access: 'member',
    params: idParamsSchema,
  }),
};
