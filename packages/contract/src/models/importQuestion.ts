import { z } from 'zod';

import { dateSchema, instantSchema } from '../core/fields';
import { importColumnSchema, importRowErrorSchema, importSheetSchema } from './importFile';
import { teamRoleSchema } from './team';

/** Each comment gives the question's `subject`, its details, and the kinds of its options. */
const importQuestionTypeSchema = z.enum([
  /** The sheet's name; `sheet`. `import`, `skip`. */
  'sheet',
  /** No header is recognised. The sheet's name, or empty. `row` with `label`, `none`. */
  'headerRow',
  /** The header; `column`. `field`, `ignore`. */
  'column',
  /** A row at the end can be a note. Its text. `skip`, `import`. */
  'footerRow',
  /** A date as the file has it. `dayFirst`, `monthFirst`, each with `date` if that is valid. */
  'dateOrder',
  /** The name in the file. `team` with `label`, `new`, `otherClub`, `none` (no team), `skip`. */
  'teamName',
  /** The role in the file. `role`, `none`. */
  'role',
  /** The status in the file. `none` (not cancelled), `cancelled`. */
  'status',
  /** Matches without a team of the club. The first as "home – away". `skip`. */
  'otherClubs',
  /** The season, as "2024-25". `skip`, `import`. */
  'otherSeason',
  /** "Home – away"; `match`. `new`, `same` with the stored `match`, `skip`. */
  'sameMatch',
  /** The match was deleted in the app. "Home – away"; `match`. `skip`, `new`. */
  'deletedMatch',
  /** The name; `person`. `new`, `same` with the known `person`, `skip`. */
  'samePerson',
  /** The parent's name; `person` with `childNames`. `new`, `same` with the known `person`, `none` (no link). */
  'sameParent',
  /** The number; `person`. `new`, `same` with the number's `person`, `skip`. */
  'reusedMemberNumber',
  /** The name in the file; `person`. `skip`, `new`. */
  'deletedMember',
  /** The link was removed in the app. The parent's name; `person` with `childNames`. `none`, `import`. */
  'removedParentLink',
  /** The member's name; `teamChange`. `move` ends the old roles, `add` keeps them. */
  'teamChange',
  /** The row's text; `errors`. `skip`. */
  'unreadableRow',
]);
export type ImportQuestionType = z.infer<typeof importQuestionTypeSchema>;

/** In the order of the preview. An answer can change the questions of later types. */
export const importQuestionTypes = importQuestionTypeSchema.options;

const importMatchSchema = z.object({
  /** "Home – away". */
  title: z.string(),
  startsAt: instantSchema,
  isTimeKnown: z.boolean(),
  locationName: z.string().optional(),
  isCancelled: z.boolean().optional(),
  /** The attendance answers of a stored match that a move to the row's day invalidates. */
  answerCount: z.int().optional(),
});
export type ImportMatch = z.infer<typeof importMatchSchema>;

const importPersonSchema = z.object({
  name: z.string(),
  memberNumber: z.string().optional(),
  /** A stored member's contact details are absent when they are hidden from the caller. */
  email: z.string().optional(),
  phone: z.string().optional(),
  teamNames: z.array(z.string()),
  childNames: z.array(z.string()),
  /** Set for a person whom another row of the file describes. */
  rowNumber: z.int().optional(),
});
export type ImportPerson = z.infer<typeof importPersonSchema>;

export const importOptionSchema = z.object({
  /** The answer that selects this option. For the kinds `field` and `role` it is that field or role. */
  value: z.string(),
  kind: z.enum([
    'import',
    'skip',
    'row',
    'field',
    'ignore',
    'dayFirst',
    'monthFirst',
    'team',
    'otherClub',
    'role',
    'cancelled',
    'new',
    'same',
    'none',
    'move',
    'add',
  ]),
  /** A team's name or a row's text. */
  label: z.string().optional(),
  date: dateSchema.optional(),
  match: importMatchSchema.optional(),
  person: importPersonSchema.optional(),
});
export type ImportOption = z.infer<typeof importOptionSchema>;

const teamRolesSchema = z.array(z.object({ teamName: z.string(), role: teamRoleSchema }));

export const importQuestionSchema = z.object({
  /** Equal in every request with the same file. */
  id: z.string(),
  /** Equal for the questions to which one group answer applies. */
  groupId: z.string(),
  type: importQuestionTypeSchema,
  subject: z.string(),
  rowCount: z.int(),
  /** The first rows that the question concerns, within `sheetName`. */
  rowNumbers: z.array(z.int()),
  sheetName: z.string().optional(),
  options: z.array(importOptionSchema),
  /** An option that is safe to preselect. It applies only when the client sends it as the answer. */
  suggestedValue: z.string().optional(),
  answer: z.string().optional(),
  answerSource: z.enum(['question', 'group', 'remembered']).optional(),
  sheet: importSheetSchema.optional(),
  column: importColumnSchema.optional(),
  match: importMatchSchema.optional(),
  person: importPersonSchema.optional(),
  teamChange: z.object({ oldRoles: teamRolesSchema, newRoles: teamRolesSchema }).optional(),
  errors: z.array(importRowErrorSchema).optional(),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

export const importQuestionGroupSchema = z.object({
  id: z.string(),
  type: importQuestionTypeSchema,
  questionCount: z.int(),
  unansweredCount: z.int(),
});

/**
 * An option's `value` by question id, or its `value` or `kind` by group id. A question's own answer
 * has precedence. An answer that selects no option, or several, leaves the question unanswered.
 */
export const importAnswersSchema = z.record(z.string().max(100), z.string().max(100));
export type ImportAnswers = z.infer<typeof importAnswersSchema>;
