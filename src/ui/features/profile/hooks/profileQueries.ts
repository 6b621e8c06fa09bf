import { memberRouteNames } from '@data/query/routeGroups';
import type { CurrentMember, MemberProfile } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

/** The user or one of their children. */
export type FamilyMember = CurrentMember['children'][number];

export function useProfileQuery(memberId: string): RouteQuery<'getMember'> {
  return useRouteQuery('getMember', { params: { id: memberId } });
}

/** Returns undefined while `contactHidden` is true: the server then omits the details for parents too. */
export function useChildProfile({ id, contactHidden }: FamilyMember): MemberProfile | undefined {
  const query = useRouteQuery('getMember', { params: { id } }, { enabled: !contactHidden });
  return contactHidden ? undefined : query.data;
}

function applyProfile(
  member: CurrentMember,
  { id, photoUrl, contactHidden }: MemberProfile,
): CurrentMember {
  const changes = { photoUrl, contactHidden };
  if (id === member.id) return { ...member, ...changes };
  return {
    ...member,
    children: member.children.map(child => (child.id === id ? { ...child, ...changes } : child)),
  };
}

/** Updates the user or one of their children, and writes the result to the session. */
export function useUpdateFamilyMemberMutation(): RouteMutation<'updateMember'> {
  const { session } = useRuntime();
  return useRouteMutation('updateMember', {
    invalidates: memberRouteNames,
    onSuccess(profile) {
      const member = session.store.getState()?.member;
      if (member) session.refresh({ member: applyProfile(member, profile) });
    },
  });
}
