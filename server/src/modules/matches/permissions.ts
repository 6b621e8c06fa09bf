import {
  isTeamStaff,
  matchFixtureSchema,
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

/** A parent reads them for a child who referees, since a child often has no phone. */
export function canReadRefereeCodes(caller: Caller, { assignments }: ActivityRecord): boolean {
  return (
    caller.isAdmin ||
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
  assertAllowed(canManageActivity(caller, match), `change match ${match.id}`);
  assertAllowed(caller.isAdmin || !changes.refereeCodes, `set refereeCodes of match ${match.id}`);
  if (Object.keys(changes).some(fieldName => fieldName in matchFixtureSchema.shape)) {
    assertEditable(caller, [match]);
  }
}
