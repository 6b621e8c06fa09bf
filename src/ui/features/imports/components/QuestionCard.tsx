import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSelectedOption, setAnswer } from '@domain/imports/answerDraft';
import type { ImportQuestion, ImportQuestionType } from '@stickside/contract';
import { Card, ListRow, OptionRow, RowGroup, Section } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';

import type { DraftProps } from '../hooks/useImport';
import { useOptionTexts } from '../hooks/useOptionTexts';
import { useSubjectRow } from '../hooks/useSubjectRow';
import { formatRowPosition, getQuestionTitle } from '../importLabels';
import { AnswerButton } from './AnswerPicker';

/** The options of these types need no explanation, and can be many. */
const pickerTypes: ImportQuestionType[] = ['sheet', 'column', 'teamName', 'role'];

interface QuestionCardProps extends DraftProps {
  question: ImportQuestion;
  onOpenPicker: (question: ImportQuestion) => void;
}

export function QuestionCard({
  question,
  draft,
  setDraft,
  onOpenPicker,
}: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const subjectRow = useSubjectRow(question);
  const getOptionTexts = useOptionTexts(question);
  const { id, type, options, rowCount, rowNumbers, sheetName, answerSource } = question;
  const title = getQuestionTitle(t, question);
  const selectedOption = getSelectedOption(draft, question);
  const isRemembered = answerSource === 'remembered' && selectedOption?.value === question.answer;
  const sourceText = isRemembered ? t('importQuestions.remembered') : undefined;

  function formatRows(): string | undefined {
    const [rowNumber] = rowNumbers;
    if (type === 'headerRow' || rowNumber === undefined) return sheetName;
    return rowCount > 1
      ? t('imports.rowCount', { count: rowCount })
      : formatRowPosition(t, { rowNumber, sheetName });
  }

  if (subjectRow && pickerTypes.includes(type)) {
    return (
      <Section title={title} detail={sourceText}>
        <Card>
          <ListRow
            {...subjectRow}
            action={<AnswerButton question={question} draft={draft} onPress={onOpenPicker} />}
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section title={title} detail={joinDetails(formatRows(), sourceText)}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {subjectRow && <ListRow {...subjectRow} />}
          {options.map(option => (
            <OptionRow
              key={option.value}
              {...getOptionTexts(option)}
              role="radio"
              indicatorPosition="leading"
              isSelected={option === selectedOption}
              onPress={() => setDraft(current => setAnswer(current, id, option.value))}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
