import { compareNames, type RouteOutput, type TeamReference } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { getAudienceTeam } from '../directory/teamQueries';
import {
  buildMessage,
  getMessage,
  isUnblockedSql,
  messagesSql,
  newestFirstSql,
  type MessageRow,
} from './messageQueries';

/** The message columns are those of the last message, and null in an empty conversation. */
type ConversationRow = { team: TeamReference; unreadCount: number } & (
  MessageRow | Record<keyof MessageRow, null>
);

const selectConversations = definePreparedQuery<
  [clubId: string, memberId: string],
  ConversationRow
>(
  'selectConversations',
  `select
    json_build_object('id', teams.id, 'name', teams.name) as team,
    last_message.*,
    (select count(*) from messages
      where team_id = teams.id and created_at > coalesce(reads.read_until, '-infinity')
        and author_id <> $2 and not is_deleted and ${isUnblockedSql}) as "unreadCount"
  from teams
  left join conversation_reads reads on reads.member_id = $2 and reads.team_id = teams.id
  left join lateral (
    ${messagesSql} and team_id = teams.id and not is_deleted and ${isUnblockedSql}
    ${newestFirstSql} limit 1
  ) last_message on true
  where teams.club_id = $1 and not is_archived
    and teams.id = any(array(select team_id from team_audience where member_id = $2))`,
);

function compareConversations(first: ConversationRow, second: ConversationRow): number {
  const ageDifferenceMs = (second.createdAt?.getTime() ?? 0) - (first.createdAt?.getTime() ?? 0);
  return ageDifferenceMs || compareNames(first.team.name, second.team.name);
}

export async function listConversations(
  context: MemberContext,
): Promise<RouteOutput<'listConversations'>> {
  const { db, caller } = context;
  const rows = await selectConversations(db, caller.club.id, caller.memberId);
  return {
    items: rows.sort(compareConversations).map(row => ({
      team: row.team,
      lastMessage: row.id === null ? null : buildMessage(context, row),
      unreadCount: row.unreadCount,
    })),
    totalUnreadCount: rows.reduce((totalCount, row) => totalCount + row.unreadCount, 0),
  };
}

/** The read marker only moves forward, so a delayed request cannot make messages unread. */
export async function markMessagesRead(context: RouteContext<'markMessagesRead'>): Promise<void> {
  const { db, caller, params } = context;
  const { teamId, createdAt: readUntil } = await getMessage(context, params.id);
  await getAudienceTeam(context, teamId);
  await db
    .insertInto('conversationReads')
    .values({ clubId: caller.club.id, memberId: caller.memberId, teamId, readUntil })
    .onConflict(conflict =>
      conflict
        .columns(['memberId', 'teamId'])
        .doUpdateSet({ readUntil })
        .where('conversationReads.readUntil', '<', readUntil),
    )
    .execute();
}
