import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RejectedAnswer } from '@data/outbox/RejectedAnswers';
import { getFirstName } from '@stickside/contract';
import { getRejectedActivityName, getRejectionCause } from '@ui/shared/attendance/rejectionLabels';
import { Card, IconButton, ListRow } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useRuntime } from '@ui/shared/runtime';
import { defineThemedStyles, spacing } from '@ui/shared/theme';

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
  const styles = useStyles();
  const { rejectedAnswers } = useRuntime();
  const answers = useStore(
    rejectedAnswers.store,
    useShallow(() => rejectedAnswers.listAnswers(ownerId)),
  );
  if (answers.length === 0) return null;
  return (
    <Card style={styles.card}>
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
      <ScrollView style={styles.scrollView}>
        {answers.map(answer => (
          <View key={answer.sequenceNumber} style={styles.row}>
            <RejectedAnswerRow answer={answer} />
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = defineThemedStyles(palette => ({
  // A longer list scrolls below the header, so that the agenda stays in view.
  card: { maxHeight: '40%', marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  scrollView: { flexGrow: 0 },
  row: { borderTopWidth: 1, borderColor: palette.border },
}));
