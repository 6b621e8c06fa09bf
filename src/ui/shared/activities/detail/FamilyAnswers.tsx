import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listFamily } from '@domain/listFamily';
import {
  getFirstName,
  isClubEvent,
  isUpcoming,
  type ActivityDetail,
  type AttendanceEntry,
  type EventDetail,
} from '@stickside/contract';

import { RowGroup } from '../../components';
import { joinDetails } from '../../i18n';
import { useNow, useSession } from '../../runtime';
import { AnswerRow } from './AnswerRow';
import { ReplyRow } from './ReplyRow';

interface FamilyAnswersProps {
  activity: ActivityDetail & Pick<EventDetail, 'question'>;
}

/** The answer rows of the user and their children, while `activity` is upcoming. */
export function FamilyAnswers({ activity }: FamilyAnswersProps): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const now = useNow();
  if (!member || !activity.canAnswer || !isUpcoming(activity, now)) return null;
  const family = listFamily(member);

  function getRowTitle({ memberId, name, group }: AttendanceEntry): string {
    const verb = activity.itemType === 'match' && group === 'player' ? 'playing' : 'attending';
    const subject = memberId === member?.id ? 'self' : 'child';
    return t(`activityDetail.questions.${verb}.${subject}`, { name: getFirstName(name) });
  }

  function getAnswerText({ state, reason, awayUntil }: AttendanceEntry): string {
    if (awayUntil) return reason ?? '';
    return joinDetails(
      t(`attendance.states.${state}`),
      state === 'absent' && !isClubEvent(activity) && (reason ?? t('activityDetail.noReason')),
    );
  }

  function renderReply({ memberId }: AttendanceEntry): ReactNode {
    const participant = activity.participants?.find(row => row.memberId === memberId);
    if (!activity.question || !participant) return null;
    return (
      <ReplyRow
        key={`${memberId}/reply`}
        activity={activity}
        participant={participant}
        question={activity.question}
      />
    );
  }

  // A card for each person shows whose reply a row has.
  const groups = activity.question
    ? activity.attendance.map(entry => [entry])
    : [activity.attendance];
  return groups.map((entries, index) => (
    <RowGroup key={index}>
      {entries.flatMap(entry => [
        <AnswerRow
          key={entry.memberId}
          activity={activity}
          entry={entry}
          canAnswer
          photoUrl={family.find(({ id }) => id === entry.memberId)?.photoUrl}
          title={getRowTitle(entry)}
          subtitle={getAnswerText(entry)}
        />,
        renderReply(entry),
      ])}
    </RowGroup>
  ));
}
