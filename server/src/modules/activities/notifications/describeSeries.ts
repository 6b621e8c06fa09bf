import type { Club, NonEmptyArray } from '@stickside/contract';

import type { NotificationText } from '../../notifications/enqueueNotifications';
import type { ActivityRecord } from '../records/activityQueries';
import { addWeeks, getDurationMs } from '../records/timeRange';
import type { ActivityNotice } from './ActivityNotice';
import {
  capitalizeFirstLetter,
  formatActivityName,
  formatLocations,
  formatStart,
  joinLines,
  truncateLines,
} from './describeActivity';
import { formatAnswerRequest, formatNoticeTitle, listScheduleLines } from './describeNotice';
import type { Translation } from './translations';

const sameDayTypes: ActivityNotice['type'][] = ['newTime', 'newLocation', 'newTimeAndLocation'];

function hasOneType(notices: NonEmptyArray<ActivityNotice>): boolean {
  return notices.every(({ type }) => type === notices[0].type);
}

function isRepetition(
  club: Club,
  first: ActivityRecord,
  activity: ActivityRecord,
  weekCount: number,
): boolean {
  return (
    activity.startsAt.getTime() === addWeeks(first, weekCount, club.timeZone).startsAt.getTime() &&
    getDurationMs(activity) === getDurationMs(first) &&
    formatLocations(activity) === formatLocations(first)
  );
}

/**
 * Returns a notice that holds for every week up to the end of the series, or undefined when a
 * training is missing from `notices`, or has another time or location.
 */
export function findWeeklyNotice(
  club: Club,
  notices: NonEmptyArray<ActivityNotice>,
): ActivityNotice | undefined {
  const [firstNotice] = notices;
  const isWeekly =
    firstNotice.activity.followingCount === notices.length - 1 &&
    notices.every(({ activity }, index) =>
      isRepetition(club, firstNotice.activity, activity, index),
    );
  if (!isWeekly) return undefined;
  if (hasOneType(notices)) return firstNotice;
  return notices.every(({ type }) => sameDayTypes.includes(type))
    ? { ...firstNotice, type: 'newTimeAndLocation' }
    : undefined;
}

/** Returns a text with one line for each training in `notices`. */
export function formatTrainingList(
  club: Club,
  notices: NonEmptyArray<ActivityNotice>,
  translation: Translation,
): NotificationText {
  const [firstNotice] = notices;
  const isUniform = hasOneType(notices);
  const lines = notices.map(notice => {
    const { type, activity } = notice;
    const [, previousStart] = listScheduleLines(club, notice, translation);
    return [
      !isUniform && type !== 'duty' && translation[type],
      capitalizeFirstLetter(formatStart(club, activity, translation, { showsEnd: true })),
      type !== 'deleted' && formatLocations(activity),
      previousStart,
    ]
      .filter(Boolean)
      .join(' · ');
  });
  const answerRequests = new Set(
    notices.flatMap(notice => formatAnswerRequest(notice, translation) ?? []),
  );
  return {
    title: isUniform
      ? formatNoticeTitle(club, firstNotice, translation)
      : `${translation.scheduleUpdated}: ${formatActivityName(club, firstNotice.activity)}`,
    body: joinLines([
      ...truncateLines(lines),
      ...(answerRequests.size > 1 ? [translation.answerAgain] : answerRequests),
    ]),
  };
}
