import type { MemberProfile } from '@stickside/contract';
import { useSetRouteData } from '@ui/shared/api';

/** Returns a function that shows a saved member on their screen without waiting for a refetch. */
export function useCacheMember(): (member: MemberProfile) => void {
  const setRouteData = useSetRouteData();
  return member => {
    setRouteData('getMember', { params: { id: member.id } }, member);
  };
}
