import { sql } from 'kysely';

import type {
  Language,
  NonEmptyArray,
  NotificationTarget,
  NotificationTopic,
} from '@stickside/contract';

import type { ChangeContext } from '../../context';
import type { NotificationKind } from '../../db/tables';
import { writeInBatches } from '../../db/writeInBatches';
import { addToInboxes, type InboxNotification } from './addToInboxes';
import {
  groupRecipients,
  listMemberAudiences,
  type RecipientGroup,
  type Subject,
} from './groupRecipients';
import { addFanOutJob } from './pushJobs';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationContent {
  kind: NotificationKind;
  target: NotificationTarget;
  /** Selects the icon in the inbox, which otherwise follows from `kind` and `target.type`. */
  topic?: NotificationTopic;
  texts: Record<Language, NotificationText>;
  /** A push that is still pending at this instant is dropped. The inbox keeps the notification. */
  pushExpiresAt?: Date;
}

export interface Notification extends NotificationContent, Subject {}

/** The content for one group, with `target` and `texts` as JSON. */
type GroupNotification = RecipientGroup<Subject> &
  Omit<NotificationContent, 'target' | 'texts'> &
  Record<'target' | 'texts', string>;

/** Text that was cut inside an emoji has a lone surrogate, which jsonb rejects. UTF-8 encoding replaces it. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? Buffer.from(value).toString() : value;
}

export function serializeTexts(texts: NotificationContent['texts']): string {
  return JSON.stringify(texts, replaceLoneSurrogates);
}

function buildInboxNotification(notification: GroupNotification): InboxNotification {
  const { kind, topic, target, texts, isClubWide, subjects } = notification;
  return {
    kind,
    topic,
    target,
    texts,
    isClubWide,
    memberIds: notification.inboxMemberIds,
    audiences: listMemberAudiences(subjects),
    namedMemberIds: subjects.flatMap(({ namedMemberIds = [] }) => namedMemberIds),
  };
}

function buildPendingRow({ club, caller }: ChangeContext, notification: GroupNotification) {
  const { kind, target, texts, isClubWide, followerDevices, excludedDeviceIds } = notification;
  return {
    clubId: club.id,
    kind,
    target,
    texts,
    isClubWide,
    memberIds: notification.pushMemberIds,
    excludedMemberIds: caller ? [caller.memberId] : [],
    followerDeviceIds: followerDevices.map(device => device.id),
    // The generated type of an array column does not allow its null elements.
    followerSessionIds: sql<string[]>`${followerDevices.map(device => device.sessionId)}`,
    excludedDeviceIds,
    expiresAt: notification.pushExpiresAt,
  };
}

/**
 * Stores one notification for each recipient in the audiences of `subjects`, except the caller.
 * `buildContent` receives a recipient's subjects in their order, first those as a member and then
 * those as a follower. When the transaction commits, the notifications are in the inboxes, and the
 * worker sends their pushes.
 */
export async function enqueueNotifications<Item extends Subject>(
  context: ChangeContext,
  subjects: Item[],
  buildContent: (recipientSubjects: NonEmptyArray<Item>) => NotificationContent,
): Promise<void> {
  const { db, caller } = context;
  if (subjects.length === 0) return;
  const groups = await groupRecipients(context, subjects);
  if (groups.length === 0) return;
  for (const memberId of groups.flatMap(group => group.pushMemberIds)) {
    if (memberId !== caller?.memberId) context.notifiedMemberIds?.add(memberId);
  }
  const notifications = groups.map((group): GroupNotification => {
    const { target, texts, ...content } = buildContent(group.subjects);
    return { ...content, ...group, target: JSON.stringify(target), texts: serializeTexts(texts) };
  });
  await addToInboxes(context, notifications.map(buildInboxNotification));
  const rows = notifications.map(notification => buildPendingRow(context, notification));
  await writeInBatches(rows, batch => db.insertInto('pendingNotifications').values(batch));
  await addFanOutJob(db);
}

export function enqueueNotification(
  context: ChangeContext,
  notification: Notification,
): Promise<void> {
  return enqueueNotifications(context, [notification], () => notification);
}
