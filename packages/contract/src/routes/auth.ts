import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { emailSchema, idSchema, languageSchema } from '../core/fields';
import { clubSchema } from '../models/club';
import { currentMemberSchema } from '../models/member';

export const emailCodeLength = 6;

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'invalidCode');

/** One of the members who share an address; `memberChoiceRequired` lists them in `members`. */
export interface MemberChoice {
  id: string;
  name: string;
  clubName: string;
}

export const authErrors = {
  codeIncorrect: 422,
  codeExpired: 422,
  codeAttemptsExceeded: 429,
  memberChoiceRequired: 409,
};

export const authRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/auth/request-code',
    summary: 'E-mail a sign-in code. The response does not reveal whether the address is known.',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema.optional() }),
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: emailCodeSchema,
      memberId: idSchema.optional(),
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
