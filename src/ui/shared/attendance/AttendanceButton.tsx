import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNextAttendanceState } from '@domain/activities/attendance';
import type { AgendaItem, AttendanceEntry } from '@stickside/contract';

import { Icon, Touchable, Typography } from '../components';
import { defineThemedStyles, radii } from '../theme';
import { useToggleAttendance } from './useAttendance';

const stateIcons = {
  unknown: { name: 'help', color: 'textMuted', size: 18 },
  present: { name: 'check-bold', color: 'onPrimary', size: 20 },
  absent: { name: 'close-thick', color: 'onPrimary', size: 18 },
} as const;

interface AttendanceButtonProps {
  activity: AgendaItem;
  entry: AttendanceEntry;
  canAnswer: boolean;
  /** A first name, shown under the icon. */
  caption?: string;
}

/** Shows one person's answer. A tap selects the next state. */
export function AttendanceButton({
  activity,
  entry,
  canAnswer,
  caption,
}: AttendanceButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const toggleAttendance = useToggleAttendance();
  const nextState = getNextAttendanceState(entry.state);
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={`${entry.name}: ${t(`attendance.states.${entry.state}`)}`}
        accessibilityHint={
          canAnswer
            ? t('attendance.changeHint', { state: t(`attendance.states.${nextState}`) })
            : undefined
        }
        disabled={!canAnswer}
        onPress={() => toggleAttendance(activity, entry)}
        style={styles.button}
      >
        <View style={[styles.circle, styles[entry.state]]}>
          <Icon {...stateIcons[entry.state]} />
        </View>
      </Touchable>
      {caption ? (
        <Typography aria-hidden variant="label" weight="medium" color="textMuted" numberOfLines={1}>
          {caption}
        </Typography>
      ) : null}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  column: { alignItems: 'center', maxWidth: 64 },
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  unknown: { borderWidth: 1, borderColor: palette.outline },
  present: { backgroundColor: palette.present },
  absent: { backgroundColor: palette.absent },
}));
