import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { allowBlank, emailSchema, idSchema, languageSchema, phoneSchema } from '../core/fields';
import { currentMemberSchema } from '../models/member';
import { emailCodeSchema } from './auth';

export const accountBodySchema = z
  .object({
    phone: allowBlank(phoneSchema),
    contactHidden: z.boolean(),
    language: languageSchema,
    photoFileId: idSchema.nullable(),
  })
  .partial();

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
    summary: 'Change the e-mail address to the one that received the code',
    access: 'member',
    body: z.object({ email: emailSchema, code: emailCodeSchema }),
    response: currentMemberSchema,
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
};

export type AccountChanges = z.output<typeof accountRoutes.updateMe.body>;

export type EmailConfirmation = z.output<typeof accountRoutes.confirmEmailChange.body>;
