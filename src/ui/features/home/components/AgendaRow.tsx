import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { startsBeforeDay } from '@domain/activities/agenda';
import type { AgendaItem, Duty } from '@stickside/contract';
import { ActivityCard } from '@ui/shared/activities/list/ActivityCard';
import { useAnsweredActivity, useHasDelayedAnswer } from '@ui/shared/attendance/useAttendance';
import { Tag } from '@ui/shared/components';
import { useSession, useToday } from '@ui/shared/runtime';
import { getDutyLabel } from '@ui/shared/teams/memberLabels';

import { FamilyAttendance } from './FamilyAttendance';

const dutyIcons = { task: 'clipboard-account', referee: 'whistle' } as const;

function DutyTag({ duty }: { duty: Duty }): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  return <Tag tone="duty" icon={dutyIcons[duty.type]} label={getDutyLabel(t, duty, member)} />;
}

interface AgendaRowProps {
  item: AgendaItem;
  /** Names the family members who have an overlapping activity. */
  overlapLabel?: string;
}

/** Subscribes to its own answers, so that a tap renders one row. */
export const AgendaRow = memo(function AgendaRow(props: AgendaRowProps): ReactNode {
  const { t } = useTranslation();
  const item = useAnsweredActivity(props.item);
  const today = useToday();
  const hasDelayedAnswer = useHasDelayedAnswer(item.itemId);
  const presentCount = item.attendanceCounts?.present ?? 0;
  const isOnlyRefereeing =
    item.attendance.length === 0 && item.duties.some(duty => duty.type === 'referee');
  const duties = item.status === 'cancelled' ? [] : item.duties;
  const tags = duties.map((duty, index) => <DutyTag key={index} duty={duty} />);
  if (props.overlapLabel) {
    tags.push(<Tag key="overlap" tone="danger" icon="alert" label={props.overlapLabel} />);
  }
  if (hasDelayedAnswer)
    tags.push(<Tag key="pending" icon="clock-outline" label={t('attendance.pending')} />);
  return (
    <ActivityCard
      activity={item}
      day={startsBeforeDay(item, today) ? today : undefined}
      tile={isOnlyRefereeing ? 'refereeing' : item.itemType}
      extraDetail={
        presentCount > 0 ? t('attendance.counts.present', { count: presentCount }) : undefined
      }
      tags={tags}
      action={item.status !== 'cancelled' && <FamilyAttendance item={item} />}
    />
  );
});
