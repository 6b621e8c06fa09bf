import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { prefetchWeekDetails } from '@data/query/prefetchWeekDetails';
import type { RouteOutput } from '@stickside/contract';
import { useRuntime } from '@ui/shared/runtime';

/** The user's own taps get a weak connection first. */
const idleDelayMs = 3_000;

export function useDetailPrefetch({
  data,
  dataUpdatedAt,
}: UseQueryResult<RouteOutput<'getHome'>>): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (!data) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(
      () => void prefetchWeekDetails(runtime, data.items, controller.signal),
      idleDelayMs,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [runtime, data, dataUpdatedAt]);
}
