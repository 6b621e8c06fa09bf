import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '@domain/numberFormats';
import { decimalTextSchema, hourEntryBodySchema, type HourEntry } from '@stickside/contract';
import { Button } from '@ui/shared/components';
import { useConfirmDelete } from '@ui/shared/feedback';
import { DayField, FormSheet, TextField, useZodForm } from '@ui/shared/forms';
import { useLanguage } from '@ui/shared/i18n';
import { useToday } from '@ui/shared/runtime';

import { useDeleteHourEntryMutation, useSaveHourEntryMutation } from '../hooks/contractQueries';

const entrySchema = hourEntryBodySchema.extend({
  hours: decimalTextSchema.pipe(hourEntryBodySchema.shape.hours),
});

interface HourEntrySheetProps {
  contractId: string;
  /** Without it the sheet adds an entry. */
  entry: HourEntry | undefined;
  onClose: () => void;
}

export function HourEntrySheet({ contractId, entry, onClose }: HourEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const confirmDelete = useConfirmDelete();
  const saveMutation = useSaveHourEntryMutation({ contractId, entryId: entry?.id });
  const deleteMutation = useDeleteHourEntryMutation(onClose);
  const form = useZodForm(entrySchema, {
    date: entry?.date ?? today,
    hours: entry ? formatDecimal(entry.hours, language) : '',
    note: entry?.note ?? '',
  });

  function deleteEntry(id: string): void {
    confirmDelete({
      title: t('hours.deleteEntryTitle'),
      onConfirm: () => deleteMutation.mutate({ params: { id } }),
    });
  }

  return (
    <FormSheet
      title={t(entry ? 'hours.editEntry' : 'hours.addEntry')}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      onClose={onClose}
    >
      <DayField control={form.control} name="date" label={t('hours.date')} />
      <TextField
        control={form.control}
        name="hours"
        kind="decimal"
        label={t('hours.hours')}
        hint={t('hours.hoursHint')}
      />
      <TextField control={form.control} name="note" label={t('hours.note')} />
      {entry && (
        <Button
          label={t('hours.deleteEntry')}
          icon="trash-can-outline"
          variant="danger"
          size="small"
          isLoading={deleteMutation.isPending}
          onPress={() => deleteEntry(entry.id)}
        />
      )}
    </FormSheet>
  );
}
