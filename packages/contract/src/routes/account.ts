import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createListSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  languageSchema,
  phoneSchema,
} from '../core/fields';
import { currentMemberSchema } from '../models/member';
import { devicePlatformSchema } from '../models/notification';
import { emailCodeSchema } from './auth';

export const accountBodySchema = z
  .object({
    phone: allowBlank(phoneSchema),
    contactHidden: z.boolean(),
    language: languageSchema,
    photoFileId: idSchema.nullable(),
  })
  .partial();

const sessionSummarySchema = z.object({
  id: idSchema,
  isCurrent: z.boolean(),
  /** As sent to `verifyCode`. */
  deviceName: z.string().nullable(),
  /** Omitted until the session has registered a device. */
  platform: devicePlatformSchema.optional(),
  createdAt: instantSchema,
  /** Up to an hour before the session's latest request. */
  lastSeenAt: instantSchema,
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const accountRoutes = {
  getMe: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in member',
    access: 'member',
    response: currentMemberSchema,
  }),
  updateMe: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Edit the signed-in member',
    access: 'member',
    body: accountBodySchema,
    response: currentMemberSchema,
  }),
  requestEmailChange: defineRoute({
    method: 'POST',
    path: '/me/email/request-code',
    summary: 'E-mail a confirmation code to a new address',
    access: 'member',
    body: z.object({ email: emailSchema }),
  }),
  confirmEmailChange: defineRoute({
    method: 'POST',
    path: '/me/email/verify',
    summary: 'Change the e-mail address to the one that received the code, and end other sessions',
    access: 'member',
    body: z.object({
      email: emailSchema,
      code: emailCodeSchema,
      /** Also changes the address of the caller's children who have the caller's current one. */
      moveChildren: z.boolean().optional(),
    }),
    response: currentMemberSchema,
  }),
  listSessions: defineRoute({
    method: 'GET',
    path: '/me/sessions',
    summary: "List the member's sessions: the current one, then the most recently used",
    access: 'member',
    response: createListSchema(sessionSummarySchema),
  }),
  revokeSession: defineRoute({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: "End one of the member's sessions, and its device's notifications",
    access: 'member',
    params: idParamsSchema,
  }),
  deleteMe: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account. Pot entries and hours stay, anonymised.',
    access: 'member',
  }),
  getAccountDeletionPage: defineRoute({
    method: 'GET',
    path: '/account-deletion',
    summary: 'Read the web page that explains how to request account deletion',
    access: 'public',
    responseMediaType: 'text/html; charset=utf-8',
  }),
  getPrivacyPage: defineRoute({
    method: 'GET',
    path: '/privacy',
    summary: "Redirect (302) to the publisher's privacy policy, or read the built-in page",
    access: 'public',
    query: z.object({ redirected: z.stringbool().optional() }),
    responseMediaType: 'text/html; charset=utf-8',
  }),
};

export type AccountChanges = z.output<typeof accountRoutes.updateMe.body>;

export type EmailConfirmation = z.output<typeof accountRoutes.confirmEmailChange.body>;
