import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addDays, getDateInZone } from '@domain/dates';
import { Card, ToggleRow } from '@ui/shared/components';
import { DayField } from '@ui/shared/forms';
import { useSession, useToday } from '@ui/shared/runtime';

import type { EventInput } from '../hooks/useEventForm';

const defaultLeadDayCount = 3;

function getDefaultDeadline(startDate: string, today: string): string {
  const date = addDays(startDate, -defaultLeadDayCount);
  return date > today ? date : startDate;
}

interface DeadlineFieldsProps {
  control: Control<EventInput, unknown, unknown>;
}

/** A switch for the optional `answerDeadline`, and its date. */
export function DeadlineFields({ control }: DeadlineFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useSession().club;
  const startDate = getDateInZone(useWatch({ control, name: 'startsAt' }), timeZone);
  const { field } = useController({ control, name: 'answerDeadline' });
  const hasDeadline = Boolean(field.value);
  return (
    <>
      <Card>
        <ToggleRow
          label={t('events.hasDeadline')}
          subtitle={t('events.deadlineHint')}
          isOn={hasDeadline}
          onChange={isOn => field.onChange(isOn ? getDefaultDeadline(startDate, today) : null)}
        />
      </Card>
      {hasDeadline && (
        <DayField
          control={control}
          name="answerDeadline"
          label={t('events.deadline')}
          hint={t('events.lateAnswerHint')}
        />
      )}
    </>
  );
}
