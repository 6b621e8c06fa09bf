import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationTarget } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useOpenPath } from '@ui/shared/navigation';
import { useRuntime, useSession } from '@ui/shared/runtime';

import { invalidateTarget } from './notificationQueries';

/** The targets whose `id` is the club's, and whose screen has no parameter. */
const clubTargetTypes: NotificationTarget['type'][] = ['agenda', 'reportedMessages'];
const memberOnlyTypes: NotificationTarget['type'][] = [
  'event',
  'conversation',
  'member',
  'reportedMessages',
];

/** Invalidates the queries of each notification's target, and opens the target on a tap. */
export function useNotificationEvents(): void {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  const { services, queryClient } = useRuntime();
  const { member } = useSession();
  const { showToast } = useToast();

  const openTarget = useEffectEvent(({ type, id }: NotificationTarget) => {
    if (!member && memberOnlyTypes.includes(type)) {
      showToast({ kind: 'error', message: t('notifications.signInToOpen') });
      return;
    }
    openPath(clubTargetTypes.includes(type) ? `/${type}` : `/${type}/${id}`);
  });

  useEffect(() => {
    const unsubscribeReceive = services.push.onReceive(target =>
      invalidateTarget(queryClient, target),
    );
    const unsubscribeOpen = services.push.onOpen(target => {
      invalidateTarget(queryClient, target);
      openTarget(target);
    });
    return () => {
      unsubscribeReceive();
      unsubscribeOpen();
    };
  }, [services, queryClient]);
}
