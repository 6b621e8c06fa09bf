import { useTranslation } from 'react-i18next';

import {
  useRouteMutation,
  useRouteQuery,
  useSetRouteData,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';

/** Refetches on every visit, because another phone or an admin can have ended the feed. */
export function useCalendarFeedQuery(): RouteQuery<'getCalendarFeed'> {
  return useRouteQuery('getCalendarFeed', {}, { staleTime: 0 });
}

export function useCreateCalendarFeedMutation(): RouteMutation<'createCalendarFeed'> {
  const setRouteData = useSetRouteData();
  return useRouteMutation('createCalendarFeed', {
    invalidates: ['getCalendarFeed'],
    onSuccess: feed => setRouteData('getCalendarFeed', {}, feed),
  });
}

export function useRevokeCalendarFeedMutation(): RouteMutation<'revokeCalendarFeed'> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const setRouteData = useSetRouteData();
  return useRouteMutation('revokeCalendarFeed', {
    invalidates: ['getCalendarFeed'],
    onSuccess() {
      setRouteData('getCalendarFeed', {}, { url: null });
      showToast({ message: t('calendar.feed.revoked') });
    },
  });
}
