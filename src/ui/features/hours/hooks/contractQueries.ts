import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { contractRouteNames, rowCountRouteNames } from '@data/query/routeGroups';
import type {
  Contract,
  contractBodySchema,
  HourEntry,
  hourEntryBodySchema,
} from '@stickside/contract';
import {
  useDownloadMutation,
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
import { useRuntime } from '@ui/shared/runtime';

type ContractValues = z.output<typeof contractBodySchema>;
type HourEntryValues = z.output<typeof hourEntryBodySchema>;

/** Renews the document's signed URL, which is valid for an hour. */
const refetchIntervalMs = 30 * 60_000;

export function useContractsQuery(scope: 'club' | 'own'): RouteQuery<'listContracts'> {
  return useRouteQuery('listContracts', { query: { scope } });
}

export function useContractQuery(id: string): PagedRouteQuery<'getContract'> {
  return usePagedRouteQuery(
    'getContract',
    { params: { id }, query: {} },
    { refetchInterval: refetchIntervalMs },
  );
}

/** Updates contract `contractId`, or creates one when it is undefined. */
export function useSaveContractMutation(
  contractId: string | undefined,
): SaveMutation<ContractValues, Contract> {
  const { api } = useRuntime();
  return useSaveMutation({
    id: contractId,
    create: body => api.request('createContract', { body }),
    update: (id, body) => api.request('updateContract', { params: { id }, body }),
    invalidates: contractRouteNames,
  });
}

export function useDeleteContractMutation(onSuccess: () => void): RouteMutation<'deleteContract'> {
  return useRouteMutation('deleteContract', {
    // Omits `getContract`, whose refetch would get a 404.
    invalidates: [...rowCountRouteNames, 'listContracts'],
    onSuccess,
  });
}

interface SaveHourEntryOptions {
  contractId: string;
  /** The entry to update. Without it an entry is created. */
  entryId: string | undefined;
}

export function useSaveHourEntryMutation({
  contractId,
  entryId,
}: SaveHourEntryOptions): SaveMutation<HourEntryValues, HourEntry> {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { showToast } = useToast();
  return useSaveMutation({
    id: entryId,
    create: body => api.request('createHourEntry', { params: { id: contractId }, body }),
    update: (id, body) => api.request('updateHourEntry', { params: { id }, body }),
    invalidates: contractRouteNames,
    onSuccess: () => showToast({ message: t('hours.entrySaved') }),
  });
}

export function useDeleteHourEntryMutation(
  onSuccess: () => void,
): RouteMutation<'deleteHourEntry'> {
  return useRouteMutation('deleteHourEntry', { invalidates: contractRouteNames, onSuccess });
}

export function useExportHoursMutation(): RouteMutation<'createHoursExportLink'> {
  return useDownloadMutation('createHoursExportLink');
}
