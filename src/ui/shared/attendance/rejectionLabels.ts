import type { TFunction } from 'i18next';

import type { RejectedAnswer } from '@data/outbox/RejectedAnswers';
import { getFirstName } from '@stickside/contract';

import { getActivityName } from '../activities/activityLabels';

export function getRejectedActivityName(
  t: TFunction,
  { itemType, activity }: RejectedAnswer,
): string {
  return getActivityName(t, { itemType, team: null, ...activity });
}

export function getRejectionCause(
  t: TFunction,
  { cause, name, isDefault }: RejectedAnswer,
): string {
  return cause === 'superseded'
    ? t(isDefault ? 'attendance.alreadyAnswered' : 'attendance.superseded', {
        name: getFirstName(name),
      })
    : t(`errors.${cause}`, { limit: undefined });
}

/** Returns the toast for the rejections of one replay: one in full, or several as a count. */
export function getRejectionMessage(t: TFunction, answers: RejectedAnswer[]): string {
  const [answer] = answers;
  if (!answer || answers.length > 1)
    return t('attendance.rejectedSeveral', { count: answers.length });
  return t('attendance.rejected', {
    activity: getRejectedActivityName(t, answer),
    name: getFirstName(answer.name),
    reason: getRejectionCause(t, answer),
  });
}
