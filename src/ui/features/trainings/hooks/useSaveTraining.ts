import { useState } from 'react';

import { RowCreation } from '@data/api/RowCreation';
import { countWeeklyOccurrences } from '@domain/activities/activityTimes';
import type { TrainingFormValues } from '@domain/activities/trainingFormSchema';
import { pickChangedFields } from '@domain/pickChangedFields';
import type { ActivitySummary, TrainingDetail } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/detail';
import { useRouteMutation } from '@ui/shared/api';

type SaveTraining = (values: TrainingFormValues) => Promise<ActivitySummary | undefined>;

/** Like `useCreateOrUpdate`, for a form that creates either one training or a series. */
export function useSaveTraining(original: TrainingDetail | undefined): SaveTraining {
  const [creation] = useState(() => new RowCreation());
  const singleCreation = useRouteMutation('createTraining');
  const seriesCreation = useRouteMutation('createTrainingSeries');
  const update = useRouteMutation('updateTraining', { onSuccess: useCacheDetail() });
  const deletion = useRouteMutation('deleteTraining');
  const id = original?.id ?? creation.id;
  const params = { id };

  return values => {
    const { isWeekly, repeatUntil, scope, ...fields } = values;

    async function createRow(): ReturnType<SaveTraining> {
      if (!isWeekly) return singleCreation.mutateAsync({ body: { ...fields, id } });
      const series = await seriesCreation.mutateAsync({ body: { ...fields, id, repeatUntil } });
      return series.items[0];
    }

    async function updateRow(): ReturnType<SaveTraining> {
      const training = await update.mutateAsync({
        params,
        body: { ...fields, scope: 'following' },
      });
      const expectedCount = isWeekly ? countWeeklyOccurrences(fields.startsAt, repeatUntil) : 1;
      if (training.followingCount + 1 === expectedCount) return training;
      // An update cannot change the length of a series.
      await deletion.mutateAsync({ params, query: { scope: 'following' } });
      return createRow();
    }

    return original
      ? update.mutateAsync({ params, body: { ...pickChangedFields(original, fields), scope } })
      : creation.saveValues(values, { createRow, updateRow });
  };
}
