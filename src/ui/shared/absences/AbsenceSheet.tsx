import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AbsenceGroup } from '@domain/absences/absenceGroups';
import { addDays } from '@domain/dates';
import { listFamily } from '@domain/listFamily';
import {
  absencePeriodBodySchema,
  findAbsenceRangeError,
  type CurrentMember,
} from '@stickside/contract';

import { Inline } from '../components';
import { useToast } from '../feedback';
import { DayField, FormSheet, TextField, useZodForm } from '../forms';
import { useToday } from '../runtime';
import { AbsencePreview } from './AbsencePreview';
import { useSaveAbsence } from './absenceQueries';
import { FamilyField } from './FamilyField';

const defaultDayCount = 7;

interface AbsenceSheetProps {
  member: CurrentMember;
  /** Without it the sheet adds periods. */
  group?: AbsenceGroup;
  onClose: () => void;
}

export function AbsenceSheet({ member, group, onClose }: AbsenceSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { showToast } = useToast();
  const saveAbsence = useSaveAbsence(group, () => showToast({ message: t('common.saved') }));
  const hasChildren = member.children.length > 0;
  const schema = absencePeriodBodySchema.superRefine((values, context) => {
    const message = findAbsenceRangeError(values, today);
    if (message) context.addIssue({ code: 'custom', path: ['endDate'], message });
  });
  const form = useZodForm(schema, {
    memberIds: group?.memberIds ?? listFamily(member).map(({ id }) => id),
    startDate: group?.startDate ?? today,
    endDate: group?.endDate ?? addDays(today, defaultDayCount - 1),
    reason: group?.reason ?? '',
  });
  const { control } = form;
  const [memberIds, startDate, endDate] = useWatch({
    control,
    name: ['memberIds', 'startDate', 'endDate'],
  });
  const previewValues = schema.safeParse({ memberIds, startDate, endDate }).data;

  function keepEndAfterStart(newStartDate: string): void {
    if (newStartDate > endDate)
      form.setValue('endDate', addDays(newStartDate, defaultDayCount - 1));
  }

  return (
    <FormSheet
      title={t(hasChildren ? 'absences.whoIsAway' : 'absences.whenAway')}
      form={form}
      onSubmit={saveAbsence}
      onClose={onClose}
    >
      {hasChildren && <FamilyField control={control} name="memberIds" member={member} />}
      <Inline wraps style={styles.dates}>
        <View style={styles.date}>
          <DayField
            control={control}
            name="startDate"
            label={t('absences.from')}
            onChanged={keepEndAfterStart}
          />
        </View>
        <View style={styles.date}>
          <DayField control={control} name="endDate" label={t('absences.until')} />
        </View>
      </Inline>
      {previewValues && <AbsencePreview member={member} group={group} values={previewValues} />}
      <TextField
        control={control}
        name="reason"
        label={t('activityDetail.optionalReason')}
        hint={t('activityDetail.reasonHint')}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 164 },
});
