import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { alignMeetingWithStart } from '@domain/activities/activityTimes';
import {
  instantSchema,
  isMeetingTimeChange,
  isUpcoming,
  matchSideFieldsSchema,
} from '@stickside/contract';
import { buildNotifyConfirmation } from '@ui/shared/activities/form/useActivitySaving';
import type { ConfirmationOptions } from '@ui/shared/feedback';
import { DateTimeField, FormSheet, TextField, ToggleField, useZodForm } from '@ui/shared/forms';
import { useFormatters } from '@ui/shared/i18n';
import { useNow } from '@ui/shared/runtime';

import { useUpdateMatch } from '../../hooks/matchQueries';
import type { MatchSheetProps } from '../../hooks/useMatchActions';

const defaultLeadMinutes = 45;

const meetingFormSchema = matchSideFieldsSchema
  .pick({ note: true })
  .extend({ hasMeetingTime: z.boolean(), meetAt: instantSchema })
  .transform(({ hasMeetingTime, meetAt, note }) => ({
    meetAt: hasMeetingTime ? meetAt : null,
    note,
  }));
type Meeting = z.output<typeof meetingFormSchema>;

export function MeetingSheet({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow();
  const updateMatch = useUpdateMatch(match);
  const [initialMeetAt] = useState(match.meetAt);
  const form = useZodForm(meetingFormSchema, {
    hasMeetingTime: match.meetAt !== undefined || (match.isTimeKnown && !match.note),
    meetAt:
      match.meetAt ?? moment(match.startsAt).subtract(defaultLeadMinutes, 'minutes').toISOString(),
    note: match.note ?? '',
  });
  const { control } = form;
  const hasMeetingTime = useWatch({ control, name: 'hasMeetingTime' });

  function getConfirmation({ meetAt }: Meeting): ConfirmationOptions | undefined {
    const isEdited = meetAt !== form.formState.defaultValues?.meetAt;
    const notifiesTeam =
      isEdited && isMeetingTimeChange(match.meetAt, meetAt) && isUpcoming(match, now);
    return notifiesTeam ? buildNotifyConfirmation(t, 'changed') : undefined;
  }

  function alignMeeting(meetAt: string): void {
    form.setValue('meetAt', alignMeetingWithStart(meetAt, match.startsAt), { shouldDirty: true });
  }

  /** The unedited default time is saved only while the match has no meeting time. */
  function saveMeeting({ meetAt }: Meeting, changes: Partial<Meeting>): Promise<unknown> {
    const isFirstMeetingTime = meetAt !== null && !initialMeetAt && !match.meetAt;
    return updateMatch(isFirstMeetingTime ? { ...changes, meetAt } : changes);
  }

  return (
    <FormSheet
      form={form}
      title={t('matches.actions.meeting')}
      getConfirmation={getConfirmation}
      onSubmit={saveMeeting}
      onClose={onClose}
    >
      <ToggleField control={control} name="hasMeetingTime" label={t('matches.hasMeetingTime')} />
      {hasMeetingTime && (
        <DateTimeField
          control={control}
          name="meetAt"
          parts={['time']}
          onChanged={match.isTimeKnown ? alignMeeting : undefined}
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
