import { z } from 'zod';

/** What a column can hold. Each import accepts a subset. */
export const importFieldSchema = z.enum([
  'memberNumber',
  'name',
  'firstName',
  'infix',
  'lastName',
  'email',
  'phone',
  'team',
  'category',
  'role',
  'secondRole',
  'parentName',
  'parentFirstName',
  'parentInfix',
  'parentLastName',
  'parentEmail',
  'parentPhone',
  'secondParentName',
  'secondParentFirstName',
  'secondParentInfix',
  'secondParentLastName',
  'secondParentEmail',
  'secondParentPhone',
  'matchNumber',
  'date',
  'time',
  'endTime',
  'homeTeam',
  'awayTeam',
  'homeClub',
  'awayClub',
  'opponent',
  'homeOrAway',
  'location',
  'address',
  'pitch',
  'referees',
  'secondReferee',
  'code',
  'homeCode',
  'awayCode',
  'refereeCode',
  'score',
  'scoreHome',
  'scoreAway',
  'matchType',
  'status',
  'position',
  'points',
  'played',
  'won',
  'drawn',
  'lost',
  'goalsFor',
  'goalsAgainst',
  'goalDifference',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const importColumnSchema = z.object({
  /** An answer with this id assigns the column: a field, or `ignore`. */
  questionId: z.string(),
  /** The spreadsheet's name for the column, such as "D". */
  letter: z.string(),
  /** Empty for a column without a header. Columns of several sheets that share it are one entry. */
  header: z.string(),
  /** The first distinct values. */
  sampleValues: z.array(z.string()),
  /** Absent for an ignored column. */
  field: importFieldSchema.optional(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importSheetSchema = z.object({
  /** An answer with this id selects the sheet: `import` or `skip`. */
  questionId: z.string(),
  name: z.string(),
  /** The rows that are not empty, including the header. */
  rowCount: z.int(),
  isHidden: z.boolean(),
  isUsed: z.boolean(),
});
export type ImportSheet = z.infer<typeof importSheetSchema>;

export const importRowPositionSchema = z.object({
  /** The row's number as a spreadsheet shows it. */
  rowNumber: z.int(),
  /** Set when the import uses several sheets. */
  sheetName: z.string().optional(),
});
export type ImportRowPosition = z.infer<typeof importRowPositionSchema>;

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
  'invalidHomeOrAway',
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
  /** A question has no answer, and no other code describes its cause. `value` is its subject. */
  'unansweredQuestion',
]);
export type ImportRowErrorCode = z.infer<typeof importRowErrorCodeSchema>;

export const importRowErrorSchema = importRowPositionSchema.extend({
  /** The header as the file spells it; empty when the error concerns the whole row. */
  column: z.string(),
  code: importRowErrorCodeSchema,
  /** The cell's text. */
  value: z.string().optional(),
});
export type ImportRowError = z.infer<typeof importRowErrorSchema>;
