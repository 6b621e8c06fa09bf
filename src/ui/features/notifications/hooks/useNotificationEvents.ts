import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateRoutes } from '@data/query/routeQueries';
import type { NotificationTarget, RouteName } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useOpenPath } from '@ui/shared/navigation';
import { useRuntime, useSession } from '@ui/shared/runtime';

type TargetType = NotificationTarget['type'];

const memberOnlyTypes: TargetType[] = ['event', 'conversation'];

/** A change to an activity shows on most screens, so those types make all cached data stale. */
const affectedRouteNames: Partial<Record<TargetType, RouteName[]>> = {
  news: ['listNews', 'getNewsItem'],
  conversation: ['listConversations', 'listMessages'],
};

/** Refreshes the data that a notification concerns, and opens its screen when it is tapped. */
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
    openPath(type === 'agenda' ? '/agenda' : `/${type}/${id}`);
  });

  useEffect(() => {
    const refreshTarget = ({ type }: NotificationTarget): void =>
      invalidateRoutes(queryClient, affectedRouteNames[type]);
    const unsubscribeReceive = services.push.onReceive(refreshTarget);
    const unsubscribeOpen = services.push.onOpen(target => {
      refreshTarget(target);
      openTarget(target);
    });
    return () => {
      unsubscribeReceive();
      unsubscribeOpen();
    };
  }, [services, queryClient]);
}
