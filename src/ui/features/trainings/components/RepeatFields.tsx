import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countWeeklyOccurrences } from '@domain/activities/activityTimes';
import type { TrainingFormValues } from '@domain/activities/trainingFormSchema';
import { DayField, ToggleField } from '@ui/shared/forms';

/** Turns a new training into a weekly series, and says how many trainings that makes. */
export function RepeatFields({ control }: { control: Control<TrainingFormValues> }): ReactNode {
  const { t } = useTranslation();
  const [isWeekly, startsAt, repeatUntil] = useWatch({
    control,
    name: ['isWeekly', 'startsAt', 'repeatUntil'],
  });
  const count = countWeeklyOccurrences(startsAt, repeatUntil);
  return (
    <>
      <ToggleField control={control} name="isWeekly" label={t('trainings.repeatWeekly')} />
      {isWeekly && (
        <DayField
          control={control}
          name="repeatUntil"
          label={t('trainings.lastDay')}
          hint={count > 0 ? t('trainings.seriesLength', { count }) : t('validation.endBeforeStart')}
        />
      )}
    </>
  );
}
