import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import {
  compareNames,
  maxUnreadCount,
  type Conversation,
  type RouteOutput,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { QueryRow } from '../../db/database';
import { countRows } from '../../db/expressions';
import { getAudienceTeam, selectAudienceTeams } from '../directory/teamQueries';
import {
  buildMessage,
  getMessage,
  selectBlockedMemberIds,
  selectRevision,
  selectVisibleMessages,
} from './messageQueries';
import { countReportedMessages } from './reports';

function selectConversations(context: MemberContext) {
  const { caller } = context;
  return selectAudienceTeams(context)
    .leftJoin('conversationReads as reads', join =>
      join.onRef('reads.teamId', '=', 'teams.id').on('reads.memberId', '=', caller.memberId),
    )
    .select(eb => [
      'teams.id',
      'teams.name',
      jsonObjectFrom(
        selectVisibleMessages(context)
          .where('messages.teamId', '=', eb.ref('teams.id'))
          .where('isDeleted', 'is', false)
          .limit(sql.lit(1)),
      ).as('lastMessage'),
      selectRevision(context, eb.ref('teams.id')).as('revision'),
      countRows(
        context.db.selectFrom(
          eb
            .selectFrom('messages')
            .select('messages.id')
            .whereRef('messages.teamId', '=', 'teams.id')
            .where('createdAt', '>', eb.fn.coalesce('reads.readUntil', sql<Date>`'-infinity'`))
            .where('isDeleted', 'is', false)
            .where('authorId', '<>', caller.memberId)
            .where('authorId', 'not in', selectBlockedMemberIds(context))
            .orderBy('messages.createdAt', 'desc')
            .limit(sql.lit(maxUnreadCount))
            .as('unreadMessages'),
        ),
      ).as('unreadCount'),
    ]);
}

function buildConversation(
  context: MemberContext,
  { id, name, lastMessage, unreadCount, revision }: QueryRow<typeof selectConversations>,
): Conversation {
  return {
    team: { id, name },
    lastMessage:
      lastMessage &&
      buildMessage(context, { ...lastMessage, createdAt: new Date(lastMessage.createdAt) }),
    unreadCount,
    revision,
  };
}

function getLastMessageTimeMs({ lastMessage }: Conversation): number {
  return lastMessage ? Date.parse(lastMessage.createdAt) : 0;
}

function compareConversations(first: Conversation, second: Conversation): number {
  const ageDifferenceMs = getLastMessageTimeMs(second) - getLastMessageTimeMs(first);
  return ageDifferenceMs || compareNames(first.team.name, second.team.name);
}

export async function listConversations(
  context: MemberContext,
): Promise<RouteOutput<'listConversations'>> {
  const rows = await selectConversations(context).execute();
  return {
    items: rows.map(row => buildConversation(context, row)).sort(compareConversations),
    totalUnreadCount: rows.reduce((totalCount, row) => totalCount + row.unreadCount, 0),
    reportedMessageCount: context.caller.isAdmin ? await countReportedMessages(context) : undefined,
  };
}

/** `readUntil` only increases, so a delayed request cannot make messages unread. */
export async function markMessagesRead(context: MemberContext, messageId: string): Promise<void> {
  const { db, club, caller } = context;
  const { teamId, createdAt: readUntil } = await getMessage(context, messageId);
  await getAudienceTeam(context, teamId);
  await db
    .insertInto('conversationReads')
    .values({ clubId: club.id, memberId: caller.memberId, teamId, readUntil })
    .onConflict(conflict =>
      conflict
        .columns(['memberId', 'teamId'])
        .doUpdateSet({ readUntil })
        .where('conversationReads.readUntil', '<', readUntil),
    )
    .execute();
}
