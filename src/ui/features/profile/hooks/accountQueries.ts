import { useTranslation } from 'react-i18next';

import { memberRouteNames } from '@data/query/routeGroups';
import { useRouteMutation, type RouteMutation } from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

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

export function useConfirmEmailChangeMutation(
  onChanged: () => void,
): RouteMutation<'confirmEmailChange'> {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { showToast } = useToast();
  return useRouteMutation('confirmEmailChange', {
    invalidates: memberRouteNames,
    onSuccess(member) {
      session.refresh({ member });
      showToast({ message: t('profile.emailChanged') });
      onChanged();
    },
    // No toast: `CodeEntry` shows the error under the field.
    onError: () => undefined,
  });
}

export function useDeleteAccountMutation(): RouteMutation<'deleteMe'> {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { showToast } = useToast();
  return useRouteMutation('deleteMe', {
    invalidates: [],
    async onSuccess() {
      await session.end('signedOut');
      showToast({ message: t('profile.deleted') });
    },
  });
}
