import { useTranslation } from 'react-i18next';

import { useRouteMutation } from '@ui/shared/api';
import { useConfirm, useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

export function useDeleteAccount(): { confirmDeletion: () => void; isDeleting: boolean } {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const deleteMe = useRouteMutation('deleteMe', {
    invalidates: [],
    async onSuccess() {
      await session.end('signedOut');
      showToast({ message: t('profile.deleted') });
    },
  });
  return {
    isDeleting: deleteMe.isPending,
    confirmDeletion: () =>
      confirm({
        title: t('profile.deleteTitle'),
        message: t('profile.deleteMessage'),
        confirmLabel: t('profile.deleteAccount'),
        isDestructive: true,
        onConfirm: () => deleteMe.mutate({}),
      }),
  };
}
