import { defineRoute } from '../core/defineRoute';
import { currentMemberSchema } from '../models/member';

export const accountErrors = {};

export const accountRoutes = {
  getMe: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in member',
    access: 'member',
    response: currentMemberSchema,
  }),
};
