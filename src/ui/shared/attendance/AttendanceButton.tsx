import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNextAttendanceState } from '@domain/activities/attendance';
import type { AgendaItem, AttendanceEntry, AttendanceState } from '@stickside/contract';

import { Icon, Touchable, Typography } from '../components';
import { radii, touchTargetSize, usePalette } from '../theme';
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

const markIcons = { ...stateIcons, unknown: { name: 'minus', size: 18 } } as const;

/** An answer that cannot be changed here. It has no label of its own. */
export function AttendanceMark({
  state,
  isOnHero,
}: {
  state: AttendanceState;
  isOnHero?: boolean;
}): ReactNode {
  const colors = isOnHero ? heroColors : surfaceColors;
  return <Icon {...markIcons[state]} color={colors[state].circle} />;
}

interface AttendanceButtonProps {
  activity: AgendaItem;
  entry: AttendanceEntry;
  canAnswer: boolean;
  /** A first name, shown under the icon. */
  caption?: string;
  isOnHero?: boolean;
}

/** Shows one person's answer. A tap selects the next state. Without `canAnswer` it is a bare mark. */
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
  const label = `${entry.name}: ${t(`attendance.states.${entry.state}`)}`;
  return (
    <View style={styles.column}>
      {canAnswer ? (
        <Touchable
          aria-label={label}
          accessibilityHint={t('attendance.changeHint', {
            state: t(`attendance.states.${nextState}`),
          })}
          onPress={() => toggleAttendance(activity, entry)}
          style={styles.button}
        >
          <View style={[styles.circle, circleStyle]}>
            <Icon {...stateIcons[entry.state]} color={colors.icon} />
          </View>
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} style={[styles.button, styles.mark]}>
          <AttendanceMark state={entry.state} isOnHero={isOnHero} />
        </View>
      )}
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
  mark: { width: touchTargetSize, height: touchTargetSize },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
