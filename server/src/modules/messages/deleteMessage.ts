import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed } from '../../errors';
import { getMessage } from './messageQueries';
import { canDeleteMessage } from './permissions';
import { closeReports } from './reports';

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
}
