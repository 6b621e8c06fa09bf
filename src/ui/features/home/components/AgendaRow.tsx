import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { startsBeforeDay } from '@domain/activities/agenda';
import type { AgendaItem, Duty } from '@stickside/contract';
import { getDutyIcon } from '@ui/shared/activities/dutyIcons';
import { ActivityCard } from '@ui/shared/activities/list/ActivityCard';
import { useAnsweredActivity } from '@ui/shared/attendance/useAttendance';
import { Tag } from '@ui/shared/components';
import { useSession, useToday } from '@ui/shared/runtime';
import { getDutyLabel } from '@ui/shared/teams/memberLabels';

import { useAgendaTags } from '../hooks/useAgendaTags';
import { FamilyAttendance } from './FamilyAttendance';
import { NextMatchCard } from './NextMatchCard';

function DutyTag({ duty }: { duty: Duty }): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  return <Tag tone="duty" icon={getDutyIcon(duty)} label={getDutyLabel(t, duty, member)} />;
}

interface AgendaRowProps {
  item: AgendaItem;
  isNextMatch: boolean;
  /** For an item that is not listed under its day. */
  hasDate: boolean;
  /** Names the family members who have an overlapping activity. */
  overlapLabel?: string;
}

/** Subscribes to its own answers, so that a tap renders one row. */
export const AgendaRow = memo(function AgendaRow(props: AgendaRowProps): ReactNode {
  const { t } = useTranslation();
  const item = useAnsweredActivity(props.item);
  const today = useToday();
  const tags = useAgendaTags(item, props.overlapLabel);
  const presentCount = item.attendanceCounts?.present ?? 0;
  const hasCountInTag = item.squad?.requiredPlayerCount !== undefined;
  const presentLabel =
    presentCount > 0 && !hasCountInTag
      ? t('attendance.counts.present', { count: presentCount })
      : undefined;
  if (props.isNextMatch) {
    return <NextMatchCard match={item} presentLabel={presentLabel} tags={tags} />;
  }
  const isOnlyRefereeing =
    item.attendance.length === 0 && item.duties.some(duty => duty.type === 'referee');
  const duties = item.status === 'cancelled' ? [] : item.duties;
  return (
    <ActivityCard
      activity={item}
      day={startsBeforeDay(item, today) ? today : undefined}
      hasDate={props.hasDate}
      tile={isOnlyRefereeing ? 'refereeing' : item.itemType}
      note={presentLabel}
      tags={[...duties.map((duty, index) => <DutyTag key={index} duty={duty} />), ...tags]}
      action={item.status !== 'cancelled' && <FamilyAttendance item={item} />}
    />
  );
});
