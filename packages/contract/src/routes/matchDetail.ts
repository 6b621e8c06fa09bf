import { z } from 'zod';

import { idParamsSchema, idSchema } from '../core/fields';
import { activityDetailSchema } from '../models/activity';
import { memberSummarySchema } from '../models/member';
import { matchComparisonSchema } from '../models/performance';
import { teamReferenceSchema } from '../models/team';
import { clashSchema, sideSelectionSchema } from './activityFields';
import { dutyDeclineSchema } from './dutyFields';
import { taskSchema } from './tasks';

const matchMemberSchema = memberSummarySchema.extend({
  /** The team in which the member plays, or else one of which they are staff. */
  team: teamReferenceSchema.nullable(),
});
export type MatchMember = z.infer<typeof matchMemberSchema>;

export const refereeStateSchema = z.enum(['assigned', 'accepted']);

const matchRefereeSchema = matchMemberSchema.extend({
  state: refereeStateSchema.optional(),
  canAccept: z.boolean().optional(),
  canDecline: z.boolean().optional(),
});
export type MatchReferee = z.infer<typeof matchRefereeSchema>;

export const matchCandidateSchema = matchMemberSchema.extend({
  clash: clashSchema.optional(),
  /** The member's refereeing turns in the match's season. Omitted without one in that or the previous season. */
  turnCount: z.int().optional(),
  /** Whether the member has declined to referee this match. */
  hasDeclined: z.boolean().optional(),
  /** Whether a substitute is free, and plays in another team of the side's category. */
  isSuggested: z.boolean().optional(),
  /** Whether a substitute keeps goal. */
  isKeeper: z.boolean().optional(),
});
export type MatchCandidate = z.infer<typeof matchCandidateSchema>;

/** An optional field is omitted when it has no value or the caller may not read it. */
export const matchDetailSchema = activityDetailSchema
  .required({ fixture: true, isPractice: true })
  .extend({
    homeTeamId: idSchema.nullable(),
    homeTeamName: z.string().nullable(),
    opponent: z.string(),
    opponentTeamId: idSchema.nullable(),
    isHome: z.boolean(),
    /** The sides whose private part the caller may read. With two, the app offers a switch. */
    sides: z.array(teamReferenceSchema),
    /** Omitted for a cancelled match, and for one between other clubs. */
    comparison: matchComparisonSchema.optional(),
    /** The referees who are not members. */
    referees: z.array(z.string()).optional(),
    refereeMemberIds: z.array(idSchema).optional(),
    refereeMembers: z.array(matchRefereeSchema).optional(),
    /** All of them with `canSetReferees`, and otherwise those of the caller's family. */
    refereeDeclines: z.array(dutyDeclineSchema).optional(),
    /** Only for a home match. */
    requiredRefereeCount: z.int().optional(),
    refereeCodes: z.array(z.string()).optional(),
    // Of the side in `team`
    note: z.string().optional(),
    codes: z.array(z.string()).optional(),
    substituteIds: z.array(idSchema).optional(),
    substitutes: z.array(matchMemberSchema).optional(),
    tasks: z.array(taskSchema).optional(),
    /** Covers the meeting time, note, codes and substitutes. `canEdit` also covers deleting. */
    canEditSide: z.boolean(),
    canSetReferees: z.boolean(),
    canSetRefereeCodes: z.boolean(),
    canSetScore: z.boolean(),
    canAddTask: z.boolean(),
    /** For a played league match: the poule of `team`, when the caller may update its standings. */
    editablePouleId: idSchema.optional(),
  });
export type MatchDetail = z.infer<typeof matchDetailSchema>;

export const matchDetailRouteSchemas = {
  params: idParamsSchema,
  query: sideSelectionSchema,
  response: matchDetailSchema,
};
