import type { Club, NonEmptyArray } from '@stickside/contract';

import type { ChangeContext } from '../../../context';
import {
  enqueueNotifications,
  type NotificationContent,
} from '../../notifications/enqueueNotifications';
import {
  getNoticeKind,
  getNoticeTopic,
  isFollowerNotice,
  type ActivityNotice,
} from './ActivityNotice';
import { buildTaskSummary } from './buildTaskSummary';
import { formatActivityName, formatStart, joinLines, truncateLines } from './describeActivity';
import { formatNoticeTitle, listNoticeLines } from './describeNotice';
import { findWeeklyNotice, formatTrainingList } from './describeSeries';
import { omitDuplicateNotices } from './followerNotices';
import { mapLanguages, type Translation } from './translations';

/** A notice that adds or removes the whole activity makes those about its other changes redundant. */
function isRedundant(notice: ActivityNotice, mainNotice: ActivityNotice): boolean {
  return (
    getNoticeKind(notice) !== 'duty' &&
    [notice, mainNotice].some(({ type }) => type === 'created' || type === 'deleted')
  );
}

/** The first notice gives the title, and the others about the same activity add to the body. */
function buildActivityContent(
  club: Club,
  [mainNotice, ...otherNotices]: NonEmptyArray<ActivityNotice>,
  { isSeries = false } = {},
): NotificationContent {
  const { itemType, id } = mainNotice.activity;
  const addedNotices = otherNotices.filter(
    notice => notice.activity.id === id && !isRedundant(notice, mainNotice),
  );
  return {
    kind: getNoticeKind(mainNotice),
    topic: getNoticeTopic(mainNotice),
    target:
      mainNotice.type === 'deleted' ? { type: 'agenda', id: club.id } : { type: itemType, id },
    texts: mapLanguages(translation => {
      const addedLines = addedNotices.flatMap(notice => [
        formatNoticeTitle(club, notice, translation),
        ...(getNoticeKind(notice) === 'duty' ? [] : listNoticeLines(club, notice, translation)),
      ]);
      const lines = new Set([
        ...listNoticeLines(club, mainNotice, translation, isSeries),
        ...addedLines,
      ]);
      return {
        title: formatNoticeTitle(club, mainNotice, translation),
        body: joinLines([...lines]),
      };
    }),
  };
}

function buildSeriesContent(
  club: Club,
  notices: NonEmptyArray<ActivityNotice>,
): NotificationContent {
  const weeklyNotice = findWeeklyNotice(club, notices);
  if (weeklyNotice) return buildActivityContent(club, [weeklyNotice], { isSeries: true });
  return {
    ...buildActivityContent(club, notices),
    texts: mapLanguages(translation => formatTrainingList(club, notices, translation)),
  };
}

function buildCancellationSummary(club: Club, notices: ActivityNotice[]): NotificationContent {
  const activities = notices.map(notice => notice.activity);
  return {
    kind: 'activityChange',
    topic: 'cancellation',
    target: { type: 'agenda', id: club.id },
    texts: mapLanguages(translation => {
      const lines = activities.map(
        activity =>
          `${formatActivityName(club, activity)} · ${formatStart(club, activity, translation)}`,
      );
      const reasons = new Set(activities.map(activity => activity.cancelReason));
      return {
        title: notices.every(isFollowerNotice)
          ? translation.formatCancelledMatchCount(activities.length)
          : translation.formatCancelledCount(activities.length),
        body: joinLines([...reasons, ...truncateLines(lines)]),
      };
    }),
  };
}

/** The start follows a duty's title, which does not identify its activity, and a follower's schedule change. */
function formatSummaryLine(club: Club, notice: ActivityNotice, translation: Translation): string {
  const title = formatNoticeTitle(club, notice, translation);
  return notice.type === 'duty' || (isFollowerNotice(notice) && !isResultNotice(notice))
    ? `${title} · ${formatStart(club, notice.activity, translation)}`
    : title;
}

function isResultNotice({ type }: ActivityNotice): boolean {
  return type === 'result';
}

function formatSummaryTitle(notices: ActivityNotice[], translation: Translation): string {
  if (notices.every(isResultNotice)) return translation.formatResultCount(notices.length);
  if (notices.some(isResultNotice)) return translation.changesAndResults;
  return notices.every(notice => notice.activity.itemType === 'match')
    ? translation.matchScheduleUpdated
    : translation.scheduleUpdated;
}

function buildChangeSummary(club: Club, notices: ActivityNotice[]): NotificationContent {
  return {
    kind: notices.every(notice => getNoticeKind(notice) === 'duty') ? 'duty' : 'activityChange',
    topic: notices.every(isResultNotice) ? 'result' : undefined,
    target: { type: 'agenda', id: club.id },
    texts: mapLanguages(translation => {
      const titles = new Set(notices.map(notice => formatSummaryLine(club, notice, translation)));
      return {
        title: formatSummaryTitle(notices, translation),
        body: joinLines(truncateLines([...titles])),
      };
    }),
  };
}

/** Returns the first activity's content when all concern one activity or series, and otherwise a summary. */
function combineNotices(club: Club, notices: NonEmptyArray<ActivityNotice>): NotificationContent {
  const [firstNotice] = notices;
  const { id, seriesId } = firstNotice.activity;
  const activities = notices.map(notice => notice.activity);
  if (activities.every(activity => activity.id === id)) return buildActivityContent(club, notices);
  if (notices.every(notice => notice.type === 'cancelled'))
    return buildCancellationSummary(club, notices);
  if (seriesId !== null && activities.every(activity => activity.seriesId === seriesId)) {
    return buildSeriesContent(club, notices);
  }
  return buildTaskSummary(club, notices) ?? buildChangeSummary(club, notices);
}

/** Sends each member and follower one notification, which covers those of `notices` that concern them. */
export function sendActivityNotices(
  context: ChangeContext,
  notices: ActivityNotice[],
): Promise<void> {
  return enqueueNotifications(context, notices, recipientNotices =>
    combineNotices(context.club, omitDuplicateNotices(recipientNotices)),
  );
}
