import { assertAllowed } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { getMessage } from './messageQueries';
import { canDeleteMessage } from './permissions';
import { closeReports } from './reports';

export async function deleteMessage(context: RouteContext<'deleteMessage'>): Promise<void> {
  const { db, caller, params } = context;
  const message = await getMessage(context, params.id);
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
