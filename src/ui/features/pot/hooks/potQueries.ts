import { useTranslation } from 'react-i18next';

import { createAttemptsSchema } from '@data/api/createRowOnce';
import { potRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import { defineStoredValue } from '@data/storage/DeviceStorage';
import type { PotEntry, RouteInput } from '@stickside/contract';
import {
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  type PagedRouteQuery,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useCurrentMember, useRuntime } from '@ui/shared/runtime';

import { usePotFormatters } from './usePotFormatters';

type EntryValues = Omit<RouteInput<'createPotEntry'>['body'], 'id' | 'teamId'>;

/** Polling fetches other members' entries, and `voidableUntil` by the server's clock. */
const refetchIntervalMs = 30_000;

const entryRetryPeriodMs = 60 * 60_000;

const storedEntryAttempts = defineStoredValue({
  key: 'unconfirmedPotEntries',
  schema: createAttemptsSchema,
  defaultValue: [],
});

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

/** Creates an entry and shows a toast with Undo. Equal values after a failure reuse the entry's id. */
export function useCreateEntryMutation(teamId: string): SaveMutation<EntryValues, PotEntry> {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const callerId = useCurrentMember().id;
  const { showToast } = useToast();
  const { formatEntry } = usePotFormatters();
  const voidMutation = useVoidEntryMutation();
  const createMutation = useSaveMutation<EntryValues, PotEntry>({
    create: values => api.request('createPotEntry', { body: { ...values, teamId } }),
    persistence: {
      storedAttempts: storedEntryAttempts,
      getRequestKey: ({ memberId = callerId, kind, units, amountCents }) =>
        [callerId, teamId, memberId, kind, units, amountCents].join(),
      retryPeriodMs: entryRetryPeriodMs,
    },
    invalidates: potRouteNames,
    async onSuccess(entry, { values, isRetry }) {
      if (isRetry && entry.voided) {
        // The reused id belongs to an entry that was saved and then voided, so `values` need a new id.
        await createMutation.mutateAsync(values);
        return;
      }
      showToast({
        message: t(isRetry ? 'pot.loggedOnce' : 'pot.logged', { entry: formatEntry(entry) }),
        action: {
          label: t('pot.undo'),
          onPress: () => voidMutation.mutate({ params: { id: entry.id } }),
        },
      });
    },
  });
  return createMutation;
}
