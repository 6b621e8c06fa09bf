import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { activityRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import { mergeTasks } from '@domain/duties/seasonDuties';
import type { RotaInput, RotaTask } from '@stickside/contract';
import { useRouteMutation, useRouteQuery, useSetRouteData, type RouteQuery } from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

export function useTeamTasksQuery(teamId: string): RouteQuery<'listTeamTasks'> {
  return useRouteQuery('listTeamTasks', { params: { id: teamId } });
}

/** Reads what saving `body` would add and assign. While disabled or loading, it has the previous result. */
export function useRotaPreviewQuery(
  teamId: string,
  body: RotaInput,
  enabled: boolean,
): RouteQuery<'fillRota'> {
  return useRouteQuery(
    'fillRota',
    { params: { id: teamId }, query: { dryRun: 'true' }, body },
    { enabled, staleTime: 0, placeholderData: keepPreviousData },
  );
}

/**
 * Returns a function that saves exactly `previewedTasks`. After a failure the preview is read
 * again, because it may have changed, or the save may have succeeded.
 */
export function useFillRota(
  teamId: string,
): (values: RotaInput, previewedTasks: RotaTask[]) => Promise<unknown> {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { showToast, showErrorToast } = useToast();
  const setRouteData = useSetRouteData();
  const params = { id: teamId };
  const { mutateAsync } = useRouteMutation('fillRota', {
    invalidates: activityRouteNames,
    onSuccess({ items }) {
      setRouteData(
        'listTeamTasks',
        { params },
        teamTasks => teamTasks && mergeTasks(teamTasks, items),
      );
      showToast({ message: t('duties.rota.saved') });
    },
    onError(error) {
      showErrorToast(error);
      invalidateRoutes(queryClient, ['fillRota', 'listTeamTasks']);
    },
  });
  return (values, previewedTasks) => {
    const expectedAssignments = previewedTasks.map(({ matchId, title, assigneeId }) => ({
      matchId,
      title,
      assigneeId,
    }));
    return mutateAsync({ params, body: { ...values, expectedAssignments } });
  };
}
