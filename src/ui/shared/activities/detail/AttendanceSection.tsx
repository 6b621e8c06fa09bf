import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@domain/dates';
import type { ActivityDetail } from '@stickside/contract';

import { EmptyState, RowGroup, Section } from '../../components';
import { useFormatters } from '../../i18n';
import { AttendanceList } from './AttendanceList';
import { RemindButton } from './RemindButton';
import { GroupingVersionContext } from './useRegrouping';

interface AttendanceSectionProps {
  /** With its pending answers applied, as `ActivityDetailScreen` passes it. */
  activity: ActivityDetail;
  /** Between the heading and the list. */
  banner?: ReactNode;
  /** A row that follows the players, such as "Add substitutes". */
  children?: ReactNode;
}

/** The team's attendance list. It renders nothing for a user who may not read it. */
export function AttendanceSection({
  activity,
  banner,
  children,
}: AttendanceSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const groupingVersion = useContext(GroupingVersionContext);
  const { participants, itemType, status, remindedAt, team, startsAt } = activity;
  if (!participants) return null;
  // Another side or date has its own answers.
  const listKey = [groupingVersion, team?.id, getLocalDate(startsAt)].join('/');
  return (
    <Section
      size="large"
      title={t('activityDetail.attendance')}
      detail={remindedAt && t('activityDetail.remindedAt', { time: formatTime(remindedAt) })}
      action={<RemindButton activity={activity} />}
    >
      {banner}
      {status === 'cancelled' ? (
        <RowGroup>
          <EmptyState
            icon="account-clock-outline"
            message={t(`activityDetail.${itemType}.answersKept`)}
          />
        </RowGroup>
      ) : (
        <AttendanceList key={listKey} activity={activity} participants={participants}>
          {children}
        </AttendanceList>
      )}
    </Section>
  );
}
