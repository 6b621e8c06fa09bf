import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore } from 'zustand';

import { createRowOnce, type CreateAttempts } from '@data/api/createRowOnce';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { RouteName } from '@stickside/contract';

import { useRuntime } from '../runtime';
import { useErrorFeedback } from './useErrorFeedback';

interface SaveOptions<Values, Row> {
  /** The row to update. Without it a row is created. */
  id?: string;
  create: (body: Values & { id: string }) => Promise<Row>;
  /** Without it, each successful save and each change of `values` creates another row. */
  update?: (id: string, changes: Partial<Values>, values: Values) => Promise<Row>;
  /** The routes whose data the save changes. A failed request may have changed it too. */
  invalidates: readonly RouteName[];
  /** The save stays pending until a returned promise settles. */
  onSuccess?: (row: Row, values: Values) => unknown;
  /** Replaces the default toast. */
  onError?: (error: Error) => void;
}

interface Submission<Values> {
  values: Values;
  changes?: Partial<Values>;
}

export interface SaveMutation<Values, Row> {
  /** For a form's `onSubmit`. An update sends only `changes`. It rejects when the save fails. */
  mutateAsync: (values: Values, changes?: Partial<Values>) => Promise<Row>;
  /** For a press handler. */
  mutate: (values: Values) => void;
  isPending: boolean;
}

/** Creates or updates a row. A retry creates no second row, and a failure shows a toast. */
export function useSaveMutation<Values extends Record<string, unknown>, Row>({
  id,
  create,
  update,
  invalidates,
  onSuccess,
  onError,
}: SaveOptions<Values, Row>): SaveMutation<Values, Row> {
  const { queryClient } = useRuntime();
  const [attemptStore] = useState(() => createStore<CreateAttempts>()(() => []));

  async function saveRow({ values, changes }: Submission<Values>): Promise<Row> {
    if (id && update) {
      if (!changes) throw new Error(`The update of id=${id} requires changes`);
      return update(id, changes, values);
    }
    return createRowOnce({
      attemptStore,
      requestKey: JSON.stringify(values),
      createRow: newId => create({ ...values, id: newId }),
      updateRow: update && (newId => update(newId, values, values)),
    });
  }

  const { mutate, mutateAsync, isPending } = useMutation<Row, Error, Submission<Values>>({
    mutationFn: saveRow,
    onSuccess: (row, { values }) => onSuccess?.(row, values),
    ...useErrorFeedback(onError),
    onSettled: () => invalidateRoutes(queryClient, invalidates),
  });
  return {
    mutate: values => mutate({ values }),
    mutateAsync: (values, changes) => mutateAsync({ values, changes }),
    isPending,
  };
}
