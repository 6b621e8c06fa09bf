import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFirstName, type AgendaItem, type AttendanceEntry } from '@stickside/contract';
import { AttendanceButton } from '@ui/shared/attendance/AttendanceButton';
import { Inline } from '@ui/shared/components';
import { useRuntime } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

/** One control for each person the user answers for, named unless that is only the user. */
export function FamilyAttendance({ item }: { item: AgendaItem }): ReactNode {
  const { t } = useTranslation();
  const userId = useRuntime().session.getMemberId();
  function getCaption({ memberId, name }: AttendanceEntry): string | undefined {
    if (memberId !== userId) return getFirstName(name);
    return item.attendance.length > 1 ? t('common.you') : undefined;
  }
  return (
    <Inline gap="xs" wraps style={styles.controls}>
      {item.attendance.map(entry => (
        <AttendanceButton
          key={entry.memberId}
          activity={item}
          entry={entry}
          canAnswer={item.canAnswer}
          caption={getCaption(entry)}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  controls: { maxWidth: 104, justifyContent: 'flex-end', paddingVertical: spacing.sm },
});
