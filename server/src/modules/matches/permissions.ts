import {
  canPlanReferees,
  isTeamStaff,
  matchFixtureSchema,
  matchRefereeFieldsSchema,
  matchSideFieldsSchema,
  type MatchChanges,
} from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import { assertAllowed } from '../../errors';
import { assertEditable, canManageActivity } from '../activities/permissions';
import type { ActivityRecord, ActivitySide } from '../activities/records/activityQueries';

/** Covers the meeting time, note, codes and substitutes of `side`. */
export function canEditSide(caller: Caller, side: ActivitySide): boolean {
  return caller.isAdmin || isTeamStaff(caller, side.teamId);
}

export function canSetReferees(caller: Caller, match: ActivityRecord): boolean {
  return canPlanReferees(caller) || canManageActivity(caller, match);
}

/** A parent reads them for a child who referees, since a child often has no phone. */
export function canReadRefereeCodes(caller: Caller, { assignments }: ActivityRecord): boolean {
  return (
    canPlanReferees(caller) ||
    assignments.some(({ role, memberId }) => role === 'referee' && isInFamily(caller, memberId))
  );
}

export function hasSideChanges(changes: MatchChanges): boolean {
  return Object.keys(changes).some(fieldName => fieldName in matchSideFieldsSchema.shape);
}

/** Throws `forbidden` unless the caller may set each field of `changes` that both sides share. */
export function authorizeMatchChanges(
  caller: Caller,
  match: ActivityRecord,
  changes: MatchChanges,
): void {
  const hasOnlyRefereeFields = Object.keys(changes).every(
    fieldName => fieldName === 'teamId' || fieldName in matchRefereeFieldsSchema.shape,
  );
  assertAllowed(
    hasOnlyRefereeFields ? canSetReferees(caller, match) : canManageActivity(caller, match),
    `change match ${match.id}`,
  );
  assertAllowed(
    canPlanReferees(caller) || !changes.refereeCodes,
    `set refereeCodes of match ${match.id}`,
  );
  if (Object.keys(changes).some(fieldName => fieldName in matchFixtureSchema.shape)) {
    assertEditable(caller, [match]);
  }
}
