import { sql } from 'kysely';

import type { Message, MessageInput, TeamReference } from '@stickside/contract';

import type { ChangeContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { getAudienceTeam, lockTeam } from '../directory/teamQueries';
import { enqueueNotification } from '../notifications/enqueueNotifications';
import { buildMessage, getMessage, type MessageRow } from './messageQueries';

/**
 * Under the team's lock, each message gets a later `createdAt` than the one before, so none can
 * precede an existing `readUntil` or page cursor.
 */
async function insertMessage(
  context: MemberContext<Transaction>,
  teamId: string,
  input: MessageInput,
): ReturnType<typeof insertIdempotently> {
  const { db, club, caller, now } = context;
  await lockTeam(context, teamId);
  const createdAt = db
    .selectFrom('messages')
    .select(({ fn }) =>
      sql<Date>`greatest(${now}, ${fn.max('createdAt')} + interval '1 millisecond')`.as(
        'createdAt',
      ),
    )
    .where('teamId', '=', teamId);
  const values = { ...input, clubId: club.id, teamId, authorId: caller.memberId, createdAt };
  return insertIdempotently(db, 'messages', values, ['authorId', 'teamId']);
}

async function notifyTeam(
  context: ChangeContext,
  team: TeamReference,
  message: MessageRow,
): Promise<void> {
  const blocks = await context.db
    .selectFrom('memberBlocks')
    .select('blockerId')
    .where('blockedId', '=', message.authorId)
    .execute();
  const text = { title: team.name, body: `${message.authorName}: ${message.body}` };
  await enqueueNotification(context, {
    kind: 'message',
    audience: { teamIds: [team.id], excludedMemberIds: blocks.map(block => block.blockerId) },
    target: { type: 'conversation', id: team.id },
    texts: { nl: text, en: text },
  });
}

export async function sendMessage(
  context: MemberContext<Transaction>,
  teamId: string,
  input: MessageInput,
): Promise<Message> {
  const team = await getAudienceTeam(context, teamId);
  const { id, isInserted } = await insertMessage(context, team.id, input);
  const row = await getMessage(context, id);
  if (isInserted) await notifyTeam(context, team, row);
  return buildMessage(context, row);
}
