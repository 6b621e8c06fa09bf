import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getFirstName, type AgendaItem, type AttendanceEntry } from '@stickside/contract';
import { AttendanceButton } from '@ui/shared/attendance/AttendanceButton';
import { Inline } from '@ui/shared/components';
import { useRuntime } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

/** Below this width, in points at the default text size, two controls leave too little for the names. */
const minWidthForTwoColumns = 360;

/** One control for each person the user answers for, named unless that is only the user. */
export function FamilyAttendance({
  item,
  isOnHero,
}: {
  item: AgendaItem;
  isOnHero?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const userId = useRuntime().session.getMemberId();
  const { width, fontScale } = useWindowDimensions();
  const hasOneColumn = width / fontScale < minWidthForTwoColumns;
  function getCaption({ memberId, name }: AttendanceEntry): string | undefined {
    if (memberId !== userId) return getFirstName(name);
    return item.attendance.length > 1 ? t('common.you') : undefined;
  }
  return (
    <Inline
      gap="xs"
      wraps={!hasOneColumn}
      style={[styles.controls, hasOneColumn && styles.oneColumn]}
    >
      {item.attendance.map(entry => (
        <AttendanceButton
          key={entry.memberId}
          activity={item}
          entry={entry}
          canAnswer={item.canAnswer}
          caption={getCaption(entry)}
          isOnHero={isOnHero}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  controls: { maxWidth: 104, justifyContent: 'flex-end', paddingVertical: spacing.xs },
  oneColumn: { flexDirection: 'column', paddingVertical: spacing.sm },
});
