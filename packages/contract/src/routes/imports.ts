import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { idParamsSchema, instantSchema } from '../core/fields';
import { teamRoleSchema } from '../models/team';

export const maxImportFileBytes = 5 * 1024 * 1024;
export const maxImportRowCount = 20_000;
/** The maximum number of entries in each list of an `ImportResult`. */
export const maxImportListLength = 100;

const importRowErrorCodeSchema = z.enum([
  /** The header lacks a column. `column` is an accepted header for it, in the caller's language. */
  'missingColumn',
  /** Two columns have the same header. */
  'duplicateColumn',
  /** The file has no rows after the header. */
  'noRows',
  /** A quotation mark is not closed, or the row has more cells than the header. */
  'malformedRow',
  'required',
  'tooLong',
  'invalidCharacters',
  'invalidEmail',
  'invalidPhone',
  'invalidNumber',
  'invalidScore',
  'invalidDate',
  /** The date is valid only in month-first order, which makes the file's other dates ambiguous. */
  'monthFirstDate',
  'invalidTime',
  'endBeforeStart',
  'unknownRole',
  /** The row has several teams and several roles; each needs a row of its own. */
  'ambiguousRole',
  /** Neither side is a team of the club, and no member referees the match. */
  'unknownTeam',
  /** The name matches several of the club's teams. */
  'ambiguousTeam',
  /** The row matches several members, and needs a member number. */
  'ambiguousMember',
  /** The number or code belongs to another team's match, or to another played match. */
  'matchNumberInUse',
  /** The home team equals the away team. */
  'sameTeam',
  /** The member is named as their own parent, or as their parent's. */
  'ownParent',
  /** An earlier row gives the same member another value in this column. */
  'conflictingValue',
  /** An earlier row holds the same match or team with other values. */
  'duplicateRow',
  /** Played is not won + drawn + lost, or the points exceed what those results give. */
  'inconsistentTotal',
  /** The poule has more than `maxStandingRowCount` teams. */
  'tooManyTeams',
]);
export type ImportRowErrorCode = z.infer<typeof importRowErrorCodeSchema>;

const importRowErrorSchema = z.object({
  /** The row's number as a spreadsheet shows it. */
  rowNumber: z.int(),
  /** The header as the file spells it; empty when the error concerns the whole row. */
  column: z.string(),
  code: importRowErrorCodeSchema,
  /** The cell's text. */
  value: z.string().optional(),
});
export type ImportRowError = z.infer<typeof importRowErrorSchema>;

const importChangedFieldSchema = z.enum([
  'memberNumber',
  'name',
  'contactDetails',
  'roles',
  'parents',
  'matchNumber',
  'teams',
  'time',
  'location',
  'referees',
  'codes',
  'score',
  /** A cancelled match is restored, or a match changes between league and practice. */
  'status',
  'standing',
]);
export type ImportChangedField = z.infer<typeof importChangedFieldSchema>;

const importSampleSchema = z.object({
  rowNumber: z.int(),
  /** A member's name, a match as "home – away", or a team's name. */
  title: z.string(),
  /** Empty for a new row. */
  changedFields: z.array(importChangedFieldSchema),
  startsAt: instantSchema.optional(),
  isTimeKnown: z.boolean().optional(),
  /** The stored start of a match that moves. */
  previousStartsAt: instantSchema.optional(),
  wasTimeKnown: z.boolean().optional(),
  /** A team's position and points in the new table. */
  position: z.int().optional(),
  points: z.int().optional(),
});
export type ImportSample = z.infer<typeof importSampleSchema>;

/** The counts are complete; each list stops at `maxImportListLength` entries. */
const importResultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  createdSamples: z.array(importSampleSchema),
  updatedSamples: z.array(importSampleSchema),
  ignoredColumns: z.array(z.string()),
  newTeamCount: z.int(),
  newTeamNames: z.array(z.string()),
  newLocationCount: z.int(),
  newLocationNames: z.array(z.string()),
  /** Deactivated members in the file. The import does not modify them. */
  deactivatedMemberNames: z.array(z.string()),
  /** Teams in the poule's stored table that the new table no longer has. */
  removedTeamNames: z.array(z.string()),
  /** Stored roles that the file no longer has. They end only with `endMissingRoles`. */
  missingRoleCount: z.int(),
  missingRoles: z.array(
    z.object({ memberName: z.string(), teamName: z.string(), role: teamRoleSchema }),
  ),
  errorCount: z.int(),
  errors: z.array(importRowErrorSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importErrors = {
  /** The body also has `errors` and `errorCount`, as in the preview. */
  importHasErrors: 422,
  importFileUnreadable: 422,
  /** `limit` is the number of rows. */
  importTooManyRows: 413,
  /** `limit` is the unpacked size of an xlsx file, in MB. */
  importUnpackedTooLarge: 413,
};

/** A dry run writes no rows, and returns 200 also when the file has errors. */
const importQuerySchema = z.object({ dryRun: z.stringbool().optional() });

const sharedDefinition = {
  method: 'POST',
  maxUploadBytes: maxImportFileBytes,
  query: importQuerySchema,
  response: importResultSchema,
} as const;

export const importRoutes = {
  importMembers: defineRoute({
    ...sharedDefinition,
    path: '/imports/members',
    summary: 'Import members with their teams, roles and parents from CSV or xlsx',
    access: 'admin',
    query: importQuerySchema.extend({ endMissingRoles: z.stringbool().optional() }),
  }),
  importMatches: defineRoute({
    ...sharedDefinition,
    path: '/imports/matches',
    summary: 'Import matches with their locations, referees and codes from CSV or xlsx',
    access: 'admin',
  }),
  importPoule: defineRoute({
    ...sharedDefinition,
    path: '/poules/:id/import',
    summary: "Import a poule's results or table (admins and the staff of its teams)",
    access: 'member',
    params: idParamsSchema,
  }),
};
