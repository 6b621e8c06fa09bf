import type { ApiClient } from '@data/api/ApiClient';
import { activityRouteNames } from '@data/query/routeGroups';
import type { TrainingFormValues } from '@domain/activities/trainingFormSchema';
import type { ActivitySummary, TrainingChanges, TrainingDetail } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/activityQueries';
import { useIdListTracker, useLocationChanges } from '@ui/shared/activities/form/idListHooks';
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

/** Updates `original`, or creates a training or a series when it is undefined. */
export function useSaveTrainingMutation(
  original: TrainingDetail | undefined,
): SaveMutation<TrainingFormValues, ActivitySummary | undefined> {
  const { api } = useRuntime();
  const itemizeLocations = useLocationChanges(original);
  const trackTrainerIds = useIdListTracker(original?.trainerIds);
  const cacheDetail = useCacheDetail();

  /** The scope `following` copies the fields that are sent, so it sends the unchanged ones too. */
  function buildChanges(
    changes: Partial<TrainingFormValues>,
    values: TrainingFormValues,
  ): TrainingChanges {
    const { scope } = values;
    const { startsAt, endsAt, locationIds, trainerIds } = scope === 'following' ? values : changes;
    const trainerChanges = trainerIds && trackTrainerIds(trainerIds);
    return itemizeLocations({ scope, startsAt, endsAt, locationIds, trainerChanges });
  }

  return useSaveMutation({
    id: original?.id,
    create: values => createTrainings(api, values.id, values),
    async update(id, changes, values) {
      const body = original ? buildChanges(changes, values) : buildRetryChanges(values);
      const training = await api.request('updateTraining', { params: { id }, body });
      cacheDetail(training);
      return training;
    },
    invalidates: activityRouteNames,
  });
}
