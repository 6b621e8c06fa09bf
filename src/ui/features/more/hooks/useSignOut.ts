import { useTranslation } from 'react-i18next';

import { useRouteMutation } from '@ui/shared/api';
import { useConfirm } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

/** Signing out needs the server, which unlinks the device from the member's notifications. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { session, outbox } = useRuntime();
  const confirm = useConfirm();
  const signOut = useRouteMutation('signOut', {
    invalidates: [],
    onSuccess: () => session.end('signedOut'),
  });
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
      onConfirm: () => signOut.mutate({}),
    });
  };
}
