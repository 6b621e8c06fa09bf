import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode, hasUnknownOutcome } from '@data/api/ApiError';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { RouteInput, RouteName, RouteOutput } from '@stickside/contract';

import { useRuntime } from '../runtime';
import { useErrorFeedback } from './useErrorFeedback';

export type RouteMutation<Name extends RouteName> = UseMutationResult<
  RouteOutput<Name>,
  Error,
  RouteInput<Name>
>;

interface MutationOptions<Name extends RouteName> {
  /** The routes whose data the write changes. `routeGroups.ts` has them for each kind of row. */
  invalidates: readonly RouteName[];
  onSuccess?: (result: RouteOutput<Name>, input: RouteInput<Name>) => unknown;
  /** Replaces the default toast. */
  onError?: (error: Error, input: RouteInput<Name>) => void;
}

/** Sends a write. A failure, being offline included, shows a toast in the user's language. */
export function useRouteMutation<Name extends RouteName>(
  name: Name,
  { invalidates, onSuccess, onError }: MutationOptions<Name>,
): RouteMutation<Name> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input: RouteInput<Name>) => api.request(name, input),
    async onSuccess(result, input) {
      await onSuccess?.(result, input);
      invalidateRoutes(queryClient, invalidates);
    },
    ...useErrorFeedback(onError),
    onSettled(_result, error) {
      const mayHaveChangedData = hasUnknownOutcome(error) || hasErrorCode(error, 'alreadyApplied');
      if (mayHaveChangedData) invalidateRoutes(queryClient, invalidates);
    },
  });
}
