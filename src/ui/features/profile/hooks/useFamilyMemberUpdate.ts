import type { CurrentMember, MemberProfile } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

/** The user or one of their children. */
export type FamilyMember = CurrentMember['children'][number];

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

/** Edits the user or one of their children, and writes the result to the session. */
export function useFamilyMemberUpdate(): ReturnType<typeof useRouteMutation<'updateMember'>> {
  const { session } = useRuntime();
  return useRouteMutation('updateMember', {
    onSuccess(profile) {
      const member = session.store.getState()?.member;
      if (member) session.refresh({ member: applyProfile(member, profile) });
    },
  });
}
