import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getGroupAnswer, listGroupTargets, setGroupAnswer } from '@domain/imports/answerDraft';
import { listGroupKinds, type QuestionGroup } from '@domain/imports/questions';
import { ChipGroup, Typography } from '@ui/shared/components';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

import type { DraftProps } from '../hooks/useImport';
import { getOptionLabel } from '../importLabels';

/** Gives one answer to the questions of `group`, which follow it in the list. */
export function GroupAnswerCard({
  group,
  draft,
  setDraft,
}: DraftProps & { group: QuestionGroup }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const totalCount = group.questions.length + group.unlistedCount;
  const targetCount = listGroupTargets(draft, group).length + group.unlistedCount;
  const label =
    targetCount < totalCount
      ? t('importQuestions.answerOthers', { count: targetCount })
      : t('importQuestions.answerAll');
  return (
    <View style={styles.card}>
      <Typography role="heading" variant="subheading">
        {t(`importQuestions.groups.${group.type}`, { count: totalCount })}
      </Typography>
      <Typography variant="caption" style={styles.label}>
        {label}
      </Typography>
      <ChipGroup
        label={label}
        choices={listGroupKinds(group).map(kind => ({
          value: kind,
          label: getOptionLabel(t, group.type, { kind, value: kind }),
        }))}
        value={getGroupAnswer(draft, group)}
        onChange={kind => setDraft(current => setGroupAnswer(current, group, kind))}
      />
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  card: {
    marginTop: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: palette.primarySoft,
  },
  label: { paddingBottom: spacing.xs },
}));
