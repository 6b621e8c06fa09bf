import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityDetail, Participant, ParticipantGroup } from '@stickside/contract';

import { EmptyState, RowGroup, Section, Typography } from '../../components';
import { useFormatters } from '../../i18n';
import { defineThemedStyles, spacing } from '../../theme';
import { AttendanceSummary } from './AttendanceSummary';
import { ParticipantRow } from './ParticipantRow';
import { RemindButton } from './RemindButton';

const groupOrder = ['player', 'parent', 'staff'] as const;

interface AttendanceSectionProps {
  /** With its pending answers applied, as `ActivityDetailScreen` passes it. */
  activity: ActivityDetail;
  /** A row that follows the players, such as "Add substitutes". */
  children?: ReactNode;
}

/** The team's attendance list. It renders nothing for a user who may not read it. */
export function AttendanceSection({ activity, children }: AttendanceSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const { participants, attendanceCounts, itemType, status, remindedAt } = activity;
  if (!participants) return null;

  function renderGroup(group: ParticipantGroup, members: Participant[]): ReactNode[] {
    return [
      group !== 'player' && members.length > 0 && (
        <Typography
          key={group}
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.groupHeader}
        >
          {t(`activityDetail.groups.${group}`)}
        </Typography>
      ),
      ...members.map(member => (
        <ParticipantRow key={member.memberId} activity={activity} participant={member} />
      )),
    ];
  }

  const [playerRows, ...otherRows] = groupOrder.map(group =>
    renderGroup(
      group,
      participants.filter(participant => participant.group === group),
    ),
  );
  const hasPlayers = participants.some(({ group }) => group !== 'staff');
  return (
    <Section
      size="large"
      title={t('activityDetail.attendance')}
      detail={remindedAt && t('activityDetail.remindedAt', { time: formatTime(remindedAt) })}
      action={<RemindButton activity={activity} />}
    >
      {status === 'cancelled' ? (
        <RowGroup>
          <EmptyState
            icon="account-clock-outline"
            message={t(`activityDetail.${itemType}.answersKept`)}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          {hasPlayers ? (
            attendanceCounts && <AttendanceSummary counts={attendanceCounts} />
          ) : (
            <EmptyState icon="account-group-outline" message={t('activityDetail.noPlayers')} />
          )}
          {playerRows}
          {children}
          {otherRows}
        </RowGroup>
      )}
    </Section>
  );
}

const useStyles = defineThemedStyles(palette => ({
  groupHeader: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: palette.subtle,
  },
}));
