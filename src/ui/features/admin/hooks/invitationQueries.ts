import { useTranslation } from 'react-i18next';

import { invitationRouteNames } from '@data/query/routeGroups';
import type { InvitationResult } from '@stickside/contract';
import { useRouteMutation, type RouteMutation } from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';

function useResultToast(): (result: InvitationResult) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return ({ invitedCount: count }) =>
    showToast({
      message: count > 0 ? t('invitations.invited', { count }) : t('invitations.nobodyInvited'),
    });
}

export function useInviteMembersMutation(): RouteMutation<'inviteMembers'> {
  return useRouteMutation('inviteMembers', {
    invalidates: invitationRouteNames,
    onSuccess: useResultToast(),
  });
}

export function useInviteAllMembersMutation(): RouteMutation<'inviteAllMembers'> {
  return useRouteMutation('inviteAllMembers', {
    invalidates: invitationRouteNames,
    onSuccess: useResultToast(),
  });
}
