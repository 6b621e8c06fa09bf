import type { ApiClient } from '@data/api/ApiClient';
import { activityRouteNames } from '@data/query/routeGroups';
import { countWeeklyOccurrences } from '@domain/activities/activityTimes';
import type { TrainingFormValues } from '@domain/activities/trainingFormSchema';
import { pickChangedFields } from '@domain/pickChangedFields';
import type { ActivitySummary, TrainingDetail } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/activityQueries';
import { useRouteQuery, useSaveMutation, type RouteQuery, type SaveMutation } from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

type TrainingFields = Omit<TrainingFormValues, 'isWeekly' | 'repeatUntil' | 'scope'>;

export function useTrainingQuery(id: string): RouteQuery<'getTraining'> {
  return useRouteQuery('getTraining', { params: { id } });
}

function pickTrainingFields(values: TrainingFormValues): TrainingFields {
  const { teamId, startsAt, endsAt, locationIds, trainerIds } = values;
  return { teamId, startsAt, endsAt, locationIds, trainerIds };
}

/** Creates one training or, with `isWeekly`, a series. Returns the first training. */
async function createTrainings(
  api: ApiClient,
  id: string,
  values: TrainingFormValues,
): Promise<ActivitySummary | undefined> {
  const { isWeekly, repeatUntil } = values;
  const body = { ...pickTrainingFields(values), id };
  if (!isWeekly) return api.request('createTraining', { body });
  const series = await api.request('createTrainingSeries', { body: { ...body, repeatUntil } });
  return series.items[0];
}

/** Applies `values` to the trainings that an earlier attempt created with other values. */
async function updateCreatedTrainings(
  api: ApiClient,
  id: string,
  values: TrainingFormValues,
): Promise<ActivitySummary | undefined> {
  const { isWeekly, startsAt, repeatUntil } = values;
  const training = await api.request('updateTraining', {
    params: { id },
    body: { ...pickTrainingFields(values), scope: 'following' },
  });
  const expectedCount = isWeekly ? countWeeklyOccurrences(startsAt, repeatUntil) : 1;
  if (training.followingCount + 1 === expectedCount) return training;
  // An update cannot change the length of a series.
  await api.request('deleteTraining', { params: { id }, query: { scope: 'following' } });
  return createTrainings(api, id, values);
}

/** Updates `original`, or creates a training or a series when it is undefined. */
export function useSaveTrainingMutation(
  original: TrainingDetail | undefined,
): SaveMutation<TrainingFormValues, ActivitySummary | undefined> {
  const { api } = useRuntime();
  const cacheDetail = useCacheDetail();
  return useSaveMutation({
    id: original?.id,
    create: values => createTrainings(api, values.id, values),
    async update(id, _changes, values) {
      if (!original) return updateCreatedTrainings(api, id, values);
      const changes = pickChangedFields(original, pickTrainingFields(values));
      const body = { ...changes, scope: values.scope };
      const training = await api.request('updateTraining', { params: { id }, body });
      cacheDetail(training);
      return training;
    },
    invalidates: activityRouteNames,
  });
}
