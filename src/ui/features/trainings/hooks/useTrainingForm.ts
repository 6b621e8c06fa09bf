import { getDefaultTimeRange } from '@domain/activities/activityTimes';
import { trainingFormSchema, type TrainingFormValues } from '@domain/activities/trainingFormSchema';
import { addDays, getLocalDate } from '@domain/dates';
import type { ActivitySummary, TrainingDetail } from '@stickside/contract';
import { useActivitySaving } from '@ui/shared/activities/form/useActivitySaving';
import { useZodForm, type FormSubmitOptions } from '@ui/shared/forms';
import { useServices } from '@ui/shared/runtime';

import { useSaveTrainingMutation } from './trainingQueries';
import { useSeriesConfirmation } from './useSeriesConfirmation';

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
  const { original, getConfirmation, showSavedActivity } = useActivitySaving('training', training);
  const saveMutation = useSaveTrainingMutation(original);
  const buildSeriesConfirmation = useSeriesConfirmation();
  const defaultRange = getDefaultTimeRange(clock.now(), defaultDurationMinutes, day);
  const form = useZodForm(trainingFormSchema, {
    ...(original ?? { teamId, locationIds: [], trainerIds: [], ...defaultRange }),
    isWeekly: false,
    repeatUntil: addDays(getLocalDate(defaultRange.startsAt), 7 * (defaultSeriesLength - 1)),
    scope: 'single',
  });

  return {
    form,
    getConfirmation: values =>
      training && values.scope === 'following'
        ? buildSeriesConfirmation(training)
        : getConfirmation(values),
    onSubmit: saveMutation.mutateAsync,
    onSaved: showSavedActivity,
  };
}
