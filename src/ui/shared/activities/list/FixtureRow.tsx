import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivitySummary } from '@stickside/contract';

import { Caption, Inline, Tag, Touchable, Typography } from '../../components';
import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { CancelledTag } from './ActivityCard';
import { ActivityTitle } from './ActivityTitle';
import { useOpenActivity } from './useOpenActivity';

/** The day of the month above the weekday, for a row under a month's header. */
function DateBlock({ date }: { date: string }): ReactNode {
  const { formatPattern } = useFormatters();
  return (
    <View style={styles.dateBlock}>
      <Typography variant="subheading">{formatPattern(date, 'D')}</Typography>
      <Typography variant="label" color="textMuted">
        {formatPattern(date, 'ddd')}
      </Typography>
    </View>
  );
}

interface FixtureRowProps {
  activity: ActivitySummary;
  hasDate?: boolean;
  /** Replaces the `ActivityTitle`. */
  title?: ReactNode;
  /** A line under the names. With it the tags always get a line of their own. */
  details?: string;
  /** Follows the Practice match and Cancelled tags. */
  tag?: ReactNode;
  /** The score or the time. */
  trailing?: ReactNode;
}

/** A match or an event as a row of a card. A tap opens its detail. */
export function FixtureRow({
  activity,
  hasDate,
  title,
  details,
  tag,
  trailing,
}: FixtureRowProps): ReactNode {
  const { t } = useTranslation();
  const openActivity = useOpenActivity();
  const isCancelled = activity.status === 'cancelled';
  return (
    <Touchable onPress={() => openActivity(activity)} style={styles.row}>
      {hasDate && <DateBlock date={activity.startsAt} />}
      <Inline gap="xs" wraps style={styles.texts}>
        <View style={[styles.names, details !== undefined && styles.fullWidth]}>
          {title ?? <ActivityTitle activity={activity} />}
          {details ? <Caption>{details}</Caption> : null}
        </View>
        {[activity.isPractice, isCancelled, tag].some(Boolean) && (
          <Inline gap="xs" wraps style={styles.tags}>
            {activity.isPractice && <Tag label={t('activities.practiceMatch')} />}
            {isCancelled && <CancelledTag />}
            {tag}
          </Inline>
        )}
      </Inline>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  dateBlock: { minWidth: spacing.xxl, alignItems: 'center' },
  texts: { flex: 1 },
  // The tags move under the names when less than `flexBasis` would be left beside them.
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 2 },
  fullWidth: { flexBasis: '100%' },
  tags: { flexShrink: 1 },
  trailing: { minWidth: spacing.lg, alignItems: 'flex-end', gap: 2 },
});
