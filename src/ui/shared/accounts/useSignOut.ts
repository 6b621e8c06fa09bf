import { useTranslation } from 'react-i18next';

import { signOut } from '@data/signOut';

import { useConfirm } from '../feedback';
import { useRuntime } from '../runtime';

/** Returns a function that signs out after a confirmation, which counts the pending answers. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  return () => {
    const pendingCount = runtime.outbox.getPendingAnswers().length;
    confirm({
      title: t('more.signOutTitle'),
      message:
        pendingCount > 0
          ? t('more.signOutUnsent', { count: pendingCount })
          : t('more.signOutMessage'),
      confirmLabel: t('more.signOut'),
      isDestructive: true,
      onConfirm: () => void signOut(runtime),
    });
  };
}
