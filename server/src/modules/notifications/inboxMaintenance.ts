import { sql } from 'kysely';

import type { NotificationTarget } from '@stickside/contract';

import type { BaseContext, ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId, matchAnyRow } from '../../db/expressions';
import { loadAudienceResolver, type Audience } from './audiences';
import { serializeTexts, type NotificationContent } from './enqueueNotifications';
import { getRetentionStart } from './inbox';

async function deleteInactiveMemberEntries(
  { db }: BaseContext,
  memberIds: string[],
): Promise<void> {
  const inactiveIds = db
    .selectFrom('members')
    .select('id')
    .where('id', '=', matchAnyId(memberIds))
    .where('status', '<>', 'active');
  await db.deleteFrom('inboxEntries').where('memberId', '=', matchAnyRow(inactiveIds)).execute();
}

/** Omits the current transaction's notifications, which report the change that ends the membership. */
async function listEarlierNotifications({ db }: BaseContext<Transaction>, memberIds: string[]) {
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('inboxEntries', 'notificationId', 'notifications.id')
    .select(eb => [
      'id',
      'audiences',
      eb.fn.agg<string[]>('array_agg', ['memberId']).as('recipientIds'),
    ])
    .where('memberId', '=', matchAnyId(memberIds))
    .where(eb => eb('transactionId', '<>', eb.fn<number>('txid_current')))
    .groupBy('id')
    .orderBy('id')
    .execute();
  return rows.map(row => ({ ...row, audiences: row.audiences as Audience[] }));
}

/** Deletes each entry of `memberIds` whose member is inactive, or has left one of its audiences. */
export async function deleteInaccessibleEntries(
  context: ClubContext<Transaction>,
  memberIds: string[],
): Promise<void> {
  await deleteInactiveMemberEntries(context, memberIds);
  const notifications = await listEarlierNotifications(context, memberIds);
  if (notifications.length === 0) return;
  const listMemberIds = await loadAudienceResolver(
    context,
    notifications.flatMap(({ audiences }) => audiences),
  );
  for (const { id, audiences, recipientIds } of notifications) {
    const memberIdSets = audiences.map(audience => new Set(listMemberIds(audience)));
    const formerRecipientIds = recipientIds.filter(recipientId =>
      memberIdSets.some(memberIdSet => !memberIdSet.has(recipientId)),
    );
    if (formerRecipientIds.length === 0) continue;
    await context.db
      .deleteFrom('inboxEntries')
      .where('notificationId', '=', id)
      .where('memberId', '=', matchAnyId(formerRecipientIds))
      .execute();
  }
}

/** Deletes the notifications whose text has the name of `memberId` from every inbox. */
export async function deleteNotificationsNaming(
  { db, club }: ClubContext,
  memberId: string,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('clubId', '=', club.id)
    .where(eb => eb(sql.val(memberId), '=', eb.fn.any('namedMemberIds')))
    .execute();
}

export async function deleteTargetNotifications(
  { db, club }: ClubContext,
  target: NotificationTarget,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where(eb => eb.and({ clubId: club.id, target: JSON.stringify(target) }))
    .execute();
}

/** Replaces the texts of the stored notifications about `target`. It sends no push. */
export async function updateTargetNotifications(
  { db, club }: ClubContext,
  { target, texts }: NotificationContent,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ texts: serializeTexts(texts) })
    .where(eb => eb.and({ clubId: club.id, target: JSON.stringify(target) }))
    .execute();
}

export async function deleteExpiredNotifications({ db, now }: BaseContext): Promise<void> {
  await db.deleteFrom('notifications').where('createdAt', '<=', getRetentionStart(now)).execute();
}
