import type { AuditLogFilter } from '@stickside/contract';
import { usePagedRouteQuery, type PagedRouteQuery } from '@ui/shared/api';

export function useAuditEntriesQuery(query: AuditLogFilter): PagedRouteQuery<'listAuditEntries'> {
  return usePagedRouteQuery('listAuditEntries', { query }, { keepsPreviousData: true });
}
