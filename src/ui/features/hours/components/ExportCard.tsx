import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listRecentMonths } from '@domain/hours';
import { routes } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { Card, IconTile, ListRow } from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';
import { FormSheet, useZodForm } from '@ui/shared/forms';
import { useFormatters, useLanguage } from '@ui/shared/i18n';
import { SelectField } from '@ui/shared/pickers';
import { useRuntime, useToday } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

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

/** The browser downloads the file from a signed link, so it never gets the session token. */
function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { openUrl } = useLinkOpener();
  const { formatPattern } = useFormatters();
  const months = listRecentMonths(useToday(), selectableMonthCount);
  const form = useZodForm(routes.createHoursExportLink.body, {
    month: months[0],
    language: useLanguage(),
  });
  const linkCreation = useRouteMutation('createHoursExportLink', {
    invalidates: [],
    onSuccess: ({ url }) => openUrl(api.resolveUrl(url)),
  });
  return (
    <FormSheet
      title={t('hours.export')}
      form={form}
      submitLabel={t('hours.download')}
      onSubmit={body => linkCreation.mutateAsync({ body })}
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
