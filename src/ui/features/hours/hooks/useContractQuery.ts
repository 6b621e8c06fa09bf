import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { ContractDetail } from '@stickside/contract';
import { usePagedRouteQuery } from '@ui/shared/api';

/** Renews the document's signed URL, which is valid for an hour. */
const refetchIntervalMs = 30 * 60_000;

export function useContractQuery(id: string): UseInfiniteQueryResult<ContractDetail> {
  return usePagedRouteQuery(
    'getContract',
    { params: { id }, query: {} },
    { refetchInterval: refetchIntervalMs },
  );
}
