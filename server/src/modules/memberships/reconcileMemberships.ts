import { trainerRoles } from '@stickside/contract';

import type { ChangeContext, ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import {
  selectInvalidAnswers,
  selectInvalidAssignments,
  selectInvalidTasks,
} from '../activities/changes/validityQueries';
import type { ActivityChange } from '../activities/records/ActivityChange';
import { lockActivities } from '../activities/records/activityQueries';
import { revokeSessions } from '../auth/revokeSessions';
import type { RoleKey } from '../directory/RoleKey';
import { deleteInaccessibleEntries } from '../notifications/inboxMaintenance';
import { syncPlayerPeriods } from './playerPeriods';

/**
 * Locks `memberIds` and their parents, and returns the ids of both. A concurrent assignment holds a
 * share lock on its member, so it either commits before this or sees the ended membership.
 */
async function lockMembersAndParents(db: Transaction, memberIds: string[]): Promise<string[]> {
  const links = await db
    .selectFrom('parentLinks')
    .select('parentId')
    .where('childId', '=', matchAnyId(memberIds))
    .execute();
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('id', '=', matchAnyId([...memberIds, ...links.map(link => link.parentId)]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return members.map(member => member.id);
}

async function revokeInactiveSessions(db: Transaction, memberIds: string[]): Promise<void> {
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('id', '=', matchAnyId(memberIds))
    .where('status', '<>', 'active')
    .execute();
  const inactiveMemberIds = members.map(({ id }) => id);
  await revokeSessions(db, inactiveMemberIds);
}

/** Lists the activities in which one of `memberIds` has a row that they no longer qualify for. */
async function listAffectedActivityIds(
  context: ClubContext,
  memberIds: string[],
): Promise<string[]> {
  const anyMember = matchAnyId(memberIds);
  const rows = await selectInvalidTasks(context)
    .select('activities.id')
    .where('tasks.assigneeId', '=', anyMember)
    .union([
      selectInvalidAssignments(context)
        .where('assignment.memberId', '=', anyMember)
        .clearSelect()
        .select('activities.id'),
      selectInvalidAnswers(context)
        .where('answer.memberId', '=', anyMember)
        .clearSelect()
        .select('activities.id'),
    ])
    .execute();
  return rows.map(row => row.id);
}

/**
 * Sets `isFormer` on the trainer assignments of each member whose last trainer role in that team is
 * among `endedRoles`. Any member can give a training, so the current roles do not identify these.
 */
async function markFormerTrainers(db: Transaction, endedRoles: RoleKey[]): Promise<void> {
  const endedTrainerRoles = endedRoles.filter(({ role }) => trainerRoles.includes(role));
  for (const { teamId, memberId } of endedTrainerRoles) {
    const remainingRoles = db
      .selectFrom('teamRoles')
      .select('role')
      .where(eb => eb.and({ teamId, memberId }))
      .where('role', 'in', trainerRoles);
    await db
      .updateTable('activityAssignments')
      .set({ isFormer: true })
      .where(eb => eb.and({ teamId, memberId, role: 'trainer' }))
      .where(eb => eb.not(eb.exists(remainingRoles)))
      .execute();
  }
}

/**
 * Ends the sessions, inbox entries, duties and answers that `memberIds` and their parents no longer
 * qualify for, and notifies the duties' holders and assigners. Every path that changes a role or
 * ends a parent link, a team or an account calls it once, after its own writes. Returns the changed
 * activities.
 */
export async function reconcileMemberships(
  context: ChangeContext,
  memberIds: string[],
  { endedRoles = [] }: { endedRoles?: RoleKey[] } = {},
): Promise<ActivityChange[]> {
  const { db } = context;
  const affectedMemberIds = await lockMembersAndParents(db, memberIds);
  await revokeInactiveSessions(db, memberIds);
  await deleteInaccessibleEntries(context, affectedMemberIds);
  await markFormerTrainers(db, endedRoles);
  await syncPlayerPeriods(context, memberIds);
  const activityIds = await listAffectedActivityIds(context, affectedMemberIds);
  return applySavedChanges(context, await lockActivities(context, activityIds));
}
