import { getScoreOutcome, type Club } from '@stickside/contract';

import type { ActivityRecord } from '../records/activityQueries';
import { getDurationMs } from '../records/timeRange';
import { isFollowerNotice, type ActivityNotice } from './ActivityNotice';
import {
  capitalizeFirstLetter,
  formatActivityName,
  formatDate,
  formatLocations,
  formatStart,
  formatTime,
} from './describeActivity';
import type { Translation } from './translations';

/** Returns "Won 3–1", with the home team's goals first. An internal match has no outcome. */
function formatResult(match: ActivityRecord, { outcomes, result }: Translation): string {
  const [homeGoals, awayGoals] = [match.scoreHome ?? 0, match.scoreAway ?? 0];
  const outcome = match.isHome
    ? getScoreOutcome(homeGoals, awayGoals)
    : getScoreOutcome(awayGoals, homeGoals);
  return `${match.sides.length > 1 ? result : outcomes[outcome]} ${homeGoals}–${awayGoals}`;
}

/** Returns a title such as "Cancelled: Training MO14-1". */
export function formatNoticeTitle(
  club: Club,
  notice: ActivityNotice,
  translation: Translation,
): string {
  const { type, activity } = notice;
  if (type === 'duty') return notice.formatTitle(translation);
  const prefix = type === 'result' ? formatResult(activity, translation) : translation[type];
  return `${prefix}: ${formatActivityName(club, activity)}`;
}

/** Returns the lines for a value that may have changed: the current one, then "Was …". */
function listValueLines(
  value: string,
  previousValue: string | undefined,
  translation: Translation,
): string[] {
  return previousValue && previousValue !== value
    ? [value, translation.formatPreviousValue(previousValue)]
    : [value];
}

/** The end is shown only when the duration changed, and the previous date only when it differs. */
export function listScheduleLines(
  club: Club,
  { activity, previous = activity }: ActivityNotice,
  translation: Translation,
): string[] {
  const showsEnd =
    activity.isTimeKnown &&
    previous.isTimeKnown &&
    getDurationMs(activity) !== getDurationMs(previous);
  const start = formatStart(club, activity, translation, { showsEnd });
  if (start === formatStart(club, previous, translation, { showsEnd })) return [start];
  const showsDate = previous.localDate !== activity.localDate;
  return listValueLines(
    start,
    formatStart(club, previous, translation, { showsEnd, showsDate }),
    translation,
  );
}

/** An answer is stored for one date, so those for the activity's current date count again. */
export function formatAnswerRequest(
  notice: ActivityNotice,
  translation: Translation,
): string | undefined {
  const { type, activity } = notice;
  if (isFollowerNotice(notice) || (type !== 'moved' && type !== 'restored')) return undefined;
  if (activity.hasAnswers) return translation.answersCountAgain;
  return type === 'moved' ? translation.answerAgain : translation.answerForDay;
}

/** Returns the lines of a notice's body. With `isSeries`, its activity also stands for the following trainings. */
export function listNoticeLines(
  club: Club,
  notice: ActivityNotice,
  translation: Translation,
  isSeries = false,
): string[] {
  const { activity, previous, type } = notice;
  const [start = '', ...previousStart] = listScheduleLines(club, notice, translation);
  const startLine = capitalizeFirstLetter(start);
  if (type === 'result')
    return [capitalizeFirstLetter(formatDate(activity.localDate, translation))];
  if (type === 'duty') {
    return [
      formatActivityName(club, activity),
      startLine,
      ...(notice.reason ? [notice.reason] : []),
    ];
  }
  const meetingLines =
    type === 'newMeetingTime'
      ? [
          translation.formatMeetingTime(formatTime(club, notice.meetAt, translation)),
          translation.formatPreviousValue(formatTime(club, notice.previousMeetAt, translation)),
        ]
      : [];
  const detailLines =
    type === 'cancelled' || type === 'deleted'
      ? [activity.cancelReason]
      : listValueLines(
          formatLocations(activity),
          previous && formatLocations(previous),
          translation,
        );
  return [
    ...meetingLines,
    isSeries ? translation.formatSeriesStart(start) : startLine,
    ...previousStart,
    formatAnswerRequest(notice, translation),
    ...detailLines,
  ].flatMap(line => (line ? [line] : []));
}
