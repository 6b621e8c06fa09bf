import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaItem } from '@stickside/contract';
import { ActivityCard } from '@ui/shared/activities/ActivityCard';
import { useAnsweredActivity, useHasDelayedAnswer } from '@ui/shared/attendance/useAttendance';
import { Tag } from '@ui/shared/components';

import { DutyTag } from './DutyTag';
import { FamilyAttendance } from './FamilyAttendance';

/** Subscribes to its own answers, so that a tap renders one row. */
export const AgendaRow = memo(function AgendaRow(props: { item: AgendaItem }): ReactNode {
  const { t } = useTranslation();
  const item = useAnsweredActivity(props.item);
  const hasDelayedAnswer = useHasDelayedAnswer(item.itemId);
  const presentCount = item.attendanceCounts?.present ?? 0;
  const isOnlyRefereeing =
    item.attendance.length === 0 && item.duties.some(duty => duty.type === 'referee');
  const tags = item.duties.map((duty, index) => <DutyTag key={index} duty={duty} />);
  if (hasDelayedAnswer)
    tags.push(<Tag key="waiting" icon="clock-outline" label={t('attendance.waiting')} />);
  return (
    <ActivityCard
      activity={item}
      tile={isOnlyRefereeing ? 'refereeing' : item.itemType}
      extraDetail={
        presentCount > 0 ? t('attendance.counts.present', { count: presentCount }) : undefined
      }
      tags={tags}
      action={item.status !== 'cancelled' && <FamilyAttendance item={item} />}
    />
  );
});
