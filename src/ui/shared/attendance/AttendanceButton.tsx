import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNextAttendanceState } from '@domain/activities/attendance';
import type { AgendaItem, AttendanceEntry } from '@stickside/contract';

import { Icon, Touchable, Typography } from '../components';
import { radii, usePalette } from '../theme';
import { useToggleAttendance } from './useAttendance';

const stateIcons = {
  unknown: { name: 'help', size: 18 },
  present: { name: 'check-bold', size: 20 },
  absent: { name: 'close-thick', size: 18 },
} as const;

const surfaceColors = {
  unknown: { circle: 'outline', icon: 'textMuted' },
  present: { circle: 'present', icon: 'onPrimary' },
  absent: { circle: 'absent', icon: 'onPrimary' },
} as const;

const heroColors = {
  unknown: { circle: 'onHeroMuted', icon: 'onHero' },
  present: { circle: 'presentOnHero', icon: 'onBrand' },
  absent: { circle: 'absentOnHero', icon: 'onBrand' },
} as const;

interface AttendanceButtonProps {
  activity: AgendaItem;
  entry: AttendanceEntry;
  canAnswer: boolean;
  /** A first name, shown under the icon. */
  caption?: string;
  isOnHero?: boolean;
}

/** Shows one person's answer. A tap selects the next state. */
export function AttendanceButton({
  activity,
  entry,
  canAnswer,
  caption,
  isOnHero,
}: AttendanceButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = (isOnHero ? heroColors : surfaceColors)[entry.state];
  const circleColor = usePalette()[colors.circle];
  const circleStyle =
    entry.state === 'unknown'
      ? { borderWidth: 1, borderColor: circleColor }
      : { backgroundColor: circleColor };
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
        <View style={[styles.circle, circleStyle]}>
          <Icon {...stateIcons[entry.state]} color={colors.icon} />
        </View>
      </Touchable>
      {caption ? (
        <Typography
          aria-hidden
          variant="label"
          weight="medium"
          color={isOnHero ? 'onHeroMuted' : 'textMuted'}
          numberOfLines={1}
        >
          {caption}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', maxWidth: 64 },
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
