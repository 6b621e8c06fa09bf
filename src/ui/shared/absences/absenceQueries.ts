import { useState } from 'react';
import uuid from 'react-native-uuid';

import { absenceRouteNames } from '@data/query/routeGroups';
import type { AbsenceGroup } from '@domain/absences/absenceGroups';
import type { AbsencePeriodInput } from '@stickside/contract';

import { useRouteMutation, useRouteQuery, type RouteMutation, type RouteQuery } from '../api';

export function useAbsencePeriodsQuery(): RouteQuery<'listAbsencePeriods'> {
  return useRouteQuery('listAbsencePeriods', {});
}

/** Reads what saving `values` for `group`, or as new periods, would change. */
export function useAbsencePreviewQuery(
  group: AbsenceGroup | undefined,
  values: Omit<AbsencePeriodInput, 'reason'>,
): RouteQuery<'createAbsencePeriods'> {
  return useRouteQuery(
    group ? 'updateAbsencePeriods' : 'createAbsencePeriods',
    { query: { dryRun: 'true' }, body: { ...values, ...(group && { ids: group.ids }) } },
    { staleTime: 0 },
  );
}

/** Returns a function that applies `changes` to `group`, or without one creates periods from `values`. */
export function useSaveAbsence(
  group: AbsenceGroup | undefined,
  onSuccess: () => void,
): (values: AbsencePeriodInput, changes: Partial<AbsencePeriodInput>) => Promise<unknown> {
  const [idempotencyKey] = useState(() => uuid.v4());
  const options = { invalidates: absenceRouteNames, onSuccess };
  const createMutation = useRouteMutation('createAbsencePeriods', options);
  const updateMutation = useRouteMutation('updateAbsencePeriods', options);
  return (values, changes) =>
    group
      ? updateMutation.mutateAsync({ body: { ...changes, ids: group.ids } })
      : createMutation.mutateAsync({ body: { ...values, idempotencyKey } });
}

export function useDeleteAbsenceMutation(): RouteMutation<'deleteAbsencePeriod'> {
  return useRouteMutation('deleteAbsencePeriod', { invalidates: absenceRouteNames });
}
