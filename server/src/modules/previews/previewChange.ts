import {
  compareByName,
  maxPreviewItemCount,
  type AdminChange,
  type ChangePreview,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { formatActivityName } from '../activities/notifications/describeActivity';
import {
  pairActivities,
  subtractAssignments,
  subtractTasks,
  type ActivityChange,
} from '../activities/records/ActivityChange';
import { listActivitiesById } from '../activities/records/activityQueries';
import { deleteLocation } from '../locations/deleteLocation';
import { updateLocation } from '../locations/saveLocation';
import { deactivateMember } from '../members/memberStatus';
import { deleteParentLink } from '../members/parentLinks';
import { deleteTeam } from '../teams/deleteTeam';
import { updateTeam } from '../teams/saveTeam';
import { addTeamRole, removeTeamRole } from '../teams/teamRoles';

async function changeRoles(
  context: MemberContext<Transaction>,
  { teamId, memberId, addedRoles, removedRoles }: Extract<AdminChange, { type: 'changeRoles' }>,
): Promise<void> {
  for (const role of addedRoles) await addTeamRole(context, { teamId, memberId, role });
  for (const role of removedRoles) await removeTeamRole(context, { teamId, memberId, role });
}

function applyChange(context: MemberContext<Transaction>, change: AdminChange): Promise<unknown> {
  switch (change.type) {
    case 'deactivateMember':
      return deactivateMember(context, change.id);
    case 'deleteParentLink':
      return deleteParentLink(context, { parentId: change.parentId, childId: change.childId });
    case 'changeRoles':
      return changeRoles(context, change);
    case 'archiveTeam':
      return updateTeam(context, change.id, { isArchived: true });
    case 'deleteTeam':
      return deleteTeam(context, change.id);
    case 'moveLocation':
      return updateLocation(context, change.id, { parentId: change.parentId });
    case 'deleteLocation':
      return deleteLocation(context, change.id);
  }
}

async function listSortedMembers({ db }: ClubContext, memberIds: Set<string>) {
  const members = await db
    .selectFrom('members')
    .select(['name', 'status'])
    .where('id', '=', matchAnyId([...memberIds]))
    .execute();
  return members.sort(compareByName);
}

function listEndedDuties(
  { club }: ClubContext,
  { before, after }: ActivityChange,
): ChangePreview['endedDuties'] {
  if (!before) return [];
  const activity = {
    activityName: formatActivityName(club, before),
    startsAt: before.startsAt.toISOString(),
  };
  return [
    ...subtractTasks(before, after).map(({ title, assigneeName }) => ({
      ...activity,
      type: 'task' as const,
      title,
      memberName: assigneeName ?? '',
    })),
    ...subtractAssignments(before, after).map(({ role, name }) => ({
      ...activity,
      type: role,
      memberName: name,
    })),
  ];
}

/** Applies `change` and reads its result. `activityIds` includes the deleted activities. */
async function simulateChange(context: MemberContext<Transaction>, change: AdminChange) {
  const notifiedMemberIds = new Set<string>();
  const changedActivityIds = new Set<string>();
  const removedEmailMemberIds = new Set<string>();
  const transaction = {
    ...context,
    notifiedMemberIds,
    changedActivityIds,
    removedEmailMemberIds,
  };
  await applyChange(transaction, change);
  const activityIds = [...changedActivityIds];
  return {
    activityIds,
    changedActivities: await listActivitiesById(transaction, activityIds),
    notifiedMembers: await listSortedMembers(transaction, notifiedMemberIds),
    removedEmailMembers: await listSortedMembers(transaction, removedEmailMemberIds),
  };
}

/** Returns the consequences of `change`, as the functions that save it produce them. */
export async function previewChange(
  context: MemberContext,
  change: AdminChange,
): Promise<ChangePreview> {
  const { activityIds, changedActivities, notifiedMembers, removedEmailMembers } =
    await runInTransaction(context, transaction => simulateChange(transaction, change), {
      dryRun: true,
    });
  // A member who is no longer active has no session, and so receives no notification.
  const notifiedNames = notifiedMembers.flatMap(({ name, status }) =>
    status === 'active' ? name : [],
  );
  const activities = await listActivitiesById(context, activityIds);
  const duties = pairActivities(activities, changedActivities)
    .flatMap(activityChange => listEndedDuties(context, activityChange))
    // A series has a trainer assignment for each week, which would displace the other duties.
    .sort((first, second) => Number(first.type === 'trainer') - Number(second.type === 'trainer'));
  return {
    endedDuties: duties.slice(0, maxPreviewItemCount),
    endedDutyCount: duties.length,
    notifiedNames: notifiedNames.slice(0, maxPreviewItemCount),
    notifiedCount: notifiedNames.length,
    removedEmailNames: removedEmailMembers.map(({ name }) => name),
  };
}
