import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateRoutes } from '@data/query/routeQueries';
import { getFirstName } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { translateError } from '@ui/shared/i18n';
import { useRuntime } from '@ui/shared/runtime';

/** Tells the user what happened in the background: an answer that did not stand, or an expired session. */
export function useRuntimeToasts(): void {
  const { t } = useTranslation();
  const { outbox, session, queryClient } = useRuntime();
  const { showToast } = useToast();
  useEffect(() => {
    const showError = (message: string): void => showToast({ kind: 'error', message });
    const subscriptions = [
      outbox.answerRefused.subscribe(({ answer, error }) => {
        showError(
          t('attendance.refused', {
            name: getFirstName(answer.name),
            reason: translateError(t, error),
          }),
        );
        invalidateRoutes(queryClient);
      }),
      outbox.answerSaved.subscribe(({ answer, saved }) => {
        if (saved.state !== answer.state)
          showError(t('attendance.superseded', { name: getFirstName(answer.name) }));
      }),
      session.ended.subscribe(reason => {
        if (reason === 'expired') showError(t('errors.unauthenticated'));
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [outbox, session, queryClient, showToast, t]);
}
