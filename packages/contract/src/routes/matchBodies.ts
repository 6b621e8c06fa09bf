import { z } from 'zod';

import { allowBlank, createTextSchema, idSchema, instantSchema, nameSchema } from '../core/fields';
import {
  activityLocationChangesSchema,
  activityLocationIdsSchema,
  checkTimeOrder,
  createIdListSchema,
  sideSelectionSchema,
} from './activityFields';

export const maxRefereeCount = 6;
/** The default and the maximum of a match's `requiredRefereeCount`. */
export const refereeSlotCount = 2;
export const maxSubstituteCount = 20;
export const maxMatchCodeCount = 10;
export const maxScore = 99;

const codesSchema = z.array(createTextSchema(60)).max(maxMatchCodeCount);
const scoreSchema = z.int().min(0).max(maxScore).nullable();

/** The teams, times and locations. Changing these requires `canEdit`. */
export const matchFixtureSchema = z.object({
  /** The club's own team, wherever it plays. Null for a match between other clubs. */
  homeTeamId: idSchema.nullable().optional(),
  /** Names that side when `homeTeamId` is null. */
  homeTeamName: allowBlank(nameSchema).optional(),
  opponent: nameSchema,
  opponentTeamId: idSchema.nullable().optional(),
  isHome: z.boolean(),
  isPractice: z.boolean().optional(),
  startsAt: instantSchema,
  /** Defaults to 90 minutes after the start. A moved match keeps its duration. */
  endsAt: instantSchema.optional(),
  /** When false, only the day of `startsAt` in the club's time zone is used. */
  isTimeKnown: z.boolean().optional(),
  locationIds: activityLocationIdsSchema.optional(),
});

/** The fields that are stored for each side. Changing these requires `canEditSide`. */
export const matchSideFieldsSchema = z.object({
  meetAt: instantSchema.nullable().optional(),
  note: allowBlank(createTextSchema(500)).optional(),
  codes: codesSchema.optional(),
  substituteIds: createIdListSchema(maxSubstituteCount).optional(),
});

/** Changing these requires `canSetReferees`, and for the codes `canSetRefereeCodes`. */
export const matchRefereeFieldsSchema = z.object({
  referees: z.array(nameSchema).max(maxRefereeCount).optional(),
  refereeMemberIds: createIdListSchema(maxRefereeCount).optional(),
  /** How many referees the club provides, when it plays at home. */
  requiredRefereeCount: z.int().min(0).max(refereeSlotCount).optional(),
  refereeCodes: codesSchema.optional(),
});

const matchFieldsSchema = z.object({
  ...matchFixtureSchema.shape,
  ...matchSideFieldsSchema.shape,
  ...sideSelectionSchema.shape,
  ...matchRefereeFieldsSchema.shape,
  /**
   * The goals of the team that plays at home. Null in both scores clears the result. When the
   * teams change sides, an omitted score follows its team.
   */
  scoreHome: scoreSchema.optional(),
  scoreAway: scoreSchema.optional(),
});

/** `referees` holds the names of non-members. */
export const assignmentListsSchema = matchFieldsSchema.pick({
  referees: true,
  refereeMemberIds: true,
  substituteIds: true,
});
export type AssignmentLists = z.infer<typeof assignmentListsSchema>;

export const createMatchBodySchema = matchFieldsSchema
  .extend({ id: idSchema.optional() })
  .superRefine(checkTimeOrder);

export const updateMatchBodySchema = matchFieldsSchema
  .extend({ locationChanges: activityLocationChangesSchema })
  .partial()
  .superRefine(checkTimeOrder);
export type MatchChanges = z.infer<typeof updateMatchBodySchema>;
