import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnansweredDuty, needsAnswer } from '@domain/activities/agenda';
import { findSquadStatus } from '@domain/activities/squadStatus';
import { getLocalDate } from '@domain/dates';
import type { AgendaItem } from '@stickside/contract';
import { getSquadLabel, getSquadTile } from '@ui/shared/attendance/squadLabels';
import { useHasDelayedAnswer } from '@ui/shared/attendance/useAttendance';
import { Tag } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { useToday } from '@ui/shared/runtime';

function MovedTag({
  movedFrom,
  startsAt,
}: Required<Pick<AgendaItem, 'movedFrom' | 'startsAt'>>): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatInlineWeekdayAndDate } = useFormatters();
  const start =
    movedFrom.startsAt && getLocalDate(movedFrom.startsAt) === getLocalDate(startsAt)
      ? formatTime(movedFrom.startsAt)
      : formatInlineWeekdayAndDate(movedFrom.startsAt ?? movedFrom.date);
  return <Tag tone="training" icon="update" label={t('home.movedFrom', { start })} />;
}

function DeadlineTag({ deadline }: { deadline: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const today = useToday();
  if (deadline < today) return <Tag tone="danger" label={t('home.answerOverdue')} />;
  const date = formatRelativeDay(deadline)?.toLowerCase() ?? formatDate(deadline);
  return <Tag tone="event" label={t('home.answerBy', { date })} />;
}

/** Returns the keyed tags of `item`, for the next match's card and for every other card. */
export function useAgendaTags(item: AgendaItem, overlapLabel: string | undefined): ReactElement[] {
  const { t } = useTranslation();
  const hasDelayedAnswer = useHasDelayedAnswer(item.itemId);
  const { movedFrom, startsAt, answerDeadline } = item;
  const squadStatus = findSquadStatus(item);
  const tags: ReactElement[] = [];
  if (hasUnansweredDuty(item)) {
    tags.push(
      <Tag key="duty" tone="event" icon="help-circle" label={t('dutyResponse.needsAnswer')} />,
    );
  }
  if (movedFrom) tags.push(<MovedTag key="moved" movedFrom={movedFrom} startsAt={startsAt} />);
  if (squadStatus) {
    tags.push(
      <Tag key="squad" {...getSquadTile(squadStatus)} label={getSquadLabel(t, squadStatus)} />,
    );
  }
  if (answerDeadline && needsAnswer(item)) {
    tags.push(<DeadlineTag key="deadline" deadline={answerDeadline} />);
  }
  if (overlapLabel)
    tags.push(<Tag key="overlap" tone="danger" icon="alert" label={overlapLabel} />);
  if (hasDelayedAnswer) {
    tags.push(<Tag key="pending" icon="clock-outline" label={t('attendance.pending')} />);
  }
  return tags;
}
