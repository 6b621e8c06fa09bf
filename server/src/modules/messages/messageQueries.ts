import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Message, RouteOutput } from '@stickside/contract';

import { getMemberPhotoUrl } from '../../access/fileUrls';
import type { ClubContext, MemberContext } from '../../context';
import type { QueryRow } from '../../db/database';
import { collectArray } from '../../db/expressions';
import { slicePage, type PageCursor } from '../../db/paging';
import { requireFound } from '../../errors';
import { getAudienceTeam } from '../directory/teamQueries';
import { canDeleteMessage } from './permissions';

const pageSize = 40;

/** Omits the rows without an author, which exist only for their reports. */
function selectMessages({ db, club }: ClubContext) {
  return db
    .selectFrom('messages')
    .innerJoin('members as authors', 'authors.id', 'messages.authorId')
    .select(['messages.id', 'messages.teamId', 'body', 'createdAt', 'isDeleted'])
    .select([
      'authors.id as authorId',
      'authors.name as authorName',
      'authors.photoFileId as authorPhotoFileId',
    ])
    .where('messages.clubId', '=', club.id);
}

export type MessageRow = QueryRow<typeof selectMessages>;

export function selectBlockedMemberIds({ db, caller }: MemberContext) {
  return db.selectFrom('memberBlocks').select('blockedId').where('blockerId', '=', caller.memberId);
}

/** Hashes the conversation's deletion counter and the caller's blocks. */
export function selectRevision(
  context: MemberContext,
  teamId: Expression<string> | string,
): RawBuilder<string> {
  const revision = context.db
    .selectFrom('conversationRevisions')
    .select('revision')
    .where('conversationRevisions.teamId', '=', teamId);
  const blockedIds = collectArray(selectBlockedMemberIds(context).orderBy('blockedId'));
  return sql`md5(concat(${revision}, ${blockedIds}))`;
}

/** Selects the messages whose author the caller has not blocked, newest first. */
export function selectVisibleMessages(context: MemberContext) {
  return selectMessages(context)
    .where('authorId', 'not in', selectBlockedMemberIds(context))
    .orderBy('messages.createdAt', 'desc')
    .orderBy('messages.id', 'desc');
}

export function buildMessage(context: MemberContext, row: MessageRow): Message {
  const isOwn = row.authorId === context.caller.memberId;
  return {
    ...row,
    author: {
      id: row.authorId,
      name: row.authorName,
      photoUrl: getMemberPhotoUrl(context, row.authorPhotoFileId),
    },
    createdAt: row.createdAt.toISOString(),
    isOwn,
    canDelete: !row.isDeleted && canDeleteMessage(context.caller, row),
    canReport: !row.isDeleted && !isOwn,
  };
}

export async function getMessage(context: ClubContext, messageId: string): Promise<MessageRow> {
  const row = await selectMessages(context).where('messages.id', '=', messageId).executeTakeFirst();
  return requireFound(row, `message ${messageId}`);
}

/** Returns a page of the messages that precede `cursor`, newest first. */
export async function listMessages(
  context: MemberContext,
  teamId: string,
  cursor?: PageCursor,
): Promise<RouteOutput<'listMessages'>> {
  const team = await getAudienceTeam(context, teamId);
  // Read before the messages, so that a concurrent deletion changes the next response's revision.
  const { revision, messageRulesAcceptedAt } = await context.db
    .selectFrom('members')
    .select(['messageRulesAcceptedAt', selectRevision(context, teamId).as('revision')])
    .where('id', '=', context.caller.memberId)
    .executeTakeFirstOrThrow();
  let messages = selectVisibleMessages(context)
    .where('teamId', '=', teamId)
    .limit(sql.lit(pageSize + 1));
  if (cursor) {
    messages = messages.where(eb =>
      eb(eb.refTuple('createdAt', 'messages.id'), '<', eb.tuple(cursor.instant, cursor.id)),
    );
  }
  const { rows, nextCursor } = slicePage(await messages.execute(), pageSize, row => ({
    instant: row.createdAt,
    id: row.id,
  }));
  return {
    team,
    revision,
    hasAcceptedRules: messageRulesAcceptedAt !== null,
    items: rows.map(row => buildMessage(context, row)),
    nextCursor,
  };
}
