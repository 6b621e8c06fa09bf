import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { combineSubscriptions } from '@data/combineSubscriptions';
import { activityRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import { getRejectionMessage } from '@ui/shared/attendance/rejectionLabels';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

/**
 * Reports background events (a rejected or superseded answer, an expired session), and dismisses
 * a toast that no longer applies.
 */
export function useRuntimeToasts(): void {
  const { t } = useTranslation();
  const { rejectedAnswers, session, queryClient, connectivity } = useRuntime();
  const { showToast, dismissToast } = useToast();
  useEffect(() => {
    const showError = (message: string): void => showToast({ kind: 'error', message });
    return combineSubscriptions([
      rejectedAnswers.answersRejected.subscribe(answers => {
        showError(getRejectionMessage(t, answers));
        // The response to a superseded answer has already updated the cache.
        if (answers.some(({ cause }) => cause !== 'superseded'))
          invalidateRoutes(queryClient, activityRouteNames);
      }),
      session.ended.subscribe(reason => {
        if (reason === 'expired') showError(t('errors.unauthenticated'));
      }),
      // An action, such as Undo, belongs to the previous user.
      session.identityChanged.subscribe(() => dismissToast(toast => toast.action !== undefined)),
      connectivity.store.subscribe(() => {
        if (connectivity.isOnline()) dismissToast(toast => toast.message === t('errors.offline'));
      }),
    ]);
  }, [rejectedAnswers, session, queryClient, connectivity, showToast, dismissToast, t]);
}
