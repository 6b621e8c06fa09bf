import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listRecentMonths } from '@domain/hours';
import { routes } from '@stickside/contract';
import { Card, IconTile, ListRow } from '@ui/shared/components';
import { FormSheet, useZodForm } from '@ui/shared/forms';
import { useFormatters, useLanguage } from '@ui/shared/i18n';
import { SelectField } from '@ui/shared/pickers';
import { useToday } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

import { useExportHoursMutation } from '../hooks/contractQueries';

const selectableMonthCount = 24;

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="file-download-outline" />}
        title={t('hours.export')}
        subtitle={t('hours.exportSummary')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </Card>
  );
}

function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const months = listRecentMonths(useToday(), selectableMonthCount);
  const form = useZodForm(routes.createHoursExportLink.body, {
    month: months[0],
    language: useLanguage(),
  });
  const exportMutation = useExportHoursMutation();
  return (
    <FormSheet
      title={t('hours.export')}
      form={form}
      submitLabel={t('hours.download')}
      onSubmit={body => exportMutation.mutateAsync({ body })}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="month"
        label={t('hours.month')}
        hint={t('hours.exportHint')}
        choices={months.map(value => ({ value, label: formatPattern(value, 'MMMM YYYY') }))}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.lg } });
