import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivityDetail, Participant } from '@stickside/contract';

import { useSetAttendance } from '../../attendance/useAttendance';
import { Button } from '../../components';
import { useConfirm } from '../../feedback';
import { spacing } from '../../theme';

interface MarkRestButtonProps {
  activity: ActivityDetail;
  unanswered: Participant[];
}

/** Gives each of `unanswered` the default answer `present`. With none it is disabled, so no row moves. */
export function MarkRestButton({ activity, unanswered }: MarkRestButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setAttendance = useSetAttendance();

  function markPresent(): void {
    for (const participant of unanswered) {
      setAttendance(activity, participant, { state: 'present', isDefault: true });
    }
  }

  return (
    <View style={styles.container}>
      <Button
        variant="soft"
        size="small"
        icon="check-all"
        label={t('attendance.markRest')}
        isDisabled={unanswered.length === 0}
        onPress={() =>
          confirm({
            title: t('attendance.markRestTitle', { count: unanswered.length }),
            message: t('attendance.markRestMessage'),
            confirmLabel: t('attendance.markPresent'),
            onConfirm: markPresent,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
