import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSheetUsed, setAnswer } from '@domain/imports/answerDraft';
import { OptionRow } from '@ui/shared/components';
import { SectionedList } from '@ui/shared/layout';

import type { PreviewState } from '../hooks/useImport';
import { formatSheetDetails } from '../importLabels';

/** Every sheet of the workbook, including the hidden ones, to select by hand. */
export function SheetList({
  state: { result, draft, setDraft },
}: {
  state: PreviewState;
}): ReactNode {
  const { t } = useTranslation();
  const items = result.sheets.map(sheet => ({
    ...sheet,
    id: sheet.questionId,
    isUsed: isSheetUsed(draft, result, sheet),
  }));
  return (
    <SectionedList
      sections={[{ key: 'sheets', items }]}
      renderItem={sheet => (
        <OptionRow
          role="checkbox"
          title={sheet.name}
          subtitle={formatSheetDetails(t, sheet)}
          isSelected={sheet.isUsed}
          onPress={() =>
            setDraft(current => setAnswer(current, sheet.id, sheet.isUsed ? 'skip' : 'import'))
          }
        />
      )}
    />
  );
}
