import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useStore } from 'zustand';

import { hasErrorCode } from '@data/api/ApiError';
import { PotEntrySender, type PendingPotEntry } from '@data/PotEntrySender';
import { potRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import { hasSameEntries, isRound, type PotInput, type PotValues } from '@domain/pot';
import type { Pot, PotEntry } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { translateError } from '@ui/shared/i18n';
import { useCurrentMember, useRuntime } from '@ui/shared/runtime';

import { useVoidEntryMutation } from './potQueries';
import { usePotFormatters } from './usePotFormatters';

type EntryMutation<Result> = UseMutationResult<Result, Error, PotInput>;

function useEntrySender(): PotEntrySender {
  const runtime = useRuntime();
  const memberId = useCurrentMember().id;
  return useMemo(() => new PotEntrySender(runtime, memberId), [runtime, memberId]);
}

/** Sends an entry or a round and shows a toast with Undo. During a `retry` it stays listed as unconfirmed. */
export function useSendEntryMutation(requestType: 'create' | 'retry'): EntryMutation<PotEntry[]> {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { showToast } = useToast();
  const { formatAmount, formatEntry } = usePotFormatters();
  const sender = useEntrySender();
  const voidMutation = useVoidEntryMutation();
  const discardMutation = useDiscardEntryMutation();

  function formatError(error: Error, body: PotInput): string {
    if (isRound(body)) {
      if (hasErrorCode(error, 'drinkPriceChanged')) return t('pot.teamRound.priceChanged');
      if (hasErrorCode(error, 'notPotMember')) return t('pot.teamRound.memberLeft');
    } else if (hasErrorCode(error, 'drinkPriceChanged') && error.details.priceCents !== undefined) {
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
    mutationFn: (body: PotInput) => sender.sendEntries(body),
    onSuccess(entries, body) {
      const isVoided = entries.every(entry => entry.voided);
      const onPress = (): void =>
        isRound(body)
          ? discardMutation.mutate(body)
          : voidMutation.mutate({ params: { id: body.id } });
      showToast({
        message: t(isVoided ? 'pot.entryVoided' : 'pot.logged', { entry: formatEntry(body) }),
        action: entries.some(entry => entry.canVoid)
          ? { label: t('pot.undo'), onPress }
          : undefined,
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
    mutationFn: (body: PotInput) => sender.discardEntries(body),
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
 * Returns a sheet's `onSubmit`, whose calls together create one entry or round. After an unknown
 * outcome, equal values repeat the request, and edited values replace its entries.
 */
export function useSubmitEntry(teamId: string): (values: PotValues) => Promise<PotEntry[]> {
  const sender = useEntrySender();
  const sendMutation = useSendEntryMutation('create');
  const discardMutation = useDiscardEntryMutation();
  const unconfirmedAttempt = useRef<{ body: PotInput; isReplaced: boolean }>(undefined);
  return async values => {
    const attempt = unconfirmedAttempt.current;
    if (attempt && (attempt.isReplaced || !hasSameEntries(attempt.body, values))) {
      // A discard whose response is lost may have voided `body.id`, so that id is never sent again.
      attempt.isReplaced = true;
      await discardMutation.mutateAsync(attempt.body);
      unconfirmedAttempt.current = undefined;
    }
    const body = { ...values, teamId, id: unconfirmedAttempt.current?.body.id ?? uuid.v4() };
    return sendMutation.mutateAsync(body).finally(() => {
      if (sender.isPending(body.id)) unconfirmedAttempt.current = { body, isReplaced: false };
    });
  };
}

/** Returns the caller's entries in `pot` whose request has failed with an unknown outcome. */
export function useUnconfirmedEntries({ team, latestEntries }: Pot): PendingPotEntry[] {
  const sender = useEntrySender();
  const inFlightIds = useMutationState({
    filters: { mutationKey: ['potEntry', 'create'], status: 'pending' },
    select: ({ state }) => (state.variables as PotInput).id,
  });
  useEffect(() => {
    for (const entry of latestEntries) {
      const id = entry.roundId ?? entry.id;
      if (!inFlightIds.includes(id)) sender.removePendingEntry(id);
    }
  }, [sender, latestEntries, inFlightIds]);
  return useStore(sender.store).filter(
    ({ creatorId, body }) =>
      creatorId === sender.creatorId && body.teamId === team.id && !inFlightIds.includes(body.id),
  );
}
