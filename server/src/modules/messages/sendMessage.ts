import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Message, TeamReference } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteContext } from '../../http/context';
import { HttpError } from '../../http/HttpError';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getAudienceTeam } from '../teams/getAudienceTeam';
import { buildMessage, findMessage, type MessageRow } from './messageQueries';

type Context = RouteContext<'sendMessage'>;

/**
 * Returns false when `id` exists. Under the team's lock, each message gets a later `createdAt` than
 * the one before, so none can appear behind a read marker or a page cursor.
 */
async function insertMessage(context: Context, id: string, teamId: string): Promise<boolean> {
  const { db, caller, now, body } = context;
  await db.selectFrom('teams').select('id').where('id', '=', teamId).forNoKeyUpdate().execute();
  const insertedRow = await db
    .insertInto('messages')
    .values({
      id,
      clubId: caller.club.id,
      teamId,
      authorId: caller.memberId,
      body: body.body,
      createdAt: sql`(
        select greatest(${now}, max(created_at) + interval '1 millisecond')
        from messages where team_id = ${teamId})`,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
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

export async function sendMessage(requestContext: Context): Promise<Message> {
  const team = await getAudienceTeam(requestContext, requestContext.params.id);
  const id = requestContext.body.id ?? randomUUID();
  return runInTransaction(requestContext, async context => {
    const isNew = await insertMessage(context, id, team.id);
    const row = await findMessage(context, id);
    if (row?.authorId !== context.caller.memberId || row.teamId !== team.id) {
      throw new HttpError('conflict', `id ${id} belongs to another message`);
    }
    if (isNew) await notifyTeam(context, team, row);
    return buildMessage(context, row);
  });
}
