import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWallClockTime, hasDeviceOffset } from '@domain/dates';
import type { ActivitySummary } from '@stickside/contract';

import { Caption, Icon, Inline, Typography } from '../components';
import { joinDetails, useFormatters } from '../i18n';
import { useNow, useSession, useTimeZone } from '../runtime';
import { spacing } from '../theme';
import { formatMeetingTime } from './activityLabels';

type ActivityTimes = Pick<ActivitySummary, 'startsAt' | 'meetAt'>;

function ClubTimes({ startsAt, meetAt }: ActivityTimes): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatInlineWeekdayAndDate, formatTime } = useFormatters();
  const { timeZone } = useSession().club;
  const start = getWallClockTime(startsAt, timeZone);
  const meetingTime =
    meetAt && formatMeetingTime(getWallClockTime(meetAt, timeZone), start, i18n.language);
  return (
    <Typography variant="caption" weight="semiBold">
      {joinDetails(
        t('activities.clubTime', {
          start: `${formatInlineWeekdayAndDate(start)} ${formatTime(start)}`,
        }),
        meetingTime && t('activities.meetTime', { time: meetingTime }),
      )}
    </Typography>
  );
}

/**
 * Says that times are local, when the device's UTC offset is not the club's. It also shows
 * `times` in the club's zone, which is the zone of notifications.
 */
export function LocalTimeNote({ times }: { times?: ActivityTimes }): ReactNode {
  const { t } = useTranslation();
  const { club } = useSession();
  const now = useNow();
  // A new device zone changes the result of `hasDeviceOffset`.
  useTimeZone();
  if (hasDeviceOffset(times?.startsAt ?? now, club.timeZone)) return null;
  return (
    <Inline accessible style={!times && styles.listNote}>
      <Icon name="earth" size={18} />
      <View style={styles.texts}>
        <Caption>{t('activities.localTimes')}</Caption>
        {times && <ClubTimes startsAt={times.startsAt} meetAt={times.meetAt} />}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ listNote: { paddingTop: spacing.sm }, texts: { flex: 1 } });
