import { useTranslation } from 'react-i18next';

import { useConfirm } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

import { useSignOutMutation } from './moreQueries';

/** Returns a function that signs out after a confirmation, which counts the pending answers. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const confirm = useConfirm();
  const signOutMutation = useSignOutMutation();
  return () => {
    const pendingCount = outbox.getPendingAnswers().length;
    confirm({
      title: t('more.signOutTitle'),
      message:
        pendingCount > 0
          ? t('more.signOutUnsent', { count: pendingCount })
          : t('more.signOutMessage'),
      confirmLabel: t('more.signOut'),
      isDestructive: true,
      onConfirm: () => signOutMutation.mutate({}),
    });
  };
}
