import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RejectedAnswer } from '@data/outbox/RejectedAnswers';
import { getFirstName } from '@stickside/contract';
import { getRejectedActivityName, getRejectionCause } from '@ui/shared/attendance/rejectionLabels';
import { IconButton, ListRow, RowGroup } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useRuntime } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

function RejectedAnswerRow({ answer }: { answer: RejectedAnswer }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormatters();
  const details = joinDetails(
    formatWeekdayAndDate(answer.expectedStartsAt),
    `${getFirstName(answer.name)}: ${t(`attendance.states.${answer.state}`)}`,
  );
  return (
    <ListRow
      title={getRejectedActivityName(t, answer)}
      subtitle={`${details}\n${getRejectionCause(t, answer)}`}
    />
  );
}

/** The answers of `ownerId` that the server did not save. */
export function RejectedAnswersCard({ ownerId }: { ownerId: string }): ReactNode {
  const { t } = useTranslation();
  const { rejectedAnswers } = useRuntime();
  const answers = useStore(
    rejectedAnswers.store,
    useShallow(() => rejectedAnswers.listAnswers(ownerId)),
  );
  if (answers.length === 0) return null;
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
      <RowGroup>
        <ListRow
          icon="alert-circle-outline"
          isDestructive
          title={t('attendance.rejectedCount', { count: answers.length })}
          action={
            <IconButton
              icon="close"
              color="textMuted"
              label={t('attendance.dismissRejected')}
              onPress={() => rejectedAnswers.dismissAnswers(ownerId)}
            />
          }
        />
        {answers.map(answer => (
          <RejectedAnswerRow key={answer.sequenceNumber} answer={answer} />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A longer card scrolls, so that the agenda stays in view.
  scrollView: { flexGrow: 0, flexShrink: 0, maxHeight: '40%', marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg },
});
