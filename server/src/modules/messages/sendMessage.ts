import { sql } from 'kysely';

import type { Message, TeamReference } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import type { RouteContext } from '../../http/legacyContext';
import { getAudienceTeam, lockTeam } from '../directory/teamQueries';
import { enqueueNotification } from '../notifications/enqueueNotifications';
import { buildMessage, getMessage, type MessageRow } from './messageQueries';

type Context = RouteContext<'sendMessage'>;

/**
 * Under the team's lock, each message gets a later `createdAt` than the one before, so none can
 * appear behind a read marker or a page cursor.
 */
async function insertMessage(
  context: Context,
  teamId: string,
): ReturnType<typeof insertIdempotently> {
  const { db, caller, now, body } = context;
  await lockTeam(context, teamId);
  const values = {
    id: body.id,
    clubId: caller.club.id,
    teamId,
    authorId: caller.memberId,
    body: body.body,
    createdAt: sql<Date>`(
        select greatest(${now}, max(created_at) + interval '1 millisecond')
        from messages where team_id = ${teamId})`,
  };
  return insertIdempotently(db, 'messages', values, ['authorId', 'teamId']);
}

async function notifyTeam(
  context: Context,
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

export async function sendMessage(context: Context): Promise<Message> {
  const team = await getAudienceTeam(context, context.params.id);
  const { id, isInserted } = await insertMessage(context, team.id);
  const row = await getMessage(context, id);
  if (isInserted) await notifyTeam(context, team, row);
  return buildMessage(context, row);
}
