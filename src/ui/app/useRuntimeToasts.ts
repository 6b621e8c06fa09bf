import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { activityRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import { getFirstName } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { translateError } from '@ui/shared/i18n';
import { useRuntime } from '@ui/shared/runtime';

/**
 * Reports background events (a rejected or superseded answer, an expired session), and dismisses
 * a toast that no longer applies.
 */
export function useRuntimeToasts(): void {
  const { t } = useTranslation();
  const { outbox, session, queryClient, connectivity } = useRuntime();
  const { showToast, dismissToast } = useToast();
  useEffect(() => {
    const showError = (message: string): void => showToast({ kind: 'error', message });
    const subscriptions = [
      outbox.answerFailed.subscribe(({ answer, error }) => {
        showError(
          t('attendance.rejected', {
            name: getFirstName(answer.name),
            reason: translateError(t, error),
          }),
        );
        invalidateRoutes(queryClient, activityRouteNames);
      }),
      outbox.answerSaved.subscribe(({ answer, saved }) => {
        if (saved.state !== answer.state)
          showError(t('attendance.superseded', { name: getFirstName(answer.name) }));
      }),
      session.ended.subscribe(reason => {
        if (reason === 'expired') showError(t('errors.unauthenticated'));
      }),
      // An action, such as Undo, belongs to the previous user.
      session.identityChanged.subscribe(() => dismissToast(toast => toast.action !== undefined)),
      connectivity.store.subscribe(() => {
        if (connectivity.isOnline()) dismissToast(toast => toast.message === t('errors.offline'));
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [outbox, session, queryClient, connectivity, showToast, dismissToast, t]);
}
