import { z } from 'zod';

import { idSchema, instantSchema } from '../core/fields';

const matchOutcomeSchema = z.enum(['won', 'drawn', 'lost']);
export type MatchOutcome = z.infer<typeof matchOutcomeSchema>;

/** A team's form. */
export const teamPerformanceSchema = z.object({
  /** The team's row in its poule's table, once that row counts a match. */
  standing: z
    .object({ position: z.int(), teamCount: z.int(), won: z.int(), drawn: z.int(), lost: z.int() })
    .optional(),
  /** The season's last five league results, oldest first. Empty for another club's team. */
  recentOutcomes: z.array(matchOutcomeSchema),
});
export type TeamPerformance = z.infer<typeof teamPerformanceSchema>;

/** A played match, seen from one of its teams. */
const teamResultSchema = z.object({
  id: idSchema,
  startsAt: instantSchema,
  isHome: z.boolean(),
  isPractice: z.boolean(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
});
export type TeamResult = z.infer<typeof teamResultSchema>;

/** The form of a match's teams before its start. */
export const matchComparisonSchema = z.object({
  home: teamPerformanceSchema,
  away: teamPerformanceSchema,
  /** Their last match in the year before this one, seen from this match's `team`. */
  previousMatch: teamResultSchema.optional(),
});
export type MatchComparison = z.infer<typeof matchComparisonSchema>;

export function getScoreOutcome(goalsFor: number, goalsAgainst: number): MatchOutcome {
  if (goalsFor === goalsAgainst) return 'drawn';
  return goalsFor > goalsAgainst ? 'won' : 'lost';
}
