import {
  maxRefereeCount,
  maxSubstituteCount,
  type AssignmentChanges,
  type AssignmentLists,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError, createFieldError } from '../../errors';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { lockActivity, type ActivityRecord } from '../activities/records/activityQueries';
import { selectSide, type SideKey } from '../activities/selectSide';
import { assertClubMember } from '../directory/memberQueries';
import { saveMatchChanges } from './saveMatch';
import { listAssignedIds } from './substitutes';

const listNames = ['referees', 'refereeMemberIds', 'substituteIds'] as const;

/** Returns the new items of each list that `add` or `remove` names. */
function mergeLists(
  current: Required<AssignmentLists>,
  { add = {}, remove = {} }: AssignmentChanges,
): AssignmentLists {
  const mergedLists: AssignmentLists = {};
  for (const listName of listNames) {
    if (!add[listName] && !remove[listName]) continue;
    const remainingItems = current[listName].filter(item => !remove[listName]?.includes(item));
    mergedLists[listName] = [...new Set([...remainingItems, ...(add[listName] ?? [])])];
  }
  return mergedLists;
}

function countReferees({ referees, refereeMemberIds }: Required<AssignmentLists>): number {
  return referees.length + refereeMemberIds.length;
}

/** Throws when a list of `changed` gains an item past its limit. Both referee lists share one. */
function assertWithinLimits(current: Required<AssignmentLists>, changed: AssignmentLists): void {
  const lists = { ...current, ...changed };
  for (const listName of listNames) {
    const [count, maxCount] =
      listName === 'substituteIds'
        ? [lists.substituteIds.length, maxSubstituteCount]
        : [countReferees(lists), maxRefereeCount];
    const hasNewItem = changed[listName]?.some(item => !current[listName].includes(item));
    if (hasNewItem && count > maxCount) throw createFieldError(listName, `tooMany:${maxCount}`);
  }
}

/** Throws when `changed` raises the number of referees above the number that `match` requires. */
function assertOpenSlot(
  { id, requiredRefereeCount }: ActivityRecord,
  current: Required<AssignmentLists>,
  changed: AssignmentLists,
): void {
  const refereeCount = countReferees({ ...current, ...changed });
  if (refereeCount > Math.max(requiredRefereeCount, countReferees(current))) {
    throw new ApplicationError(
      'refereeSlotTaken',
      `match ${id} would have ${refereeCount} referees, requiredRefereeCount=${requiredRefereeCount}`,
    );
  }
}

/** Applies `changes` to the stored referees and substitutes, under the match's lock. */
export async function updateAssignments(
  context: MemberContext<Transaction>,
  key: SideKey,
  changes: AssignmentChanges,
): Promise<void> {
  const match = await lockActivity(context, key);
  const teamId = selectSide(context.caller, match, key.teamId)?.teamId;
  const currentLists = {
    referees: match.refereeNames,
    refereeMemberIds: listAssignedIds(match, null),
    substituteIds: teamId ? listAssignedIds(match, teamId) : [],
  };
  const changedLists = mergeLists(currentLists, changes);
  // Saving authorizes the caller, so it precedes the checks. An error rolls it back.
  await saveMatchChanges(context, match, { ...changedLists, teamId });
  assertWithinLimits(currentLists, changedLists);
  if (changes.requiresOpenSlot) assertOpenSlot(match, currentLists, changedLists);
  const { refereeMemberIds = [], substituteIds = [] } = changes.remove ?? {};
  for (const memberId of [...refereeMemberIds, ...substituteIds]) {
    await assertClubMember(context, memberId);
  }
  await applySavedChanges(context, [match]);
}
