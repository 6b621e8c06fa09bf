import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  alignEndWithStart,
  getShiftedEnd,
  resolvePickedEnd,
} from '@domain/activities/activityTimes';

import { DateTimeField, type FieldProps } from '../../forms';

interface TimeRangeFieldsProps<Values extends FieldValues> {
  control: FieldProps<Values, string>['control'];
  startName: FieldProps<Values, string>['name'];
  endName: FieldProps<Values, string>['name'];
  /** Gives the end a date of its own. By default it has only a time. */
  canSpanDays?: boolean;
}

/** A start and an end. A change of the start keeps the duration. */
export function TimeRangeFields<Values extends FieldValues>({
  control,
  startName,
  endName,
  canSpanDays,
}: TimeRangeFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field: startField } = useController({ control, name: startName });
  const { field: endField } = useController({ control, name: endName });
  const range = { startsAt: String(startField.value), endsAt: String(endField.value) };
  const alignEnd = (endsAt: string): void =>
    endField.onChange(
      canSpanDays ? resolvePickedEnd(range, endsAt) : alignEndWithStart({ ...range, endsAt }),
    );
  return (
    <>
      <DateTimeField
        control={control}
        name={startName}
        label={t('activityForm.start')}
        onChanged={startsAt => endField.onChange(getShiftedEnd(range, startsAt))}
      />
      <DateTimeField
        control={control}
        name={endName}
        label={t('activityForm.end')}
        parts={canSpanDays ? undefined : ['time']}
        onChanged={alignEnd}
      />
    </>
  );
}
