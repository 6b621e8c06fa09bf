import type { Message } from '@stickside/contract';

import { getMemberPhotoUrl } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import { slicePage, type PageCursor } from '../../db/paging';
import { requireFound } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { canDeleteMessage } from './permissions';

const pageSize = 40;

export interface MessageRow {
  id: string;
  teamId: string;
  authorId: string;
  authorName: string;
  authorPhotoFileId: string | null;
  body: string;
  createdAt: Date;
  isDeleted: boolean;
}

/** Selects the `MessageRow`s of the club `$1`. */
export const messagesSql = `
  select
    messages.id, team_id as "teamId", body, messages.created_at as "createdAt",
    is_deleted as "isDeleted", author_id as "authorId", authors.name as "authorName",
    authors.photo_file_id as "authorPhotoFileId"
  from messages join members authors on authors.id = author_id
  where messages.club_id = $1`;

/** Holds for a message whose author the member `$2` has not blocked. */
export const isUnblockedSql =
  'author_id not in (select blocked_id from member_blocks where blocker_id = $2)';

export const newestFirstSql = 'order by messages.created_at desc, messages.id desc';

const selectMessage = definePreparedQuery<[clubId: string, messageId: string], MessageRow>(
  'selectMessage',
  `${messagesSql} and messages.id = $2`,
);

const selectMessagePage = definePreparedQuery<
  [clubId: string, memberId: string, teamId: string, cursorInstant?: Date, cursorId?: string],
  MessageRow
>(
  'selectMessagePage',
  `${messagesSql} and ${isUnblockedSql} and team_id = $3
    and (messages.created_at, messages.id) < (coalesce($4::timestamptz, 'infinity'), $5::uuid)
  ${newestFirstSql} limit ${pageSize + 1}`,
);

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

export async function getMessage(
  { db, caller }: MemberContext,
  messageId: string,
): Promise<MessageRow> {
  const [row] = await selectMessage(db, caller.club.id, messageId);
  return requireFound(row, `message ${messageId}`);
}

/** Returns the messages that precede `cursor`, newest first. */
export async function loadMessagePage(
  context: MemberContext,
  teamId: string,
  cursor?: PageCursor,
): Promise<{ items: Message[]; nextCursor?: string }> {
  const { club, memberId } = context.caller;
  const { rows, nextCursor } = slicePage(
    await selectMessagePage(context.db, club.id, memberId, teamId, cursor?.instant, cursor?.id),
    pageSize,
    row => ({ instant: row.createdAt, id: row.id }),
  );
  return { items: rows.map(row => buildMessage(context, row)), nextCursor };
}
