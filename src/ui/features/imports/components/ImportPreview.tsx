import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportResult } from '@stickside/contract';
import { Card, IconTile, ListRow, Stack, ToggleRow } from '@ui/shared/components';
import { SectionedList } from '@ui/shared/layout';
import { spacing } from '@ui/shared/theme';

import { usePreviewSections } from '../hooks/usePreviewSections';
import { ImportCounts, ImportNotes } from './ImportSummary';

interface ImportPreviewProps {
  result: ImportResult;
  endsMissingRoles: boolean;
  onEndsMissingRolesChange: (endsMissingRoles: boolean) => void;
}

function PreviewHeader({
  result,
  endsMissingRoles,
  onEndsMissingRolesChange,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  if (result.errorCount > 0) {
    return (
      <Stack style={styles.header}>
        <Card>
          <ListRow
            leading={<IconTile icon="alert-circle-outline" tone="danger" />}
            title={t('imports.errorCount', { count: result.errorCount })}
            subtitle={t('imports.errorsHint')}
          />
        </Card>
        <ImportNotes result={{ ignoredColumns: result.ignoredColumns }} />
      </Stack>
    );
  }
  return (
    <Stack style={styles.header}>
      <ImportCounts result={result} />
      <ImportNotes result={result} />
      {result.missingRoleCount > 0 && (
        <Card>
          <ToggleRow
            label={t('imports.endRoles', { count: result.missingRoleCount })}
            subtitle={t('imports.endRolesHint')}
            isOn={endsMissingRoles}
            onChange={onEndsMissingRolesChange}
          />
        </Card>
      )}
    </Stack>
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  return (
    <SectionedList
      sections={usePreviewSections(props.result, props.endsMissingRoles)}
      renderItem={({ title, subtitle, trailing }) => (
        <ListRow title={title} subtitle={subtitle} trailing={trailing} />
      )}
      ListHeaderComponent={<PreviewHeader {...props} />}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
