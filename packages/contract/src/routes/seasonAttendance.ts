import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { dateSchema, idParamsSchema, idSchema, languageSchema } from '../core/fields';
import { attendanceStateSchema, type AttendanceState } from '../models/attendance';
import { downloadLinkSchema, linkSignatureFields } from './downloadFields';

export const seasonItemTypeSchema = z.enum(['training', 'match']);
export type SeasonItemType = z.infer<typeof seasonItemTypeSchema>;

/** The characters of `states`. `excluded` is an activity that does not count for the player. */
export const seasonStateCodes = { present: 'p', absent: 'a', unknown: 'u', excluded: '-' } as const;

/** Decodes the character at `index` of `states`. Returns undefined for `excluded`. */
export function getSeasonState(states: string, index: number): AttendanceState | undefined {
  return attendanceStateSchema.options.find(state => seasonStateCodes[state] === states[index]);
}

const seasonTotalsSchema = z.object({ presentCount: z.int(), activityCount: z.int() });
export type SeasonTotals = z.infer<typeof seasonTotalsSchema>;

export function calculateSeasonTotals(codes: readonly string[]): SeasonTotals {
  return {
    presentCount: codes.filter(code => code === seasonStateCodes.present).length,
    activityCount: codes.filter(code => code !== seasonStateCodes.excluded).length,
  };
}

/** Returns an integer from 0 to 100, or undefined when `activityCount` is 0. */
export function getPresentPercentage({
  presentCount,
  activityCount,
}: SeasonTotals): number | undefined {
  return activityCount === 0 ? undefined : Math.round((100 * presentCount) / activityCount);
}

/** One player's totals in one team. */
export const teamSeasonTotalsSchema = z.object({
  teamId: idSchema,
  training: seasonTotalsSchema,
  match: seasonTotalsSchema,
});
export type TeamSeasonTotals = z.infer<typeof teamSeasonTotalsSchema>;

const seasonActivitySchema = z.object({
  id: idSchema,
  date: dateSchema,
  /** Only for a match. */
  opponent: z.string().optional(),
});
export type SeasonActivity = z.infer<typeof seasonActivitySchema>;

const playerSeasonSchema = seasonTotalsSchema.extend({
  memberId: idSchema,
  name: z.string(),
  /** One of `seasonStateCodes` for each element of `activities`. */
  states: z.string(),
});
export type PlayerSeason = z.infer<typeof playerSeasonSchema>;

const seasonAttendanceSchema = z.object({
  /** The team's current players by name: all for its staff, and otherwise the caller's family. */
  items: z.array(playerSeasonSchema),
  /** This season's ended activities without the cancelled ones, oldest first. */
  activities: z.array(seasonActivitySchema),
});
export type SeasonAttendance = z.infer<typeof seasonAttendanceSchema>;

const attendanceExportSchema = z.object({
  itemType: seasonItemTypeSchema,
  /** Selects the texts and the delimiter. Defaults to the caller's language. */
  language: languageSchema.optional(),
});
export type AttendanceExportInput = z.output<typeof attendanceExportSchema>;

const signedAttendanceExportSchema = attendanceExportSchema
  .required()
  .extend({ teamId: idSchema, staffId: idSchema, ...linkSignatureFields });
export type SignedAttendanceExport = z.output<typeof signedAttendanceExportSchema>;

export const seasonAttendanceRoutes = {
  getSeasonAttendance: defineRoute({
    method: 'GET',
    path: '/teams/:id/attendance',
    summary: "Read this season's attendance: of every player for staff, or else of the own family",
    access: 'member',
    params: idParamsSchema,
    query: z.object({
      /** Without it, trainings and matches count together. */
      itemType: seasonItemTypeSchema.optional(),
    }),
    response: seasonAttendanceSchema,
  }),
  createAttendanceExportLink: defineRoute({
    method: 'POST',
    path: '/teams/:id/attendance-export/links',
    summary: "Create a URL from which a browser downloads the season's attendance for five minutes",
    access: 'member',
    params: idParamsSchema,
    body: attendanceExportSchema,
    response: downloadLinkSchema,
  }),
  downloadAttendanceExport: defineRoute({
    method: 'GET',
    path: '/attendance-export/download',
    summary: "Download a team's season attendance from a signed URL",
    access: 'public',
    query: signedAttendanceExportSchema,
    responseMediaType: 'text/csv',
  }),
};
