import type { messageRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { parseCursor } from '../../db/paging';
import type { RouteHandlers } from '../../http/legacyContext';
import { getAudienceTeam } from '../directory/teamQueries';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { listConversations, markMessagesRead } from './conversations';
import { deleteMessage } from './deleteMessage';
import { getMessage, loadMessagePage } from './messageQueries';
import { closeReports, listReportedMessages, reportMessage } from './reports';
import { sendMessage } from './sendMessage';

export const messageHandlers: RouteHandlers<typeof messageRoutes> = {
  listConversations,
  sendMessage: context => runInTransaction(context, sendMessage),
  markMessagesRead,
  deleteMessage: context => runInTransaction(context, deleteMessage),
  reportMessage,
  listReportedMessages,
  listBlockedMembers,
  blockMember,
  unblockMember,

  async listMessages(context) {
    const team = await getAudienceTeam(context, context.params.id);
    const page = await loadMessagePage(context, team.id, parseCursor(context.query.cursor));
    return { ...page, team };
  },

  async dismissMessageReports(context) {
    const message = await getMessage(context, context.params.id);
    await closeReports(context, message.id);
  },
};
