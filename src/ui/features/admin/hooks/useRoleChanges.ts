import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { invalidateRoutes } from '@data/query/routeQueries';
import type { TeamRole } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

interface RoleChanges {
  teamId: string;
  memberIds: string[];
  addedRoles: TeamRole[];
  removedRoles?: TeamRole[];
}

/** Changes the roles of members in one team. Each request is idempotent, so a retry is safe. */
export function useRoleChanges(): UseMutationResult<unknown, Error, RoleChanges> {
  const { api, queryClient } = useRuntime();
  const { showErrorToast } = useToast();

  async function changeMemberRoles(
    memberId: string,
    { teamId: id, addedRoles, removedRoles = [] }: RoleChanges,
  ): Promise<void> {
    // Additions go first: a member who is briefly without a role would lose their tasks.
    for (const role of addedRoles) {
      await api.request('addTeamRole', { params: { id }, body: { memberId, role } });
    }
    for (const role of removedRoles) {
      await api.request('removeTeamRole', { params: { id, memberId, role } });
    }
  }

  return useMutation<unknown, Error, RoleChanges>({
    mutationFn: changes =>
      Promise.all(changes.memberIds.map(memberId => changeMemberRoles(memberId, changes))),
    onError: showErrorToast,
    onSettled: () => invalidateRoutes(queryClient),
  });
}
