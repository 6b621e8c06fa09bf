import { useTranslation } from 'react-i18next';

import { potRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import {
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
  type PagedRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

import { usePotFormatters } from './usePotFormatters';

/** Polling fetches other members' entries, and `voidableUntil` by the server's clock. */
const refetchIntervalMs = 30_000;

export function usePotsQuery(): RouteQuery<'listPots'> {
  return useRouteQuery('listPots', {});
}

export function usePotQuery(teamId: string): RouteQuery<'getPot'> {
  return useRouteQuery(
    'getPot',
    { params: { id: teamId } },
    { refetchInterval: refetchIntervalMs },
  );
}

export function usePotEntriesQuery(teamId: string): PagedRouteQuery<'listPotEntries'> {
  return usePagedRouteQuery('listPotEntries', { params: { id: teamId }, query: {} });
}

export function useSetPricesMutation(): RouteMutation<'setPotPrices'> {
  return useRouteMutation('setPotPrices', { invalidates: potRouteNames });
}

export function useVoidEntryMutation(): RouteMutation<'voidPotEntry'> {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { showToast, showErrorToast } = useToast();
  const { formatEntry } = usePotFormatters();
  return useRouteMutation('voidPotEntry', {
    invalidates: potRouteNames,
    onSuccess: entry => showToast({ message: t('pot.entryVoided', { entry: formatEntry(entry) }) }),
    onError(error) {
      showErrorToast(error);
      // After `voidPeriodEnded`, the refetch clears the entry's `voidableUntil`.
      invalidateRoutes(queryClient, potRouteNames);
    },
  });
}
