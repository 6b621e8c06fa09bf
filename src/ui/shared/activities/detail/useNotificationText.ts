import { useTranslation } from 'react-i18next';

import { getNotificationType } from '@domain/activities/activityPlanning';
import type { ActivitySummary } from '@stickside/contract';

import { useServices, useSession } from '../../runtime';

type GetNotificationText = (
  activities: ActivitySummary[],
  newStatus: 'scheduled' | 'cancelled' | 'deleted',
) => string;

/** Returns a function whose text says whether a change of `activities` to `newStatus` notifies anyone. */
export function useNotificationText(): GetNotificationText {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone } = useSession().club;
  return (activities, status) => {
    const isNotified = activities.some(original =>
      getNotificationType({
        itemType: original.itemType,
        original,
        values: status === 'deleted' ? undefined : { ...original, status },
        timeZone,
        now: clock.now(),
      }),
    );
    return t(isNotified ? 'activityDetail.notifiesEveryone' : 'activityDetail.notifiesNobody');
  };
}
