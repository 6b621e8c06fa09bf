import moment from 'moment';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isUpcoming } from '@domain/activities/agenda';
import { instantSchema, matchSideFieldsSchema } from '@stickside/contract';
import type { ConfirmationOptions } from '@ui/shared/feedback';
import { DateTimeField, FormSheet, TextField, ToggleField, useZodForm } from '@ui/shared/forms';
import { useFormatters } from '@ui/shared/i18n';
import { useNow } from '@ui/shared/runtime';

import type { MatchSheetProps } from '../../hooks/useMatchActions';
import { useUpdateMatch } from '../../hooks/useUpdateMatch';

const defaultLeadMinutes = 45;

const meetingFormSchema = matchSideFieldsSchema
  .pick({ note: true })
  .extend({ hasMeetingTime: z.boolean(), meetAt: instantSchema });

export function MeetingSheet({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow();
  const updateMatch = useUpdateMatch(match);
  const form = useZodForm(meetingFormSchema, {
    hasMeetingTime: match.meetAt !== undefined || (match.isTimeKnown && !match.note),
    meetAt:
      match.meetAt ?? moment(match.startsAt).subtract(defaultLeadMinutes, 'minutes').toISOString(),
    note: match.note ?? '',
  });
  const { control } = form;
  const hasMeetingTime = useWatch({ control, name: 'hasMeetingTime' });

  /** The server notifies the team when an existing meeting time changes. */
  function getConfirmation({ meetAt }: { meetAt: string }): ConfirmationOptions | undefined {
    const isChanged = hasMeetingTime && match.meetAt && !moment(meetAt).isSame(match.meetAt);
    if (!isChanged || !isUpcoming(match, now)) return undefined;
    return {
      title: t('activityForm.notify.title'),
      message: t('activityForm.notify.changed'),
      confirmLabel: t('activityForm.notify.confirm'),
    };
  }

  return (
    <FormSheet
      form={form}
      title={t('matches.actions.meeting')}
      getConfirmation={getConfirmation}
      onSubmit={({ meetAt, note }) => updateMatch({ meetAt: hasMeetingTime ? meetAt : null, note })}
      onClose={onClose}
    >
      <ToggleField control={control} name="hasMeetingTime" label={t('matches.hasMeetingTime')} />
      {hasMeetingTime && (
        <DateTimeField
          control={control}
          name="meetAt"
          parts={['time']}
          label={t('matches.meeting')}
          hint={
            match.isTimeKnown
              ? t('matches.startsAt', { time: formatTime(match.startsAt) })
              : undefined
          }
        />
      )}
      <TextField
        control={control}
        name="note"
        kind="multiline"
        label={t('matches.note')}
        placeholder={t('matches.notePlaceholder')}
      />
    </FormSheet>
  );
}
