import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore } from 'zustand';

import { createRowOnce, type CreateAttempts, type SaveResult } from '@data/api/createRowOnce';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { StoredValue } from '@data/storage/DeviceStorage';
import { createChangeTracker } from '@domain/createChangeTracker';
import type { RouteName } from '@stickside/contract';

import { useToast } from '../feedback';
import { useRuntime } from '../runtime';

/** Stores the attempts on the device, so that a retry after a restart has the same id. */
interface AttemptPersistence<Values> {
  /** Its `schema` is `createAttemptsSchema`. */
  storedAttempts: StoredValue<CreateAttempts>;
  getRequestKey: (values: Values) => string;
  retryPeriodMs: number;
}

interface SaveOptions<Values, Row> {
  /** The row to update. Without it a row is created. */
  id?: string;
  /** For a form that passes no `changes`: what `values` are compared with. It is read once, at mount. */
  initialValues?: NoInfer<Partial<Values>>;
  create: (body: Values & { id: string }) => Promise<Row>;
  /** Without it, each successful save and each change of `values` creates another row. */
  update?: (id: string, changes: Partial<Values>, values: Values) => Promise<Row>;
  persistence?: AttemptPersistence<Values>;
  /** The routes whose data the save changes. A failed request may have changed it too. */
  invalidates: readonly RouteName[];
  /** The save stays pending until a returned promise settles. */
  onSuccess?: (row: Row, attempt: { values: Values; isRetry: boolean }) => unknown;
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
  initialValues,
  create,
  update,
  persistence,
  invalidates,
  onSuccess,
  onError,
}: SaveOptions<Values, Row>): SaveMutation<Values, Row> {
  const { queryClient, services, storage } = useRuntime();
  const { showErrorToast } = useToast();
  const [memoryStore] = useState(() => createStore<CreateAttempts>()(() => []));
  const [trackChanges] = useState(
    () => initialValues && createChangeTracker<Values>(initialValues),
  );

  async function saveRow({
    values,
    changes = trackChanges?.(values),
  }: Submission<Values>): Promise<SaveResult<Row>> {
    if (id && update) {
      if (!changes) throw new Error(`The update of id=${id} requires changes or initialValues`);
      const row = await update(id, changes, values);
      return { row, isRetry: false };
    }
    return createRowOnce({
      attemptStore: persistence ? storage.getStore(persistence.storedAttempts) : memoryStore,
      requestKey: persistence?.getRequestKey(values) ?? JSON.stringify(values),
      nowMs: services.clock.now().getTime(),
      retryPeriodMs: persistence?.retryPeriodMs ?? Infinity,
      createRow: newId => create({ ...values, id: newId }),
      updateRow: update && (newId => update(newId, values, values)),
    });
  }

  const { mutate, mutateAsync, isPending } = useMutation<
    SaveResult<Row>,
    Error,
    Submission<Values>
  >({
    mutationFn: saveRow,
    onSuccess: ({ row, isRetry }, { values }) => onSuccess?.(row, { values, isRetry }),
    onError: onError ?? showErrorToast,
    onSettled: () => invalidateRoutes(queryClient, invalidates),
  });
  return {
    mutate: values => mutate({ values }),
    mutateAsync: async (values, changes) => (await mutateAsync({ values, changes })).row,
    isPending,
  };
}
