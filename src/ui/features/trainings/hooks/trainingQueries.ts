import type { ApiClient } from '@data/api/ApiClient';
import { activityRouteNames } from '@data/query/routeGroups';
import type { TrainingFormValues } from '@domain/activities/trainingFormSchema';
import { getIdListChanges, pickChangedFields } from '@domain/pickChangedFields';
import type { ActivitySummary, TrainingChanges, TrainingDetail } from '@stickside/contract';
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

/** Returns the update that gives `values` to the trainings that an earlier attempt created. */
function buildRetryChanges(values: TrainingFormValues): TrainingChanges {
  const repeatUntil = values.isWeekly ? values.repeatUntil : null;
  return { ...pickTrainingFields(values), scope: 'following', repeatUntil };
}

/** Returns the changed fields. The scope `following` copies the fields that are sent, so it sends all. */
function buildChanges(original: TrainingDetail, values: TrainingFormValues): TrainingChanges {
  const { scope } = values;
  const fields = pickTrainingFields(values);
  const { startsAt, endsAt, locationIds, trainerIds } =
    scope === 'following' ? fields : pickChangedFields(original, fields);
  return {
    scope,
    startsAt,
    endsAt,
    locationChanges: locationIds && getIdListChanges(original.locationIds, locationIds),
    trainerChanges: trainerIds && getIdListChanges(original.trainerIds, trainerIds),
  };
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
      const body = original ? buildChanges(original, values) : buildRetryChanges(values);
      const training = await api.request('updateTraining', { params: { id }, body });
      cacheDetail(training);
      return training;
    },
    invalidates: activityRouteNames,
  });
}
