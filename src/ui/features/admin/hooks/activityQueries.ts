import { useTranslation } from 'react-i18next';

import { activityRouteNames } from '@data/query/routeGroups';
import { addDays, getDayStart } from '@domain/dates';
import {
  useRouteMutation,
  useRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';

export function useDayActivitiesQuery(day: string): RouteQuery<'listDayActivities'> {
  return useRouteQuery('listDayActivities', {
    query: { from: getDayStart(day), to: getDayStart(addDays(day, 1)) },
  });
}

export function useCancelActivitiesMutation(
  onCancelled: () => void,
): RouteMutation<'cancelActivities'> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useRouteMutation('cancelActivities', {
    invalidates: activityRouteNames,
    onSuccess({ cancelledCount }) {
      onCancelled();
      showToast({ message: t('admin.cancellation.done', { count: cancelledCount }) });
    },
  });
}
