import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isNonRetryableError } from '@data/api/ApiError';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { PotEntry, RouteInput } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useCurrentMember, useRuntime } from '@ui/shared/runtime';

import { potRouteNames } from '../potRouteNames';
import { useEntryIds } from './useEntryIds';
import { usePotFormatters } from './usePotFormatters';
import { useVoidEntry } from './useVoidEntry';

type NewEntry = Omit<RouteInput<'createPotEntry'>['body'], 'id' | 'teamId'>;

/** Logs an entry and offers Undo. An equal entry after a failed request is sent with the same id. */
export function useLogEntry(teamId: string): UseMutationResult<PotEntry, Error, NewEntry> {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const callerId = useCurrentMember().id;
  const { showToast, showErrorToast } = useToast();
  const { formatEntry } = usePotFormatters();
  const { reserveId, releaseId } = useEntryIds();
  const voidEntry = useVoidEntry();

  async function logEntry(newEntry: NewEntry): Promise<PotEntry> {
    const { kind, units, amountCents, memberId = callerId } = newEntry;
    const { id, isRetry } = reserveId(
      [callerId, teamId, memberId, kind, units, amountCents].join(),
    );
    try {
      const entry = await api.request('createPotEntry', { body: { ...newEntry, id, teamId } });
      releaseId(id);
      // The earlier request was saved and has been voided since, so this one is a new entry.
      if (isRetry && entry.voided) return await logEntry(newEntry);
      showToast({
        message: t(isRetry ? 'pot.loggedOnce' : 'pot.logged', { entry: formatEntry(entry) }),
        action: { label: t('pot.undo'), onPress: () => voidEntry(id) },
      });
      return entry;
    } catch (error) {
      if (isNonRetryableError(error)) releaseId(id);
      throw error;
    } finally {
      // A request without a response may have been saved too.
      invalidateRoutes(queryClient, potRouteNames);
    }
  }

  return useMutation<PotEntry, Error, NewEntry>({ mutationFn: logEntry, onError: showErrorToast });
}
