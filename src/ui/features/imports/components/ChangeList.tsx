import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption, Card, ListRow, Stack, ToggleRow } from '@ui/shared/components';
import { SectionedList } from '@ui/shared/layout';
import { spacing } from '@ui/shared/theme';

import type { PreviewState } from '../hooks/useImport';
import { usePreviewSections } from '../hooks/usePreviewSections';
import { joinLines } from '../importLabels';
import { ImportCounts, ImportNotes } from './ImportSummary';

/** What the import will do. `menu` follows the counts. */
export function ChangeList({ state, menu }: { state: PreviewState; menu: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { result, isUnconfirmed, endsMissingRoles, setEndsMissingRoles } = state;
  return (
    <SectionedList
      sections={usePreviewSections(result, endsMissingRoles)}
      renderItem={({ title, subtitle, rowNumber, sheetName }) => (
        <ListRow
          title={title}
          subtitle={joinLines(subtitle, sheetName && t('imports.sheet', { sheetName }))}
          trailing={rowNumber !== undefined && <Caption>{t('imports.row', { rowNumber })}</Caption>}
        />
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <ImportCounts result={result} />
          <ImportNotes result={result} />
          {/* The retry of an import that may be saved must equal its first request. */}
          {!isUnconfirmed && menu}
          {!isUnconfirmed && result.missingRoleCount > 0 && (
            <Card>
              <ToggleRow
                label={t('imports.endRoles', { count: result.missingRoleCount })}
                subtitle={t('imports.endRolesHint')}
                isOn={endsMissingRoles}
                onChange={setEndsMissingRoles}
              />
            </Card>
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
