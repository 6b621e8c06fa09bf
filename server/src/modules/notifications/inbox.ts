import {
  inboxDayCount,
  inboxPageSize,
  type Language,
  type NotificationTarget,
  type NotificationTopic,
  type RouteOutput,
} from '@stickside/contract';

import type { BaseContext, MemberContext } from '../../context';
import { compileOnce, type GetPlaceholder } from '../../db/compileOnce';
import { matchAnyId } from '../../db/expressions';
import { slicePage, type PageCursor } from '../../db/paging';
import type { NotificationContent } from './enqueueNotifications';

const retentionMs = inboxDayCount * 24 * 60 * 60_000;

/** The inbox lists the notifications that were created after the returned instant. */
export function getRetentionStart(now: Date): Date {
  return new Date(now.getTime() - retentionMs);
}

const selectUnreadCount = compileOnce(
  (db, getPlaceholder: GetPlaceholder<{ memberId: string; retentionStart: Date }>) =>
    db
      .selectFrom('inboxEntries')
      .select(eb => eb.fn.countAll<number>().as('unreadCount'))
      .where('memberId', '=', getPlaceholder('memberId'))
      .where(eb => eb('isRead', '=', eb.lit(false)))
      .where('createdAt', '>', getPlaceholder('retentionStart')),
);

export async function countUnreadNotifications(
  { db, now }: BaseContext,
  memberId: string,
): Promise<number> {
  const [row] = await selectUnreadCount(db, { memberId, retentionStart: getRetentionStart(now) });
  return row?.unreadCount ?? 0;
}

/** Returns the language of the session's pushes: its device's, or else the member's. */
async function getSessionLanguage({ db, caller }: MemberContext): Promise<Language> {
  const { language } = await db
    .selectFrom('members')
    .leftJoin('devices', join => join.on('devices.sessionId', '=', caller.sessionId))
    .select(eb => eb.fn.coalesce('devices.language', 'members.language').as('language'))
    .where('members.id', '=', caller.memberId)
    .executeTakeFirstOrThrow();
  return language;
}

/** Selects the caller's entries, newest first. */
function selectEntries({ db, caller, now }: MemberContext) {
  return db
    .selectFrom('inboxEntries as entry')
    .innerJoin('notifications', 'notifications.id', 'entry.notificationId')
    .where('entry.memberId', '=', caller.memberId)
    .where('entry.createdAt', '>', getRetentionStart(now))
    .orderBy('entry.createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc');
}

function listEntryRows(context: MemberContext, cursor: PageCursor | undefined) {
  const query = selectEntries(context)
    .select(['id', 'kind', 'topic', 'target', 'texts', 'isRead', 'entry.createdAt'])
    .limit(inboxPageSize + 1);
  if (!cursor) return query.execute();
  const cursorSequenceNumber = context.db
    .selectFrom('notifications')
    .select('sequenceNumber')
    .where('id', '=', cursor.id);
  return query
    .where('entry.createdAt', '<=', cursor.instant)
    .where(eb =>
      eb('entry.createdAt', '<', cursor.instant).or('sequenceNumber', '<', cursorSequenceNumber),
    )
    .execute();
}

export async function listNotifications(
  context: MemberContext,
  options: { language?: Language; cursor?: PageCursor },
): Promise<RouteOutput<'listNotifications'>> {
  const [entryRows, unreadCount, language] = await Promise.all([
    listEntryRows(context, options.cursor),
    countUnreadNotifications(context, context.caller.memberId),
    options.language ?? getSessionLanguage(context),
  ]);
  const { rows, nextCursor } = slicePage(entryRows, inboxPageSize, ({ id, createdAt }) => ({
    id,
    instant: createdAt,
  }));
  const items = rows.map(({ topic, target, texts, createdAt, ...row }) => ({
    ...row,
    ...(texts as unknown as NotificationContent['texts'])[language],
    topic: topic as NotificationTopic | null,
    data: target as NotificationTarget,
    createdAt: createdAt.toISOString(),
  }));
  return { items, unreadCount, nextCursor };
}

/** Marks the caller's entries that match each given filter as read. Unknown `ids` are ignored. */
export async function markNotificationsRead(
  context: MemberContext,
  { ids, data }: { ids?: string[]; data?: NotificationTarget },
): Promise<RouteOutput<'markNotificationsRead'>> {
  const { db, caller } = context;
  let statement = db
    .updateTable('inboxEntries')
    .set({ isRead: true })
    .where(eb => eb.and({ memberId: caller.memberId, isRead: false }));
  if (ids) statement = statement.where('notificationId', '=', matchAnyId(ids));
  if (data) {
    // An earlier push with the same `data` may never have reached the phone.
    const newestId = selectEntries(context)
      .select('id')
      .where('target', '=', JSON.stringify(data))
      .limit(1);
    statement = statement.where('notificationId', '=', newestId);
  }
  await statement.execute();
  return { unreadCount: await countUnreadNotifications(context, caller.memberId) };
}
