import { useEffect, useEffectEvent } from 'react';

import { inboxRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { NotificationTarget } from '@stickside/contract';
import {
  routeNamesByTargetType,
  useOpenTarget,
} from '@ui/shared/notifications/notificationTargets';
import { useMarkReadMutation } from '@ui/shared/notifications/readStateQueries';
import { useRuntime, useSession } from '@ui/shared/runtime';

/** Refreshes the data that a received push concerns. A tap opens its target, and marks it as read. */
export function useNotificationEvents(): void {
  const { services, queryClient } = useRuntime();
  const { member } = useSession();
  const openTarget = useOpenTarget();
  const { mutate: markRead } = useMarkReadMutation();
  const hasInboxEntry = ({ type }: NotificationTarget): boolean =>
    member !== null && type !== 'conversation';

  const handleReceive = useEffectEvent((target: NotificationTarget) => {
    invalidateRoutes(queryClient, [
      ...routeNamesByTargetType[target.type],
      ...(hasInboxEntry(target) ? inboxRouteNames : []),
    ]);
  });

  const handleOpen = useEffectEvent((target: NotificationTarget) => {
    openTarget(target);
    if (hasInboxEntry(target)) markRead({ body: { data: target } });
  });

  useEffect(() => {
    const unsubscribeReceive = services.push.onReceive(target => handleReceive(target));
    const unsubscribeOpen = services.push.onOpen(target => handleOpen(target));
    return () => {
      unsubscribeReceive();
      unsubscribeOpen();
    };
  }, [services]);
}
