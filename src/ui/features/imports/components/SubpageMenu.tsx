import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSelectedOption, isSheetUsed } from '@domain/imports/answerDraft';
import { countQuestions, getColumnQuestion } from '@domain/imports/questions';
import { Caption, ListRow, RowGroup } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';

import type { PreviewState } from '../hooks/useImport';

export type Subpage = 'answers' | 'sheets' | 'columns';

interface SubpageMenuProps {
  state: PreviewState;
  onOpen: (subpage: Subpage) => void;
}

export function SubpageMenu({ state: { result, draft }, onOpen }: SubpageMenuProps): ReactNode {
  const { t } = useTranslation();
  const { sheets, columns, questions } = result;
  const answeredCount = countQuestions(result, 'answered');
  const rememberedCount = questions.filter(
    question => question.answerSource === 'remembered',
  ).length;
  const ignoredSheetNames = sheets
    .filter(sheet => !isSheetUsed(draft, result, sheet))
    .map(sheet => sheet.name);
  const ignoredColumnNames = columns
    .filter(column => getSelectedOption(draft, getColumnQuestion(result, column))?.kind !== 'field')
    .map(column => column.header || column.letter);

  function renderUsage(totalCount: number, ignoredNames: string[]): ReactNode {
    const ignoredCount = ignoredNames.length;
    const usage = t('imports.usage', { usedCount: totalCount - ignoredCount, ignoredCount });
    return (
      <Caption numberOfLines={2}>
        {ignoredCount > 0 ? `${usage}: ${ignoredNames.join(', ')}` : usage}
      </Caption>
    );
  }

  return (
    <RowGroup>
      {answeredCount > 0 && (
        <ListRow
          icon="comment-check-outline"
          title={t('imports.answers')}
          subtitle={joinDetails(
            t('imports.answerCount', { count: answeredCount }),
            rememberedCount > 0 && t('imports.rememberedCount', { count: rememberedCount }),
          )}
          onPress={() => onOpen('answers')}
        />
      )}
      {(sheets.length > 1 || ignoredSheetNames.length > 0) && (
        <ListRow
          icon="table-multiple"
          title={t('imports.sheets')}
          subtitle={renderUsage(sheets.length, ignoredSheetNames)}
          onPress={() => onOpen('sheets')}
        />
      )}
      {columns.length > 0 && (
        <ListRow
          icon="table-check"
          title={t('imports.columns')}
          subtitle={renderUsage(columns.length, ignoredColumnNames)}
          onPress={() => onOpen('columns')}
        />
      )}
    </RowGroup>
  );
}
