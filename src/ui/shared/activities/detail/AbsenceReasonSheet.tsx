import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  absenceReasonSchema,
  getFirstName,
  type ActivityDetail,
  type AttendanceEntry,
} from '@stickside/contract';

import { useSetAttendance } from '../../attendance/useAttendance';
import { FormSheet, TextField, useZodForm } from '../../forms';

const reasonFormSchema = z.object({ reason: absenceReasonSchema });

interface AbsenceReasonSheetProps {
  activity: ActivityDetail;
  entry: AttendanceEntry;
  onClose: () => void;
}

export function AbsenceReasonSheet({
  activity,
  entry,
  onClose,
}: AbsenceReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const setAttendance = useSetAttendance();
  const form = useZodForm(reasonFormSchema, { reason: entry.reason ?? '' });
  return (
    <FormSheet
      form={form}
      title={t('activityDetail.isAbsent', { name: getFirstName(entry.name) })}
      onSubmit={({ reason }) =>
        setAttendance(activity, entry, { state: 'absent', reason: reason ?? undefined })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        kind="multiline"
        label={t('activityDetail.optionalReason')}
        hint={t('activityDetail.reasonHint')}
        autoFocus
      />
    </FormSheet>
  );
}
