import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listGroupKinds,
  listQuestionGroups,
  type QuestionGroup,
  type QuestionStatus,
} from '@domain/imports/questions';
import type { ImportQuestion } from '@stickside/contract';
import { Caption } from '@ui/shared/components';
import { SectionedList, type ListSection } from '@ui/shared/layout';

import type { PreviewState } from '../hooks/useImport';
import { AnswerSheet } from './AnswerPicker';
import { GroupAnswerCard } from './GroupAnswerCard';
import { QuestionCard } from './QuestionCard';

type ListItem = ImportQuestion | { id: 'groupAnswer' | 'unlistedCount'; group: QuestionGroup };

interface QuestionListProps {
  state: PreviewState;
  /** The status in the latest preview. A choice in the draft does not move a question. */
  status: QuestionStatus;
  header?: ReactElement;
  footer?: ReactElement;
}

function buildSection(group: QuestionGroup): ListSection<ListItem> {
  const items: ListItem[] = [...group.questions];
  if (listGroupKinds(group).length > 0) items.unshift({ id: 'groupAnswer', group });
  if (group.unlistedCount > 0) items.push({ id: 'unlistedCount', group });
  return { key: group.id, items };
}

export function QuestionList({
  state: { result, draft, setDraft },
  status,
  header,
  footer,
}: QuestionListProps): ReactNode {
  const { t } = useTranslation();
  const [pickerQuestion, setPickerQuestion] = useState<ImportQuestion>();
  const sections = useMemo(
    () => listQuestionGroups(result, status).map(buildSection),
    [result, status],
  );
  const draftProps = { draft, setDraft };

  function renderItem(item: ListItem): ReactNode {
    if (!('group' in item))
      return <QuestionCard {...draftProps} question={item} onOpenPicker={setPickerQuestion} />;
    if (item.id === 'groupAnswer') return <GroupAnswerCard {...draftProps} group={item.group} />;
    return (
      <Caption align="center">
        {t(`importQuestions.unlisted.${status}`, { count: item.group.unlistedCount })}
      </Caption>
    );
  }

  return (
    <>
      <SectionedList
        layout="cards"
        sections={sections}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {pickerQuestion && (
        <AnswerSheet
          {...draftProps}
          question={pickerQuestion}
          onClose={() => setPickerQuestion(undefined)}
        />
      )}
    </>
  );
}
