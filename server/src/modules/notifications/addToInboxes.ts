import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { NotificationTopic } from '@stickside/contract';

import type { ChangeContext } from '../../context';
import type { NotificationKind } from '../../db/tables';
import { writeInBatches } from '../../db/writeInBatches';
import type { Audience } from './audiences';

export interface InboxNotification {
  kind: NotificationKind;
  topic: NotificationTopic | undefined;
  /** As JSON. */
  target: string;
  /** As JSON. */
  texts: string;
  audiences: Audience[];
  namedMemberIds: string[];
  /** The recipients, unless `isClubWide` is true. */
  memberIds: string[];
  isClubWide: boolean;
}

/** Omits duplicates: the notices of an import repeat a team's audience for each match. */
function serializeAudiences(audiences: Audience[]): string {
  const audiencesByJson = new Map(audiences.map(audience => [JSON.stringify(audience), audience]));
  return JSON.stringify([...audiencesByJson.values()]);
}

function unnestIds(ids: string[]) {
  return sql<string>`unnest(${ids}::uuid[])`;
}

/** Inserts the entries of all recipients with one statement, whose text is independent of their number. */
async function insertEntries(
  { db, club, caller, now }: ChangeContext,
  notifications: (InboxNotification & { id: string })[],
): Promise<void> {
  const clubWideIds = notifications.flatMap(({ id, isClubWide }) => (isClubWide ? id : []));
  const recipients = db
    .selectNoFrom([
      unnestIds(notifications.flatMap(({ id, memberIds }) => memberIds.map(() => id))).as('id'),
      unnestIds(notifications.flatMap(({ memberIds }) => memberIds)).as('memberId'),
    ])
    .unionAll(
      db
        .selectFrom('members')
        .select([unnestIds(clubWideIds).as('id'), 'members.id as memberId'])
        .where('clubId', '=', club.id)
        .where(eb => eb.lit(clubWideIds.length > 0)),
    );
  const entries = db
    .selectFrom(recipients.as('recipient'))
    .select(eb => ['id', 'memberId', eb.val(now).as('createdAt')])
    .where('memberId', 'is distinct from', caller?.memberId ?? null)
    // A join would be a quadratic nested loop while the statistics predate a member import.
    .where(eb =>
      eb(
        eb
          .selectFrom('members')
          .select(member => member.and({ clubId: club.id, status: 'active' }).as('isActiveInClub'))
          .whereRef('members.id', '=', 'recipient.memberId'),
        'is',
        true,
      ),
    );
  await db
    .insertInto('inboxEntries')
    .columns(['notificationId', 'memberId', 'createdAt'])
    .expression(entries)
    .execute();
}

/** Adds `notifications`, except chat messages, to the inbox of each active recipient but the caller. */
export async function addToInboxes(
  context: ChangeContext,
  notifications: InboxNotification[],
): Promise<void> {
  const { db, club, now } = context;
  const listedNotifications = notifications
    .filter(({ kind }) => kind !== 'message')
    .filter(({ isClubWide, memberIds }) => isClubWide || memberIds.length > 0)
    .map(notification => ({ ...notification, id: randomUUID() }));
  if (listedNotifications.length === 0) return;
  const rows = listedNotifications.map(({ id, kind, topic, target, texts, ...notification }) => ({
    id,
    kind,
    topic,
    target,
    texts,
    clubId: club.id,
    createdAt: now,
    audiences: serializeAudiences(notification.audiences),
    namedMemberIds: [...new Set(notification.namedMemberIds)],
  }));
  await writeInBatches(rows, batch => db.insertInto('notifications').values(batch));
  await insertEntries(context, listedNotifications);
}
