import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { dryRunQuerySchema, idParamsSchema, idSchema, instantSchema } from '../core/fields';
import {
  importColumnSchema,
  importFieldSchema,
  importRowErrorSchema,
  importRowPositionSchema,
  importSheetSchema,
} from '../models/importFile';
import {
  importAnswersSchema,
  importOptionSchema,
  importQuestionGroupSchema,
  importQuestionSchema,
} from '../models/importQuestion';
import { teamRoleSchema } from '../models/team';

export const maxImportFileBytes = 5 * 1024 * 1024;
export const maxImportRowCount = 20_000;
/** The maximum number of entries in each list of an `ImportResult`. */
export const maxImportListLength = 100;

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
  /** A match is cancelled or restored, or changes between league and practice. */
  'status',
  'standing',
]);
export type ImportChangedField = z.infer<typeof importChangedFieldSchema>;

/** A value is text as users typed it; for `roles` a team name; for `status` an activity status, `league` or `practice`. */
const importValueSchema = z.object({ text: z.string(), role: teamRoleSchema.optional() });

/** `time` has no entry: the sample has both starts. */
const importValueChangeSchema = z.object({
  field: importChangedFieldSchema,
  /** Absent for contact details that are hidden from the caller. */
  oldValues: z.array(importValueSchema).optional(),
  newValues: z.array(importValueSchema),
});
export type ImportValueChange = z.infer<typeof importValueChangeSchema>;

const importSampleSchema = importRowPositionSchema.extend({
  /** A member's name, a match as "home – away", or a team's name. */
  title: z.string(),
  /** Empty for a new row. */
  changedFields: z.array(importChangedFieldSchema),
  changes: z.array(importValueChangeSchema).optional(),
  startsAt: instantSchema.optional(),
  isTimeKnown: z.boolean().optional(),
  /** Whether a new match is added as cancelled. */
  isCancelled: z.boolean().optional(),
  /** The stored start of a match that moves. */
  previousStartsAt: instantSchema.optional(),
  wasTimeKnown: z.boolean().optional(),
  /** A team's position and points in the new table. */
  position: z.int().optional(),
  points: z.int().optional(),
});
export type ImportSample = z.infer<typeof importSampleSchema>;

const importSkippedRowSchema = importRowPositionSchema.extend({
  reason: z.enum([
    'unreadable',
    'footer',
    'bye',
    'archivedTeam',
    /** The answer to another question than `unreadableRow` or `footerRow` was `skip`. */
    'answer',
  ]),
  /** The row's first cells. */
  text: z.string(),
});
export type ImportSkippedRow = z.infer<typeof importSkippedRowSchema>;

const importRoleSchema = z.object({
  memberName: z.string(),
  teamName: z.string(),
  role: teamRoleSchema,
});

/** The counts are complete; a list of rows or names stops at `maxImportListLength` entries. */
export const importResultSchema = z.object({
  /** The data rows of the used sheets. */
  rowCount: z.int(),
  /** Empty for a CSV file. */
  sheets: z.array(importSheetSchema),
  columns: z.array(importColumnSchema),
  /** The fields that a column of this import can have. */
  assignableFields: z.array(importFieldSchema),
  /** The required fields without a column. */
  missingFields: z.array(importFieldSchema),
  questionGroups: z.array(importQuestionGroupSchema),
  /** Of each group, up to `maxImportListLength` unanswered questions and as many answered ones. */
  questions: z.array(importQuestionSchema),
  /** The club's teams, which every `teamName` question accepts besides its own options. */
  teamOptions: z.array(importOptionSchema),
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
  /** Members with hidden details who get a new address and no number, which erases a stored number. */
  erasedPhoneCount: z.int(),
  erasedPhoneNames: z.array(z.string()),
  /** Teams in the poule's stored table that the new table no longer has. */
  removedTeamNames: z.array(z.string()),
  /** Stored roles that the file no longer has. They end only with `endMissingRoles`. */
  missingRoleCount: z.int(),
  missingRoles: z.array(importRoleSchema),
  /** Roles that end through the answer to a `teamChange` question. */
  endedRoleCount: z.int(),
  endedRoles: z.array(importRoleSchema),
  /** Who gains access to which child: through a new link, or a linked parent's new address. */
  accessGrantCount: z.int(),
  accessGrants: z.array(
    z.object({
      parentName: z.string(),
      /** Absent when the parent has none, or it is hidden from the caller. */
      parentEmail: z.string().optional(),
      isNewMember: z.boolean(),
      childName: z.string(),
    }),
  ),
  /** Stored locations without an address that get the file's. */
  addedAddresses: z.array(z.object({ locationName: z.string(), address: z.string() })),
  /** Values that differ from the file and stay, because they were edited in the app. */
  retainedEditCount: z.int(),
  retainedEdits: z.array(
    importRowPositionSchema.extend({ title: z.string(), field: importChangedFieldSchema }),
  ),
  skippedRowCount: z.int(),
  skippedRows: z.array(importSkippedRowSchema),
  /** Everything that prevents saving, including each unanswered question. */
  errorCount: z.int(),
  errors: z.array(importRowErrorSchema),
  /** Those of `errors` that belong to no question. */
  fileErrors: z.array(importRowErrorSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importErrors = {
  /** The body also has the preview's `errorCount` and `errors`, each with its `question` if it has one. */
  importHasErrors: 422,
  /** The club has saved an import with this `importId`, and this request saved nothing. */
  importAlreadySaved: 409,
  importFileUnreadable: 422,
  /** `limit` is the number of rows. */
  importTooManyRows: 413,
  /** `limit` is the unpacked size of an xlsx file, in MB. */
  importUnpackedTooLarge: 413,
};

const sharedDefinition = {
  method: 'POST',
  maxUploadBytes: maxImportFileBytes,
  /** A dry run returns 200 also when the file has errors. */
  query: dryRunQuerySchema,
  fields: z.object({ answers: importAnswersSchema.optional(), importId: idSchema.optional() }),
  response: importResultSchema,
} as const;

export const importRoutes = {
  importMembers: defineRoute({
    ...sharedDefinition,
    path: '/imports/members',
    summary: 'Import members with their teams, roles and parents from CSV or xlsx',
    access: 'admin',
    query: dryRunQuerySchema.extend({ endMissingRoles: z.stringbool().optional() }),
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
