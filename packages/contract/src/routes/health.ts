import { defineRoute } from '../core/defineRoute';

export const healthRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server reaches its database',
    access: 'public',
  }),
};
