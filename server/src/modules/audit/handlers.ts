import type { auditRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { listAuditEntries } from './listAuditEntries';

export const auditHandlers: RouteHandlers<typeof auditRoutes> = {
  listAuditEntries: (context, { query }) => listAuditEntries(context, query),
};
