import { groupBy } from '@stickside/contract';

import type { Database } from '../../../db/database';
import type { MemberContext } from '../../../http/legacyContext';
import type { Audience as MemberAudience } from '../../notifications/audiences';
import { enqueueNotifications, type Notification } from '../../notifications/enqueueNotifications';
import type { ActivityRecord } from '../activityRecord';

export type Audience = Omit<MemberAudience, 'excludedMemberIds'>;

export interface ActivityNotification extends Notification {
  audience: Audience;
}

export interface RecipientGroup<Item> {
  items: Item[];
  memberIds: string[];
}

/** The teams, and the referees, substitutes, trainers and task assignees, all with their parents. */
export function getActivityAudience(...activities: ActivityRecord[]): Audience {
  const teamIds = activities.flatMap(({ sides }) => sides.map(side => side.teamId));
  const memberIds = activities.flatMap(({ assignments, assignedTasks }) => [
    ...assignments.map(assignment => assignment.memberId),
    ...assignedTasks.map(task => task.assigneeId),
  ]);
  return {
    teamIds: [...new Set(teamIds)],
    memberIds: [...new Set(memberIds)],
    includesParents: true,
  };
}

/** Loads what `audiences` refer to, and returns a function that lists the member ids of one. */
async function loadAudienceResolver(
  db: Database,
  audiences: Audience[],
): Promise<(audience: Audience) => string[]> {
  const teamRows = await db
    .selectFrom('teamAudience')
    .select(['teamId', 'memberId'])
    .where(eb =>
      eb('teamId', '=', eb.fn.any(eb.val(audiences.flatMap(({ teamIds = [] }) => teamIds)))),
    )
    .execute();
  const parentRows = await db
    .selectFrom('parentLinks')
    .select(['childId', 'parentId as memberId'])
    .where(eb =>
      eb('childId', '=', eb.fn.any(eb.val(audiences.flatMap(({ memberIds = [] }) => memberIds)))),
    )
    .execute();
  const rowsByTeamId = groupBy(teamRows, row => row.teamId);
  const rowsByChildId = groupBy(parentRows, row => row.childId);

  return ({ teamIds = [], memberIds = [], includesParents }) => {
    const rows = [
      ...teamIds.flatMap(teamId => rowsByTeamId.get(teamId) ?? []),
      ...(includesParents ? memberIds.flatMap(childId => rowsByChildId.get(childId) ?? []) : []),
    ];
    return [...new Set([...memberIds, ...rows.flatMap(row => row.memberId ?? [])])];
  };
}

/** Groups the members who are in the audiences of exactly the same `items`, kept in order. */
export async function groupRecipients<Item>(
  db: Database,
  items: Item[],
  getAudience: (item: Item) => Audience,
): Promise<RecipientGroup<Item>[]> {
  const listMemberIds = await loadAudienceResolver(
    db,
    items.map(item => getAudience(item)),
  );
  const entries = items.flatMap((item, itemIndex) =>
    listMemberIds(getAudience(item)).map(memberId => ({ memberId, item, itemIndex })),
  );
  const groupsByKey = new Map<string, RecipientGroup<Item>>();
  for (const [memberId, memberEntries] of groupBy(entries, entry => entry.memberId)) {
    const key = memberEntries.map(entry => entry.itemIndex).join();
    const group = groupsByKey.get(key) ?? {
      items: memberEntries.map(entry => entry.item),
      memberIds: [],
    };
    group.memberIds.push(memberId);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

/** Sends each member only the first of `notifications` that has them in its audience. */
export async function notifyOncePerMember(
  context: MemberContext,
  notifications: ActivityNotification[],
): Promise<void> {
  if (notifications.length <= 1) return enqueueNotifications(context, notifications, ([first]) => first);
  const groups = await groupRecipients(context.db, notifications, ({ audience }) => audience);
  const disjointNotifications = groups.flatMap(({ items: [first], memberIds }) =>
    first ? { ...first, audience: { memberIds } } : [],
  );
  return enqueueNotifications(context, disjointNotifications, ([first]) => first);
}
