import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextAttendanceState } from '@domain/activities/attendance';
import { getFirstName, type ActivityDetail, type AttendanceEntry } from '@stickside/contract';

import { useSetAttendance } from '../../attendance/useAttendance';
import { RowGroup } from '../../components';
import { joinDetails } from '../../i18n';
import { useNow, useSession } from '../../runtime';
import { AnswerRow } from './AnswerRow';

/** Asks the user and each of their children whether they are coming, until the activity ends. */
export function FamilyAnswers({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const setAttendance = useSetAttendance();
  const hasEnded = Date.parse(activity.endsAt) < useNow().getTime();
  if (!member || hasEnded || !activity.canAnswer || activity.status !== 'scheduled') return null;
  const family = [member, ...member.children];

  function getQuestion({ memberId, name, group }: AttendanceEntry): string {
    const verb = activity.itemType === 'match' && group === 'player' ? 'playing' : 'coming';
    const subject = memberId === member?.id ? 'self' : 'child';
    return t(`activityDetail.questions.${verb}.${subject}`, { name: getFirstName(name) });
  }

  function getAnswerText({ state, reason }: AttendanceEntry): string {
    return joinDetails(
      t(`attendance.states.${state}`),
      state === 'present' && t('activityDetail.tapToChange'),
      state === 'absent' && (reason ?? t('activityDetail.noReason')),
    );
  }

  return (
    <RowGroup>
      {activity.attendance.map(entry => (
        <AnswerRow
          key={entry.memberId}
          activity={activity}
          entry={entry}
          canAnswer
          photoUrl={family.find(({ id }) => id === entry.memberId)?.photoUrl}
          title={getQuestion(entry)}
          subtitle={getAnswerText(entry)}
          onPress={() =>
            setAttendance(activity, entry, { state: getNextAttendanceState(entry.state) })
          }
        />
      ))}
    </RowGroup>
  );
}
