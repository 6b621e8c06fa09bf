import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createListSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../core/fields';
import { memberReferenceSchema, memberSummarySchema } from '../models/member';
import { teamReferenceSchema } from '../models/team';

export const maxMessageLength = 2000;

const messageBodySchema = z.object({
  /** Made by the client, so that a retried request posts once. */
  id: idSchema.optional(),
  body: createTextSchema(maxMessageLength),
});

export const messageReportBodySchema = z.object({
  reason: allowBlank(createTextSchema(500)).optional(),
});

const messageSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  author: memberSummarySchema,
  /** Empty when `isDeleted`. */
  body: z.string(),
  /** Increases strictly within a conversation. */
  createdAt: instantSchema,
  isDeleted: z.boolean(),
  isOwn: z.boolean(),
  canDelete: z.boolean(),
  /** Whether the caller may report the message and block its author. */
  canReport: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

const conversationSchema = z.object({
  team: teamReferenceSchema,
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const reportedMessageSchema = z.object({
  /** The message's id. */
  id: idSchema,
  team: teamReferenceSchema,
  author: memberReferenceSchema,
  /** The text as it was reported, also when the author or the staff have deleted it since. */
  body: z.string(),
  createdAt: instantSchema,
  isDeleted: z.boolean(),
  reports: z.array(
    z.object({
      reporter: memberReferenceSchema,
      reason: z.string().nullable(),
      createdAt: instantSchema,
    }),
  ),
});
export type ReportedMessage = z.infer<typeof reportedMessageSchema>;

export const messageErrors = {
  selfModeration: 422,
};

export const messageRoutes = {
  listConversations: defineRoute({
    method: 'GET',
    path: '/conversations',
    summary: "List the conversations of the caller's teams, most recent first",
    access: 'member',
    module: 'chat',
    response: createListSchema(conversationSchema).extend({ totalUnreadCount: z.int() }),
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/teams/:id/messages',
    summary: "List a team's messages, newest first; poll the first page with its ETag",
    access: 'member',
    module: 'chat',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema).extend({ team: teamReferenceSchema }),
  }),
  sendMessage: defineRoute({
    method: 'POST',
    path: '/teams/:id/messages',
    summary: "Post a message in a team's conversation",
    access: 'member',
    module: 'chat',
    params: idParamsSchema,
    body: messageBodySchema,
    response: messageSchema,
  }),
  markMessagesRead: defineRoute({
    method: 'POST',
    path: '/messages/:id/read',
    summary: 'Mark a conversation as read, up to and including this message',
    access: 'member',
    module: 'chat',
    params: idParamsSchema,
  }),
  deleteMessage: defineRoute({
    method: 'DELETE',
    path: '/messages/:id',
    summary: "Erase a message's text; an admin's deletion also closes its reports",
    access: 'member',
    module: 'chat',
    params: idParamsSchema,
  }),
  reportMessage: defineRoute({
    method: 'POST',
    path: '/messages/:id/reports',
    summary: 'Report a message to the admins',
    access: 'member',
    module: 'chat',
    params: idParamsSchema,
    body: messageReportBodySchema,
  }),
  listReportedMessages: defineRoute({
    method: 'GET',
    path: '/reported-messages',
    summary: 'List the messages that have open reports, most recently reported first',
    access: 'admin',
    module: 'chat',
    response: createListSchema(reportedMessageSchema),
  }),
  dismissMessageReports: defineRoute({
    method: 'DELETE',
    path: '/messages/:id/reports',
    summary: "Close a message's reports and keep the message",
    access: 'admin',
    module: 'chat',
    params: idParamsSchema,
  }),
  listBlockedMembers: defineRoute({
    method: 'GET',
    path: '/blocked-members',
    summary: 'List the members whom the caller has blocked',
    access: 'member',
    module: 'chat',
    response: createListSchema(memberSummarySchema),
  }),
  blockMember: defineRoute({
    method: 'PUT',
    path: '/blocked-members/:id',
    summary: "Withhold a member's messages and their notifications from the caller",
    access: 'member',
    module: 'chat',
    params: idParamsSchema,
  }),
  unblockMember: defineRoute({
    method: 'DELETE',
    path: '/blocked-members/:id',
    summary: "Show a blocked member's messages again",
    access: 'member',
    module: 'chat',
    params: idParamsSchema,
  }),
};
