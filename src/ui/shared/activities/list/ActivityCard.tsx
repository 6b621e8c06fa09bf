import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { startsBeforeDay } from '@domain/activities/agenda';
import { getLocalDate } from '@domain/dates';
import type { ActivitySummary } from '@stickside/contract';

import {
  Caption,
  Card,
  IconTile,
  Inline,
  Stack,
  Tag,
  Touchable,
  Typography,
} from '../../components';
import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { ActivityTitle } from './ActivityTitle';
import { useActivitySubtitle } from './useActivitySubtitle';
import { useOpenActivity } from './useOpenActivity';

export const activityTiles = {
  match: { icon: 'stick-and-ball', tone: 'primary' },
  training: { icon: 'traffic-cone', tone: 'training' },
  event: { icon: 'party-popper', tone: 'event' },
  refereeing: { icon: 'whistle', tone: 'duty' },
} as const;

export function CancelledTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag tone="danger" icon="cancel" label={t('activities.cancelled')} />;
}

/** Returns the start time on the first day, the end time on the last, and undefined between them. */
function useTimeLabel(activity: ActivitySummary, day: string): string | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (!activity.isTimeKnown) return undefined;
  if (!startsBeforeDay(activity, day)) return formatTime(activity.startsAt);
  if (getLocalDate(activity.endsAt) > day) return undefined;
  return t('activities.endTime', { time: formatTime(activity.endsAt) });
}

interface ActivityCardProps {
  activity: ActivitySummary;
  /** The day under which the card is listed. Defaults to the day of the start. */
  day?: string;
  /** Adds a line with the date, for a card that is not listed under a day. */
  hasDate?: boolean;
  tile?: keyof typeof activityTiles;
  /** Replaces the default `ActivityTitle`. */
  title?: ReactNode;
  /** A second line under the title. */
  note?: string;
  /** Keyed `Tag` elements, which follow the Cancelled and practice tags. */
  tags?: ReactElement[];
  /** Controls beside the pressable area. */
  action?: ReactNode;
}

/** An activity in a list. A tap opens its detail. */
export function ActivityCard({
  activity,
  day = getLocalDate(activity.startsAt),
  hasDate,
  tile = activity.itemType,
  title = <ActivityTitle activity={activity} />,
  note,
  tags = [],
  action,
}: ActivityCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormatters();
  const timeLabel = useTimeLabel(activity, day);
  const openActivity = useOpenActivity();
  const details = useActivitySubtitle(activity, day);
  const isCancelled = activity.status === 'cancelled';
  const hasTags = isCancelled || activity.isPractice === true || tags.length > 0;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openActivity(activity)} style={styles.content}>
        <Stack gap="xs" style={styles.timeColumn}>
          <IconTile {...activityTiles[tile]} />
          {timeLabel !== undefined && (
            <Typography
              variant="caption"
              weight="semiBold"
              color={isCancelled ? 'textMuted' : 'text'}
              maxFontSizeMultiplier={1.4}
              style={[styles.time, isCancelled && styles.strikethrough]}
            >
              {timeLabel}
            </Typography>
          )}
        </Stack>
        <View style={styles.texts}>
          {title}
          {hasDate && (
            <Caption weight="semiBold" color="text">
              {formatWeekdayAndDate(activity.startsAt)}
            </Caption>
          )}
          {[details, note].filter(Boolean).map((line, index) => (
            <Caption key={index}>{line}</Caption>
          ))}
          {hasTags && (
            <Inline gap="xs" wraps style={styles.tags}>
              {isCancelled && <CancelledTag />}
              {activity.isPractice && <Tag label={t('activities.practiceMatch')} />}
              {tags}
            </Inline>
          )}
        </View>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  timeColumn: { alignItems: 'center' },
  time: { textAlign: 'center' },
  strikethrough: { textDecorationLine: 'line-through' },
  texts: { flex: 1, gap: 2 },
  tags: { marginTop: 2 },
});
