import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { assertAllowed } from '../../errors';
import { getMessage } from './messageQueries';
import { canDeleteMessage } from './permissions';
import { closeReports } from './reports';

async function incrementRevision(db: Transaction, teamId: string): Promise<void> {
  await db
    .insertInto('conversationRevisions')
    .values({ teamId })
    .onConflict(conflict =>
      conflict
        .column('teamId')
        .doUpdateSet(eb => ({ revision: eb('conversationRevisions.revision', '+', 1) })),
    )
    .execute();
}

/** A reported message keeps its row and its reports, without its author and text. */
export async function deleteAuthorMessages(db: Transaction, authorId: string): Promise<void> {
  // The update locks the messages, so the next statement sees every report of them.
  const rows = await db
    .updateTable('messages')
    .set({ authorId: null, body: '', isDeleted: true })
    .where('authorId', '=', authorId)
    .returning(['id', 'teamId'])
    .execute();
  const messageIds = rows.map(row => row.id);
  const reports = await db
    .updateTable('messageReports')
    .set({ messageBody: '' })
    .where('messageId', '=', matchAnyId(messageIds))
    .returning('messageId')
    .execute();
  const unreportedIds = messageIds.filter(id => !reports.some(report => report.messageId === id));
  await db.deleteFrom('messages').where('id', '=', matchAnyId(unreportedIds)).execute();
  // Sorted, so that concurrent calls lock the revisions in the same order.
  const teamIds = new Set(rows.map(row => row.teamId).sort());
  for (const teamId of teamIds) await incrementRevision(db, teamId);
}

export async function deleteMessage(
  context: MemberContext<Transaction>,
  messageId: string,
): Promise<void> {
  const { db, caller } = context;
  const message = await getMessage(context, messageId);
  const closedReportCount = caller.isAdmin ? await closeReports(context, message.id) : 0;
  const isAdminRetry = caller.isAdmin && message.isDeleted;
  assertAllowed(
    canDeleteMessage(caller, message) || closedReportCount > 0 || isAdminRetry,
    `delete message ${message.id}`,
  );
  await db
    .updateTable('messages')
    .set({ body: '', isDeleted: true })
    .where('id', '=', message.id)
    .execute();
  if (!message.isDeleted) await incrementRevision(db, message.teamId);
}
