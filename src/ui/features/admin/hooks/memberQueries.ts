import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { hasErrorCode } from '@data/api/ApiError';
import { memberRouteNames } from '@data/query/routeGroups';
import type {
  memberBodySchema,
  MemberFilter,
  MemberProfile,
  ParentLink,
} from '@stickside/contract';
import {
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  useSetRouteData,
  type PagedRouteQuery,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useConfirmationDialog } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

type MemberValues = z.output<typeof memberBodySchema>;

/** Includes deactivated members. */
export function useAllMembersQuery(query: {
  search: string | undefined;
  filter: MemberFilter;
}): PagedRouteQuery<'listAdminMembers'> {
  return usePagedRouteQuery('listAdminMembers', { query }, { keepsPreviousData: true });
}

export function useMemberQuery(id: string): RouteQuery<'getMember'> {
  return useRouteQuery('getMember', { params: { id } });
}

/** Returns a function that writes a saved `member` to the `getMember` cache, ahead of the refetch. */
function useCacheMember(): (member: MemberProfile) => void {
  const setRouteData = useSetRouteData();
  return member => setRouteData('getMember', { params: { id: member.id } }, member);
}

/** Returns a function that creates a member, after a warning when one has the same name and address. */
function useCreateMember(): (body: MemberValues & Partial<ParentLink>) => Promise<MemberProfile> {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const showConfirmationDialog = useConfirmationDialog();
  return async body => {
    try {
      return await api.request('createMember', { query: { rejectDuplicate: 'true' }, body });
    } catch (error) {
      if (!hasErrorCode(error, 'duplicateMember')) throw error;
      const isConfirmed = await showConfirmationDialog({
        title: t('admin.member.duplicateTitle', { name: body.name }),
        message: t(body.email ? 'admin.member.duplicateMessage' : 'errors.duplicateMember'),
        confirmLabel: t('admin.member.duplicateConfirm'),
      });
      if (!isConfirmed) throw error;
      return api.request('createMember', { body });
    }
  };
}

/** Updates member `memberId`, or creates one, linked to `relative`, when it is undefined. */
export function useSaveMemberMutation(
  memberId: string | undefined,
  relative?: Partial<ParentLink>,
): SaveMutation<MemberValues, MemberProfile> {
  const { api } = useRuntime();
  const createMember = useCreateMember();
  return useSaveMutation({
    id: memberId,
    create: body => createMember({ ...body, ...relative }),
    update: (id, body) => api.request('updateMember', { params: { id }, body }),
    invalidates: memberRouteNames,
    onSuccess: useCacheMember(),
  });
}

export function useDeactivateMemberMutation(): RouteMutation<'deactivateMember'> {
  return useRouteMutation('deactivateMember', {
    invalidates: memberRouteNames,
    onSuccess: useCacheMember(),
  });
}

export function useReactivateMemberMutation(): RouteMutation<'reactivateMember'> {
  return useRouteMutation('reactivateMember', {
    invalidates: memberRouteNames,
    onSuccess: useCacheMember(),
  });
}

export function useSignOutMemberMutation(onSuccess: () => void): RouteMutation<'signOutMember'> {
  return useRouteMutation('signOutMember', { invalidates: memberRouteNames, onSuccess });
}

export function useAnonymizeMemberMutation(
  onSuccess: () => void,
): RouteMutation<'anonymizeMember'> {
  return useRouteMutation('anonymizeMember', { invalidates: memberRouteNames, onSuccess });
}

export function useCreateParentLinkMutation(): RouteMutation<'createParentLink'> {
  return useRouteMutation('createParentLink', { invalidates: memberRouteNames });
}

export function useDeleteParentLinkMutation(): RouteMutation<'deleteParentLink'> {
  return useRouteMutation('deleteParentLink', { invalidates: memberRouteNames });
}
