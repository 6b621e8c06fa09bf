import { groupBy, type Club, type Language } from '@stickside/contract';

import type { MemberContext } from '../../http/context';
import type { ActivityRecord } from '../activities/activityRecord';
import { loadAudienceResolver } from '../activities/notifications/audiences';
import { buildChangeNotifications } from '../activities/notifications/buildChangeNotifications';
import {
  enqueueNotifications,
  type Notification,
  type NotificationText,
} from '../notifications/enqueueNotification';
import { buildAssignmentNotifications } from './buildAssignmentNotifications';

const maxSummaryLineCount = 4;
const summaryTitles = { en: 'Match schedule updated', nl: 'Wedstrijdprogramma bijgewerkt' };

/** Returns the first notification when all concern one match, and otherwise a list of their titles. */
function combineNotifications(
  club: Club,
  notifications: Notification[],
): Omit<Notification, 'audience'> {
  const [first] = notifications;
  if (first && notifications.every(({ target }) => target.id === first.target.id)) return first;
  function buildText(language: Language): NotificationText {
    const lines = [...new Set(notifications.map(({ texts }) => texts[language].title))];
    if (lines.length > maxSummaryLineCount) lines.splice(maxSummaryLineCount, Infinity, '…');
    return { title: summaryTitles[language], body: lines.join('\n') };
  }
  return {
    kind: notifications.every(({ kind }) => kind === 'duty') ? 'duty' : 'activityChange',
    target: { type: 'agenda', id: club.id },
    texts: { en: buildText('en'), nl: buildText('nl') },
  };
}

/** Announces what editing each match would announce, in one notification per person. */
export async function notifyMatchChanges(
  context: MemberContext,
  matchesBefore: ActivityRecord[],
  matchesAfter: ActivityRecord[],
): Promise<void> {
  const matchesBeforeById = new Map(matchesBefore.map(match => [match.id, match]));
  const notifications = matchesAfter.flatMap(after => {
    const before = matchesBeforeById.get(after.id) ?? { ...after, assignments: [] };
    return [
      ...buildAssignmentNotifications(context, before, after),
      ...buildChangeNotifications(context, before, after),
    ];
  });
  const audiences = notifications.map(notification => notification.audience);
  const listMemberIds = await loadAudienceResolver(context.db, audiences);
  const deliveries = notifications.flatMap(notification =>
    listMemberIds(notification.audience).map(memberId => ({ memberId, notification })),
  );
  await enqueueNotifications(
    context,
    [...groupBy(deliveries, delivery => delivery.memberId)].map(([memberId, group]) => ({
      ...combineNotifications(
        context.caller.club,
        group.map(delivery => delivery.notification),
      ),
      audience: { memberIds: [memberId] },
    })),
  );
}
