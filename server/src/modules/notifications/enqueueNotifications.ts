import {
  groupBy,
  type Language,
  type NonEmptyArray,
  type NotificationTarget,
  type NotificationTopic,
} from '@stickside/contract';

import type { ChangeContext, ClubContext } from '../../context';
import type { NotificationKind } from '../../db/tables';
import { writeInBatches } from '../../db/writeInBatches';
import { addToInboxes, type InboxNotification } from './addToInboxes';
import { loadAudienceResolver, type Audience } from './audiences';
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

/** Something to notify `audience` of. The audience `club` is every device of the club, guests' too. */
interface Subject {
  audience: Audience | 'club';
  /** The members whose names are in the text. Deleting the account of one deletes the notification. */
  namedMemberIds?: string[];
}

export interface Notification extends NotificationContent, Subject {}

/** The members who are in the audiences of exactly the same `subjects`. */
interface RecipientGroup<Item> {
  subjects: NonEmptyArray<Item>;
  memberIds: string[];
  isClubWide: boolean;
}

function listMemberAudiences(subjects: Subject[]): Audience[] {
  return subjects.flatMap(({ audience }) => (audience === 'club' ? [] : audience));
}

async function groupRecipients<Item extends Subject>(
  context: ClubContext,
  subjects: Item[],
): Promise<RecipientGroup<Item>[]> {
  const listMemberIds = await loadAudienceResolver(context, listMemberAudiences(subjects));
  const entries = subjects.flatMap((subject, subjectIndex) =>
    subject.audience === 'club'
      ? []
      : listMemberIds(subject.audience).map(memberId => ({ memberId, subject, subjectIndex })),
  );
  const groupsByKey = new Map<string, RecipientGroup<Item>>();
  for (const [memberId, memberEntries] of groupBy(entries, entry => entry.memberId)) {
    const key = memberEntries.map(entry => entry.subjectIndex).join();
    const [firstEntry, ...otherEntries] = memberEntries;
    const group: RecipientGroup<Item> = groupsByKey.get(key) ?? {
      subjects: [firstEntry.subject, ...otherEntries.map(entry => entry.subject)],
      memberIds: [],
      isClubWide: false,
    };
    group.memberIds.push(memberId);
    groupsByKey.set(key, group);
  }
  const clubGroups = subjects
    .filter(subject => subject.audience === 'club')
    .map((subject): RecipientGroup<Item> => ({
      subjects: [subject],
      memberIds: [],
      isClubWide: true,
    }));
  return [...clubGroups, ...groupsByKey.values()];
}

/** Text that was cut inside an emoji has a lone surrogate, which jsonb refuses. UTF-8 encoding replaces it. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? Buffer.from(value).toString() : value;
}

export function serializeTexts(texts: NotificationContent['texts']): string {
  return JSON.stringify(texts, replaceLoneSurrogates);
}

function buildNotification(
  { subjects, ...recipients }: RecipientGroup<Subject>,
  { kind, topic, target, texts, pushExpiresAt }: NotificationContent,
): InboxNotification & { expiresAt?: Date } {
  return {
    ...recipients,
    kind,
    topic,
    target: JSON.stringify(target),
    texts: serializeTexts(texts),
    expiresAt: pushExpiresAt,
    audiences: listMemberAudiences(subjects),
    namedMemberIds: subjects.flatMap(({ namedMemberIds = [] }) => namedMemberIds),
  };
}

/**
 * Stores one notification for each member in the audiences of `subjects`, except the caller.
 * `buildContent` receives the subjects that concern a member, in their order. When the transaction
 * commits, the notifications are in the inboxes, and the worker sends their pushes.
 */
export async function enqueueNotifications<Item extends Subject>(
  context: ChangeContext,
  subjects: Item[],
  buildContent: (memberSubjects: NonEmptyArray<Item>) => NotificationContent,
): Promise<void> {
  const { db, club, caller } = context;
  if (subjects.length === 0) return;
  const groups = await groupRecipients(context, subjects);
  for (const memberId of groups.flatMap(group => group.memberIds)) {
    if (memberId !== caller?.memberId) context.notifiedMemberIds?.add(memberId);
  }
  const notifications = groups.map(group => buildNotification(group, buildContent(group.subjects)));
  await addToInboxes(context, notifications);
  const rows = notifications.map(({ kind, isClubWide, memberIds, target, texts, expiresAt }) => ({
    clubId: club.id,
    kind,
    isClubWide,
    memberIds,
    excludedMemberIds: caller ? [caller.memberId] : [],
    target,
    texts,
    expiresAt,
  }));
  await writeInBatches(rows, batch => db.insertInto('pendingNotifications').values(batch));
  await addFanOutJob(db);
}

export function enqueueNotification(
  context: ChangeContext,
  notification: Notification,
): Promise<void> {
  return enqueueNotifications(context, [notification], () => notification);
}
