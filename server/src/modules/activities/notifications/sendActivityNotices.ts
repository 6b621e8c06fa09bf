import type { Club, NonEmptyArray } from '@stickside/contract';

import type { ChangeContext } from '../../../context';
import {
  enqueueNotifications,
  type NotificationContent,
} from '../../notifications/enqueueNotifications';
import type { ActivityRecord } from '../records/activityQueries';
import { getNoticeKind, type ActivityNotice } from './ActivityNotice';
import {
  formatActivityName,
  formatLocations,
  formatMeeting,
  formatStart,
  joinLines,
  truncateLines,
} from './describeActivity';
import { mapLanguages, type Translation } from './translations';

/** Returns a title such as "Cancelled: Training MO14-1". */
function formatTitle(club: Club, notice: ActivityNotice, translation: Translation): string {
  return notice.type === 'duty'
    ? notice.formatTitle(translation)
    : `${translation[notice.type]}: ${formatActivityName(club, notice.activity)}`;
}

/** With `isSeries`, the notice's activity also stands for the following trainings of its series. */
function formatBody(
  club: Club,
  notice: ActivityNotice,
  translation: Translation,
  isSeries: boolean,
): string {
  const { activity, type } = notice;
  const start = formatStart(club, activity, translation);
  if (type === 'duty') return joinLines([formatActivityName(club, activity), start]);
  return joinLines([
    type === 'newMeetingTime' && formatMeeting(club, notice.meetAt, translation),
    isSeries ? translation.formatSeriesStart(start) : start,
    type === 'moved' && translation.answerAgain,
    type === 'cancelled' || type === 'deleted' ? activity.cancelReason : formatLocations(activity),
  ]);
}

function buildActivityContent(
  club: Club,
  notice: ActivityNotice,
  { isSeries = false } = {},
): NotificationContent {
  const { itemType, id } = notice.activity;
  return {
    kind: getNoticeKind(notice),
    target: notice.type === 'deleted' ? { type: 'agenda', id: club.id } : { type: itemType, id },
    texts: mapLanguages(translation => ({
      title: formatTitle(club, notice, translation),
      body: formatBody(club, notice, translation, isSeries),
    })),
  };
}

function buildCancellationSummary(club: Club, activities: ActivityRecord[]): NotificationContent {
  return {
    kind: 'activityChange',
    target: { type: 'agenda', id: club.id },
    texts: mapLanguages(translation => {
      const lines = activities.map(
        activity =>
          `${formatActivityName(club, activity)} · ${formatStart(club, activity, translation)}`,
      );
      const reasons = new Set(activities.map(activity => activity.cancelReason));
      return {
        title: translation.formatCancelledCount(activities.length),
        body: joinLines([...reasons, ...truncateLines(lines)]),
      };
    }),
  };
}

function buildChangeSummary(club: Club, notices: ActivityNotice[]): NotificationContent {
  const hasOnlyMatches = notices.every(notice => notice.activity.itemType === 'match');
  return {
    kind: notices.every(notice => getNoticeKind(notice) === 'duty') ? 'duty' : 'activityChange',
    target: { type: 'agenda', id: club.id },
    texts: mapLanguages(translation => {
      const titles = new Set(notices.map(notice => formatTitle(club, notice, translation)));
      return {
        title: hasOnlyMatches ? translation.matchScheduleUpdated : translation.scheduleUpdated,
        body: joinLines(truncateLines([...titles])),
      };
    }),
  };
}

/** Returns the first notice's content when all concern one activity or series, and otherwise a summary. */
function combineNotices(club: Club, notices: NonEmptyArray<ActivityNotice>): NotificationContent {
  const [firstNotice] = notices;
  const { id, seriesId } = firstNotice.activity;
  const activities = notices.map(notice => notice.activity);
  if (activities.every(activity => activity.id === id))
    return buildActivityContent(club, firstNotice);
  if (notices.every(notice => notice.type === 'cancelled'))
    return buildCancellationSummary(club, activities);
  if (seriesId !== null && activities.every(activity => activity.seriesId === seriesId)) {
    return buildActivityContent(club, firstNotice, { isSeries: true });
  }
  return buildChangeSummary(club, notices);
}

/** Sends each member one notification, which covers those of `notices` that concern them. */
export function sendActivityNotices(
  context: ChangeContext,
  notices: ActivityNotice[],
): Promise<void> {
  return enqueueNotifications(context, notices, memberNotices =>
    combineNotices(context.club, memberNotices),
  );
}
