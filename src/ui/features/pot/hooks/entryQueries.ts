import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useStore } from 'zustand';

import { hasErrorCode } from '@data/api/ApiError';
import { PotEntrySender, type PendingPotEntry } from '@data/PotEntrySender';
import { potRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import { isSameEntry, type EntryValues } from '@domain/pot';
import type { Pot, PotEntry, PotEntryInput } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { translateError } from '@ui/shared/i18n';
import { useCurrentMember, useRuntime } from '@ui/shared/runtime';

import { useVoidEntryMutation } from './potQueries';
import { usePotFormatters } from './usePotFormatters';

type EntryMutation<Result> = UseMutationResult<Result, Error, PotEntryInput>;

function useEntrySender(): PotEntrySender {
  const runtime = useRuntime();
  const memberId = useCurrentMember().id;
  return useMemo(() => new PotEntrySender(runtime, memberId), [runtime, memberId]);
}

/** Sends an entry and shows a toast with Undo. During a `retry` the entry stays listed as unconfirmed. */
export function useSendEntryMutation(requestType: 'create' | 'retry'): EntryMutation<PotEntry> {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { showToast } = useToast();
  const { formatAmount, formatEntry } = usePotFormatters();
  const sender = useEntrySender();
  const voidMutation = useVoidEntryMutation();

  function formatError(error: Error, body: PotEntryInput): string {
    if (hasErrorCode(error, 'drinkPriceChanged') && error.details.priceCents !== undefined) {
      return t('pot.priceChanged', {
        drink: formatEntry({ kind: body.kind }),
        amount: formatAmount(error.details.priceCents),
      });
    }
    return sender.isPending(body.id) && !hasErrorCode(error, 'offline')
      ? t('pot.entryUnconfirmed', { entry: formatEntry(body) })
      : translateError(t, error);
  }

  return useMutation({
    mutationKey: ['potEntry', requestType],
    mutationFn: (body: PotEntryInput) => sender.sendEntry(body),
    onSuccess(entry) {
      const onPress = (): void => voidMutation.mutate({ params: { id: entry.id } });
      showToast({
        message: t(entry.voided ? 'pot.entryVoided' : 'pot.logged', { entry: formatEntry(entry) }),
        action: entry.canVoid ? { label: t('pot.undo'), onPress } : undefined,
      });
    },
    onError: (error, body) => showToast({ kind: 'error', message: formatError(error, body) }),
    onSettled: () => invalidateRoutes(queryClient, potRouteNames),
  });
}

export function useDiscardEntryMutation(): EntryMutation<void> {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { showToast, showErrorToast } = useToast();
  const { formatEntry } = usePotFormatters();
  const sender = useEntrySender();
  return useMutation({
    mutationFn: (body: PotEntryInput) => sender.discardEntry(body.id),
    onSuccess: (_result, body) =>
      showToast({ message: t('pot.entryDiscarded', { entry: formatEntry(body) }) }),
    onError(error, body) {
      if (!hasErrorCode(error, 'voidPeriodEnded')) showErrorToast(error);
      else showToast({ kind: 'error', message: t('pot.entryFinal', { entry: formatEntry(body) }) });
    },
    onSettled: () => invalidateRoutes(queryClient, potRouteNames),
  });
}

/**
 * Returns a sheet's `onSubmit`, whose calls together create one entry. After an unknown outcome,
 * equal values repeat the request, and edited values replace its entry.
 */
export function useSubmitEntry(teamId: string): (values: EntryValues) => Promise<PotEntry> {
  const sender = useEntrySender();
  const sendMutation = useSendEntryMutation('create');
  const discardMutation = useDiscardEntryMutation();
  const unconfirmedBody = useRef<PotEntryInput>(undefined);
  return async values => {
    if (unconfirmedBody.current && !isSameEntry(unconfirmedBody.current, values)) {
      await discardMutation.mutateAsync(unconfirmedBody.current);
      unconfirmedBody.current = undefined;
    }
    const body = { ...values, teamId, id: unconfirmedBody.current?.id ?? uuid.v4() };
    return sendMutation.mutateAsync(body).finally(() => {
      if (sender.isPending(body.id)) unconfirmedBody.current = body;
    });
  };
}

/** Returns the caller's entries in `pot` whose request has failed with an unknown outcome. */
export function useUnconfirmedEntries({ team, latestEntries }: Pot): PendingPotEntry[] {
  const sender = useEntrySender();
  const inFlightIds = useMutationState({
    filters: { mutationKey: ['potEntry', 'create'], status: 'pending' },
    select: ({ state }) => (state.variables as PotEntryInput).id,
  });
  useEffect(() => {
    for (const { id } of latestEntries) {
      if (!inFlightIds.includes(id)) sender.removePendingEntry(id);
    }
  }, [sender, latestEntries, inFlightIds]);
  return useStore(sender.store).filter(
    ({ creatorId, body }) =>
      creatorId === sender.creatorId && body.teamId === team.id && !inFlightIds.includes(body.id),
  );
}
