import { useState } from 'react';

import { pickChangedFields } from '@domain/activities/activityPlanning';
import { getDefaultTimeRange } from '@domain/activities/activityTimes';
import { trainingFormSchema, type TrainingFormValues } from '@domain/activities/trainingFormSchema';
import { addDays, getLocalDay } from '@domain/dates';
import type { ActivitySummary, TrainingDetail } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/detail';
import { useActivitySaving } from '@ui/shared/activities/form/useActivitySaving';
import { useRouteMutation } from '@ui/shared/api';
import { useZodForm, type FormSubmitOptions } from '@ui/shared/forms';
import { useServices } from '@ui/shared/runtime';

const defaultDurationMinutes = 90;
const defaultSeriesLength = 12;

export interface TrainingFormOptions {
  /** The training to edit. Without it the form creates one, for `teamId` and on `day`. */
  training?: TrainingDetail;
  teamId?: string;
  day?: string;
}

export function useTrainingForm({
  training,
  teamId,
  day,
}: TrainingFormOptions): FormSubmitOptions<
  TrainingFormValues,
  TrainingFormValues,
  ActivitySummary | undefined
> {
  const { clock } = useServices();
  // A refetch during editing must not turn someone else's change into one of this form.
  const [original] = useState(training);
  const { id, getConfirmation, showSavedActivity } = useActivitySaving(original);
  const creation = useRouteMutation('createTraining');
  const seriesCreation = useRouteMutation('createTrainingSeries');
  const update = useRouteMutation('updateTraining', { onSuccess: useCacheDetail() });
  const defaultRange = getDefaultTimeRange(clock.now(), defaultDurationMinutes, day);
  const form = useZodForm(trainingFormSchema, {
    ...(original ?? { teamId, locationIds: [], trainerIds: [], ...defaultRange }),
    isWeekly: false,
    repeatUntil: addDays(getLocalDay(defaultRange.startsAt), 7 * (defaultSeriesLength - 1)),
    scope: 'single',
  });

  async function saveTraining({
    isWeekly,
    repeatUntil,
    scope,
    ...fields
  }: TrainingFormValues): Promise<ActivitySummary | undefined> {
    if (original) {
      const body = { ...pickChangedFields(original, fields), scope };
      return update.mutateAsync({ params: { id }, body });
    }
    if (!isWeekly) return creation.mutateAsync({ body: { ...fields, id } });
    const series = await seriesCreation.mutateAsync({ body: { ...fields, id, repeatUntil } });
    return series.items[0];
  }

  return {
    form,
    getConfirmation(values) {
      if (original) return getConfirmation(pickChangedFields(original, values));
      // The server announces a new series, and not a single new training.
      return values.isWeekly ? getConfirmation(values) : undefined;
    },
    onSubmit: saveTraining,
    onSaved: showSavedActivity,
  };
}
