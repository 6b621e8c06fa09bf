import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSelectedOption, setAnswer, type AnswerDraft } from '@domain/imports/answerDraft';
import type { ImportQuestion } from '@stickside/contract';
import { Button } from '@ui/shared/components';
import { PickerSheet } from '@ui/shared/pickers';
import { useHasLargeText } from '@ui/shared/theme';

import type { DraftProps } from '../hooks/useImport';
import { getOptionLabel, getQuestionTitle } from '../importLabels';

interface AnswerButtonProps {
  question: ImportQuestion;
  draft: AnswerDraft;
  onPress: (question: ImportQuestion) => void;
}

/** Shows the selected option of a question that is answered in an `AnswerSheet`. */
export function AnswerButton({ question, draft, onPress }: AnswerButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const option = getSelectedOption(draft, question);
  const label = option ? getOptionLabel(t, question.type, option) : t('pickers.choose');
  return (
    <View style={hasLargeText ? styles.wideButton : styles.button}>
      <Button
        label={label}
        accessibilityLabel={`${getQuestionTitle(t, question)} ${label}`}
        icon="chevron-down"
        variant={option ? 'soft' : 'primary'}
        size="small"
        onPress={() => onPress(question)}
      />
    </View>
  );
}

interface AnswerSheetProps extends DraftProps {
  question: ImportQuestion;
  onClose: () => void;
}

export function AnswerSheet({ question, draft, setDraft, onClose }: AnswerSheetProps): ReactNode {
  const { t } = useTranslation();
  // `ignore` is a frequent answer, which would otherwise follow some twenty fields.
  const options = [
    ...question.options.filter(option => option.kind === 'ignore'),
    ...question.options.filter(option => option.kind !== 'ignore'),
  ];
  return (
    <PickerSheet
      title={getQuestionTitle(t, question)}
      options={options.map(option => ({
        id: option.value,
        name: getOptionLabel(t, question.type, option),
      }))}
      selectedIds={[getSelectedOption(draft, question)?.value]}
      onSelect={({ id }) => setDraft(current => setAnswer(current, question.id, id))}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: 164 }, wideButton: { maxWidth: 270 } });
