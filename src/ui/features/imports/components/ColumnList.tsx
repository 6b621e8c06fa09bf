import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getColumnQuestion } from '@domain/imports/questions';
import type { ImportQuestion } from '@stickside/contract';
import { Caption, ListRow } from '@ui/shared/components';
import { SectionedList } from '@ui/shared/layout';
import { spacing } from '@ui/shared/theme';

import type { PreviewState } from '../hooks/useImport';
import { formatSampleValues } from '../importLabels';
import { AnswerButton, AnswerSheet } from './AnswerPicker';

/** Every column of the file with its first values, to assign or ignore by hand. */
export function ColumnList({
  state: { result, draft, setDraft },
}: {
  state: PreviewState;
}): ReactNode {
  const { t } = useTranslation();
  const [pickerQuestion, setPickerQuestion] = useState<ImportQuestion>();
  const items = result.columns.map(column => ({ ...column, id: column.questionId }));
  return (
    <>
      <SectionedList
        sections={[{ key: 'columns', items }]}
        renderItem={column => (
          <ListRow
            title={column.header || t('importQuestions.column', { letter: column.letter })}
            subtitle={<Caption numberOfLines={2}>{formatSampleValues(t, column)}</Caption>}
            action={
              <AnswerButton
                question={getColumnQuestion(result, column)}
                draft={draft}
                onPress={setPickerQuestion}
              />
            }
          />
        )}
        ListHeaderComponent={<Caption style={styles.hint}>{t('imports.columnsHint')}</Caption>}
      />
      {pickerQuestion && (
        <AnswerSheet
          question={pickerQuestion}
          draft={draft}
          setDraft={setDraft}
          onClose={() => setPickerQuestion(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.md } });
