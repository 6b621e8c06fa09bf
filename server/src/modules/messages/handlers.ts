import type { messageRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { parseCursor } from '../../db/paging';
import type { RouteHandlers } from '../../http/routeHandlers';
import { acceptMessageRules } from './acceptMessageRules';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { listConversations, markMessagesRead } from './conversations';
import { deleteMessage } from './deleteMessage';
import { listMessages } from './messageQueries';
import { dismissMessageReports, listReportedMessages, reportMessage } from './reports';
import { sendMessage } from './sendMessage';

export const messageHandlers: RouteHandlers<typeof messageRoutes> = {
  listConversations,
  listMessages: (context, { params, query }) =>
    listMessages(context, params.id, parseCursor(query.cursor)),
  acceptMessageRules,
  sendMessage: (context, { params, body }) =>
    runInTransaction(context, transaction => sendMessage(transaction, params.id, body)),
  markMessagesRead: (context, { params }) => markMessagesRead(context, params.id),
  deleteMessage: (context, { params }) =>
    runInTransaction(context, transaction => deleteMessage(transaction, params.id)),
  reportMessage: (context, { params, body }) =>
    runInTransaction(context, transaction => reportMessage(transaction, params.id, body)),
  listReportedMessages: async context => ({ items: await listReportedMessages(context) }),
  dismissMessageReports: (context, { params }) =>
    runInTransaction(context, transaction => dismissMessageReports(transaction, params.id)),
  listBlockedMembers: async context => ({ items: await listBlockedMembers(context) }),
  blockMember: (context, { params }) => blockMember(context, params.id),
  unblockMember: (context, { params }) => unblockMember(context, params.id),
};
