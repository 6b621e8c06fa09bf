import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportResult } from '@stickside/contract';
import { Card, IconTile, ListRow, RowGroup, Stack } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { useSession } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

import { formatErrorCell, formatRowPosition, getErrorMessage, joinLines } from '../importLabels';

interface FileNoticesProps {
  result: ImportResult;
  onOpenColumns: () => void;
}

/** What blocks the import besides its questions: unsent answers, missing fields and errors in the file. */
export function FileNotices({
  result: { errorCount, missingFields, fileErrors },
  onOpenColumns,
}: FileNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { club } = useSession();
  const errors = fileErrors.filter(error => error.code !== 'missingColumn');
  const incompleteSheetNames = new Set(
    fileErrors.flatMap(({ code, sheetName }) =>
      code === 'missingColumn' && sheetName ? sheetName : [],
    ),
  );
  if (errorCount > 0 && errors.length + missingFields.length === 0) return null;
  return (
    <Stack style={styles.notices}>
      {errorCount === 0 && (
        <Card>
          <ListRow
            leading={<IconTile icon="refresh" />}
            title={t('imports.answersChanged')}
            subtitle={t('imports.answersChangedHint')}
          />
        </Card>
      )}
      {missingFields.length > 0 && (
        <Card>
          <ListRow
            leading={<IconTile icon="table-question" tone="duty" />}
            title={t('imports.missingFields', {
              fields: missingFields.map(field => t(`importFields.${field}`)).join(', '),
            })}
            subtitle={joinLines(
              joinDetails(
                ...[...incompleteSheetNames].map(sheetName => t('imports.sheet', { sheetName })),
              ),
              t('imports.missingFieldsHint'),
            )}
            onPress={onOpenColumns}
          />
        </Card>
      )}
      {errors.length > 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="alert-circle-outline" tone="danger" />}
            title={t('imports.errorCount', { count: errors.length })}
            subtitle={t('imports.errorsHint')}
          />
          {errors.map((error, index) => (
            <ListRow
              key={index}
              title={joinDetails(formatRowPosition(t, error), formatErrorCell(error))}
              subtitle={getErrorMessage(t, error, club.name)}
            />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ notices: { paddingVertical: spacing.sm } });
