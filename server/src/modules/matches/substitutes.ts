import { hasEnded } from '@stickside/contract';

import type { ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { replaceAssignments } from '../activities/changes/activityWrites';
import type { ActivityRecord } from '../activities/records/activityQueries';

/** Returns the substitutes of `teamId`, or for null the referees. */
export function listAssignedIds({ assignments }: ActivityRecord, teamId: string | null): string[] {
  return assignments.filter(entry => entry.teamId === teamId).map(entry => entry.memberId);
}

/** Returns the members on the attendance list of the side of `match` that is not `teamId`. */
export async function listOtherSideMemberIds(
  { db, now }: ClubContext,
  match: ActivityRecord,
  teamId: string,
): Promise<string[]> {
  if (!match.opponentTeamId) return [];
  const rows = await db
    .selectFrom('participations')
    .select('memberId')
    .where('activityId', '=', match.id)
    .where('teamId', '<>', teamId)
    .$if(!hasEnded(match, now), query => query.where('isFormer', '=', false))
    .execute();
  return rows.map(row => row.memberId);
}

/** Throws for a new substitute who is on the other side's list, since one answer would count for both. */
export async function replaceSubstitutes(
  context: ClubContext<Transaction>,
  match: ActivityRecord,
  teamId: string,
  memberIds: string[],
): Promise<void> {
  const currentIds = listAssignedIds(match, teamId);
  const otherSideIds = await listOtherSideMemberIds(context, match, teamId);
  const rejectedId = memberIds.find(id => otherSideIds.includes(id) && !currentIds.includes(id));
  if (rejectedId) {
    throw new ApplicationError(
      'substituteOnOtherSide',
      `member ${rejectedId} is on the other side's attendance list of match ${match.id}`,
    );
  }
  await replaceAssignments(context, [match.id], { role: 'substitute', teamId }, memberIds);
}
