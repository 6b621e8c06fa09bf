import { useTranslation } from 'react-i18next';

import {
  activityRouteNames,
  contractRouteNames,
  messageRouteNames,
  pouleRouteNames,
} from '@data/query/routeGroups';
import { clubSchema, type RouteName } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  useSetRouteData,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime, useSession } from '@ui/shared/runtime';

/** Fixtures and standings contain the club's name, dates and weeks use its time zone, and its modules gate routes. */
const clubRouteNames: readonly RouteName[] = [
  ...activityRouteNames,
  ...contractRouteNames,
  ...messageRouteNames,
  ...pouleRouteNames,
  'getClubInfo',
  'getClubSettings',
  'getFoodOrdering',
  'listClubs',
];

export function useAdminOverviewQuery(): RouteQuery<'getAdminOverview'> {
  return useRouteQuery('getAdminOverview', {});
}

export function useClubSettingsQuery(): RouteQuery<'getClubSettings'> {
  const { id } = useSession().club;
  return useRouteQuery('getClubSettings', { params: { id } });
}

export function useUpdateClubMutation(): RouteMutation<'updateClub'> {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { showToast } = useToast();
  const setRouteData = useSetRouteData();
  return useRouteMutation('updateClub', {
    invalidates: clubRouteNames,
    onSuccess(club, { params }) {
      session.refresh({ club: clubSchema.parse(club) });
      setRouteData('getClubSettings', { params }, settings => settings && { ...settings, ...club });
      showToast({ message: t('common.saved') });
    },
  });
}
