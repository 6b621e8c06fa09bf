import { randomUUID } from 'node:crypto';

import type { MatchChanges, MatchInput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { createFieldError } from '../../errors';
import {
  insertActivity,
  replaceAssignments,
  saveLocations,
} from '../activities/changes/activityWrites';
import {
  applyActivityChanges,
  applySavedChanges,
} from '../activities/changes/applyActivityChanges';
import {
  getActivity,
  lockActivity,
  type ActivityRecord,
} from '../activities/records/activityQueries';
import { selectSide } from '../activities/selectSide';
import { mergeMatchResult, mergeMatchTeams } from './matchColumns';
import { createMatchSchedule, isMovedToFuture, mergeMatchSchedule } from './matchSchedule';
import { moveMeetingTimes, saveSideChanges } from './matchSides';
import { authorizeMatchChanges, hasSideChanges } from './permissions';

/** Authorizes and saves `changes`. An error relies on the transaction's rollback. */
export async function saveMatchChanges(
  context: MemberContext<Transaction>,
  before: ActivityRecord,
  changes: MatchChanges,
): Promise<void> {
  const { db, club, caller } = context;
  const { id } = before;
  authorizeMatchChanges(caller, before, changes);
  await db
    .updateTable('activities')
    .set({
      ...(await mergeMatchTeams(context, changes, before)),
      ...mergeMatchSchedule(before, changes, club.timeZone),
      ...mergeMatchResult(before, changes),
      opponent: changes.opponent,
      isHome: changes.isHome,
      isPractice: changes.isPractice,
      refereeNames: changes.referees,
      requiredRefereeCount: changes.requiredRefereeCount,
      refereeCodes: changes.refereeCodes,
    })
    .where('id', '=', id)
    .execute();

  // The result needs the same rights, so that staff cannot make it a league match or another team's.
  const match = await getActivity(context, before);
  authorizeMatchChanges(caller, match, changes);
  if (match.status === 'played' && isMovedToFuture(context, before, match)) {
    throw createFieldError('startsAt', 'playedInFuture');
  }
  const side = selectSide(caller, match, changes.teamId);

  await moveMeetingTimes(context, before, match);
  if (hasSideChanges(changes)) await saveSideChanges(context, match, side, changes);
  await saveLocations(context, id, changes);
  await replaceAssignments(
    context,
    [id],
    { role: 'referee', teamId: null, assignedBy: caller.memberId },
    changes.refereeMemberIds,
  );
}

/** Creates a match and returns its id. A retry changes nothing. */
export async function createMatch(
  context: MemberContext<Transaction>,
  input: MatchInput,
): Promise<string> {
  const { id = randomUUID(), opponent, isPractice, isTimeKnown = true } = input;
  const isInserted = await insertActivity(context, {
    ...(await mergeMatchTeams(context, input)),
    ...createMatchSchedule(new Date(input.startsAt), isTimeKnown, context.club.timeZone),
    id,
    type: 'match',
    opponent,
    isPractice,
  });
  if (isInserted) {
    const key = { itemType: 'match', id } as const;
    await saveMatchChanges(context, await getActivity(context, key), input);
    await applyActivityChanges(context, [{ after: await getActivity(context, key) }]);
  }
  return id;
}

export async function updateMatch(
  context: MemberContext<Transaction>,
  id: string,
  changes: MatchChanges,
): Promise<void> {
  const before = await lockActivity(context, { itemType: 'match', id });
  await saveMatchChanges(context, before, changes);
  await applySavedChanges(context, [before]);
}
