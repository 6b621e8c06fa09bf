import { sql } from 'kysely';

import type { Language, NotificationKind, NotificationTarget } from '@stickside/contract';

import type { Database } from '../../db/database';
import { addFanOutJob } from '../../jobs/addJobs';

export interface MemberAudience {
  /** The members of these teams, and their players' parents. */
  teamIds?: string[];
  memberIds?: string[];
  /** Adds the parents of `memberIds`. */
  includesParents?: boolean;
  excludedMemberIds?: string[];
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notification {
  kind: NotificationKind;
  /** `club` is every device of the club, guests' too. */
  audience: 'club' | MemberAudience;
  target: NotificationTarget;
  texts: Record<Language, NotificationText>;
}

interface EnqueueContext {
  /** The transaction of the change. */
  db: Database;
  /** The actor, who is never notified. */
  caller: { club: { id: string }; memberId: string | null };
}

function buildRecord({ audience, ...notification }: Notification, actorId: string | null): object {
  const {
    teamIds = [],
    memberIds = [],
    includesParents = false,
    excludedMemberIds = [],
  }: MemberAudience = audience === 'club' ? {} : audience;
  return {
    ...notification,
    isClubWide: audience === 'club',
    teamIds,
    memberIds,
    includesParents,
    excludedMemberIds: actorId ? [...excludedMemberIds, actorId] : excludedMemberIds,
  };
}

/** Text that was cut inside an emoji has a lone surrogate, which jsonb refuses. UTF-8 encoding replaces it. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? Buffer.from(value).toString() : value;
}

/** Stores `notifications` with one insert. The worker sends them after the transaction commits. */
export async function enqueueNotifications(
  { db, caller }: EnqueueContext,
  notifications: Notification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const records = notifications.map(notification => buildRecord(notification, caller.memberId));
  await sql`
    insert into pending_notifications (club_id, kind, is_club_wide, team_ids, member_ids,
      includes_parents, excluded_member_ids, target, texts)
    select ${caller.club.id}, records.*
    from jsonb_to_recordset(${JSON.stringify(records, replaceLoneSurrogates)}) as records (
      kind notification_kind, "isClubWide" boolean, "teamIds" uuid[], "memberIds" uuid[],
      "includesParents" boolean, "excludedMemberIds" uuid[], target jsonb, texts jsonb)
  `.execute(db);
  await addFanOutJob(db);
}

export function enqueueNotification(
  context: EnqueueContext,
  notification: Notification,
): Promise<void> {
  return enqueueNotifications(context, [notification]);
}
