import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createTextSchema, emailSchema, idSchema, languageSchema } from '../core/fields';
import { clubSchema } from '../models/club';
import { currentMemberSchema } from '../models/member';

export const emailCodeLength = 6;

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${emailCodeLength}}$`), 'invalidCode');

export const maxDeviceNameLength = 100;

export const authErrors = {
  codeIncorrect: 422,
  codeExpired: 422,
  codeAttemptsExceeded: 429,
};

export const authRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/auth/request-code',
    summary:
      'E-mail a sign-in code for each member with the address, without revealing whether there is one',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema.optional() }),
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token of its member',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: emailCodeSchema,
      /** When set, the code of any other member gets `forbidden`. */
      memberId: idSchema.optional(),
      /** Identifies the session in `listSessions`. */
      deviceName: createTextSchema(maxDeviceNameLength).optional(),
      language: languageSchema.optional(),
    }),
    response: z.object({ token: z.string(), member: currentMemberSchema, club: clubSchema }),
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session and unlink its device',
    access: 'member',
  }),
};

export type SignInCodeRequest = z.output<typeof authRoutes.requestCode.body>;
export type SignInCredentials = z.output<typeof authRoutes.verifyCode.body>;
