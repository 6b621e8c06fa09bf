import type { SeasonItemType } from '@stickside/contract';
import {
  useDownloadMutation,
  useRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';

export function useSeasonAttendanceQuery(
  teamId: string,
  itemType: SeasonItemType,
): RouteQuery<'getSeasonAttendance'> {
  return useRouteQuery('getSeasonAttendance', { params: { id: teamId }, query: { itemType } });
}

export function useExportAttendanceMutation(): RouteMutation<'createAttendanceExportLink'> {
  return useDownloadMutation('createAttendanceExportLink');
}
