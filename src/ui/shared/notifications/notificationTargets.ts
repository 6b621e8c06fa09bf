import { useTranslation } from 'react-i18next';

import { activityRouteNames, newsRouteNames, potRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { NotificationTarget, RouteName } from '@stickside/contract';

import { useToast } from '../feedback';
import { useOpenPath } from '../navigation';
import { useRuntime, useSession } from '../runtime';

export const routeNamesByTargetType: Record<NotificationTarget['type'], readonly RouteName[]> = {
  agenda: activityRouteNames,
  match: activityRouteNames,
  training: activityRouteNames,
  event: activityRouteNames,
  duties: activityRouteNames,
  news: newsRouteNames,
  member: ['getMember', 'getHome'],
  pot: potRouteNames,
  conversation: ['listConversations', 'listMessages'],
  reportedMessages: ['getAdminOverview', 'listConversations', 'listReportedMessages'],
};

/** The targets whose `id` is the club's, and whose screen has no parameter. */
const clubTargetTypes: NotificationTarget['type'][] = ['agenda', 'reportedMessages'];
/** The targets that a guest can open. */
const guestTargetTypes: NotificationTarget['type'][] = ['agenda', 'match', 'training', 'news'];

/** Returns a function that opens the target of a push or an inbox entry, and refetches its data. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  const { queryClient } = useRuntime();
  const { member } = useSession();
  const { showToast } = useToast();
  return ({ type, id }) => {
    if (!member && !guestTargetTypes.includes(type)) {
      showToast({ kind: 'error', message: t('notifications.signInToOpen') });
      return;
    }
    invalidateRoutes(queryClient, routeNamesByTargetType[type]);
    openPath(clubTargetTypes.includes(type) ? `/${type}` : `/${type}/${id}`);
  };
}
