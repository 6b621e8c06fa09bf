import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { RowCreation } from '@data/api/RowCreation';
import { invalidateRoutes } from '@data/query/routeQueries';
import { pickChangedFields } from '@domain/pickChangedFields';
import type { RouteInput, RouteName, RouteOutput } from '@stickside/contract';

import { useToast } from '../feedback';
import { useRuntime } from '../runtime';

/** Each create takes a client-made `id`. Its update takes the same fields and returns the same row. */
const updateRouteNames = {
  createContract: 'updateContract',
  createEvent: 'updateEvent',
  createHourEntry: 'updateHourEntry',
  createLocation: 'updateLocation',
  createMatch: 'updateMatch',
  createMember: 'updateMember',
  createNewsItem: 'updateNewsItem',
  createPoule: 'updatePoule',
  createSponsor: 'updateSponsor',
  createTask: 'updateTask',
  createTeam: 'updateTeam',
} as const satisfies Partial<Record<RouteName, RouteName>>;

type CreateRouteName = keyof typeof updateRouteNames;

interface CreateOrUpdateOptions<Name extends CreateRouteName> {
  /** The row to update. Without it a row is created. */
  id?: string;
  /** What the form started from. An update leaves out the fields that still have these values. */
  initialValues?: object;
  /** The path parameters and the query of the create. */
  createInput?: Omit<RouteInput<Name>, 'body'>;
  /** The routes whose data the save changes. By default all cached data becomes stale. */
  invalidates?: readonly RouteName[];
  onSuccess?: (row: RouteOutput<Name>) => void;
}

/** Returns a form's save function. A retry creates no second row, and a failure shows a toast. */
export function useCreateOrUpdate<Name extends CreateRouteName>(
  createRouteName: Name,
  { id, initialValues = {}, createInput, invalidates, onSuccess }: CreateOrUpdateOptions<Name>,
): (body: RouteInput<Name>['body']) => Promise<RouteOutput<Name>> {
  const { api, queryClient } = useRuntime();
  const { showErrorToast } = useToast();
  const [creation] = useState(() => new RowCreation());

  function sendRequest(name: RouteName, input: object): Promise<RouteOutput<Name>> {
    return api.request(name, input) as Promise<RouteOutput<Name>>;
  }

  function saveRow(body: object = {}): Promise<RouteOutput<Name>> {
    const updateRouteName = updateRouteNames[createRouteName];
    if (id) {
      return sendRequest(updateRouteName, {
        params: { id },
        body: pickChangedFields(initialValues, body),
      });
    }
    return creation.saveValues(body, {
      createRow: () =>
        sendRequest(createRouteName, { ...createInput, body: { ...body, id: creation.id } }),
      updateRow: () => sendRequest(updateRouteName, { params: { id: creation.id }, body }),
    });
  }

  return useMutation<RouteOutput<Name>, Error, RouteInput<Name>['body']>({
    mutationFn: saveRow,
    onSuccess(row) {
      onSuccess?.(row);
      invalidateRoutes(queryClient, invalidates);
    },
    onError: showErrorToast,
  }).mutateAsync;
}
