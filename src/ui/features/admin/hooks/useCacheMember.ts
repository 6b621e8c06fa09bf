import { getRouteQueryKey } from '@data/query/routeQueries';
import type { MemberProfile } from '@stickside/contract';
import { useRuntime } from '@ui/shared/runtime';

/** Returns a function that shows a saved member on their screen without waiting for a refetch. */
export function useCacheMember(): (member: MemberProfile) => void {
  const { queryClient } = useRuntime();
  return member => {
    queryClient.setQueryData(getRouteQueryKey('getMember', { params: { id: member.id } }), member);
  };
}
