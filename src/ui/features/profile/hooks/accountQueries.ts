import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { memberRouteNames } from '@data/query/routeGroups';
import { clearMemberData } from '@data/signOut';
import {
  useRouteMutation,
  useRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useCurrentMember, useRuntime } from '@ui/shared/runtime';

export function useUpdateAccountMutation(): RouteMutation<'updateMe'> {
  const { session } = useRuntime();
  return useRouteMutation('updateMe', {
    invalidates: memberRouteNames,
    onSuccess: member => session.refresh({ member }),
  });
}

export function useRequestEmailChangeMutation(
  onCodeSent: (email: string) => void,
): RouteMutation<'requestEmailChange'> {
  return useRouteMutation('requestEmailChange', {
    invalidates: [],
    onSuccess: (_result, { body }) => onCodeSent(body.email),
  });
}

/** Calls `onChanged` once the session has the new address, also when the response was lost. */
export function useConfirmEmailChangeMutation(
  onChanged: () => void,
): RouteMutation<'confirmEmailChange'> {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { showToast } = useToast();
  const { email } = useCurrentMember();
  const mutation = useRouteMutation('confirmEmailChange', {
    invalidates: [...memberRouteNames, 'listSessions'],
    onSuccess: member => session.refresh({ member }),
    // No toast: `CodeEntry` shows the error under the field.
    onError: () => undefined,
  });
  // After an unknown outcome, the refetch of `getHome` writes the stored address to the session.
  const isChanged = mutation.variables?.body.email === email;
  const reportChange = useEffectEvent(() => {
    showToast({ message: t('profile.emailChanged') });
    onChanged();
  });
  useEffect(() => {
    if (isChanged) reportChange();
  }, [isChanged]);
  return mutation;
}

export function useSessionsQuery(): RouteQuery<'listSessions'> {
  return useRouteQuery('listSessions', {});
}

export function useRevokeSessionMutation(): RouteMutation<'revokeSession'> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useRouteMutation('revokeSession', {
    invalidates: ['listSessions'],
    onSuccess: () => showToast({ message: t('profile.sessions.revoked') }),
  });
}

export function useDeleteAccountMutation(): RouteMutation<'deleteMe'> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  return useRouteMutation('deleteMe', {
    invalidates: [],
    async onSuccess() {
      await clearMemberData(runtime);
      showToast({ message: t('profile.deleted') });
    },
  });
}
