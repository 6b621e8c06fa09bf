import type { Club, Language } from '@stickside/contract';

import type { MemberContext } from '../../http/context';
import type { ActivityRecord } from '../activities/activityRecord';
import { groupRecipients } from '../activities/notifications/audiences';
import { buildChangeNotifications } from '../activities/notifications/buildChangeNotifications';
import { truncateLines } from '../activities/notifications/describeActivity';
import { mapLanguages } from '../activities/notifications/translations';
import {
  enqueueNotifications,
  type Notification,
  type NotificationText,
} from '../notifications/enqueueNotification';
import { buildAssignmentNotifications } from './buildAssignmentNotifications';

const summaryTitles = mapLanguages(translation => translation.scheduleUpdated);

/** Returns the first notification when all concern one match, and otherwise a list of their titles. */
function combineNotifications(
  club: Club,
  notifications: Notification[],
): Omit<Notification, 'audience'> {
  const [first] = notifications;
  if (first && notifications.every(({ target }) => target.id === first.target.id)) return first;
  function buildText(language: Language): NotificationText {
    const lines = [...new Set(notifications.map(({ texts }) => texts[language].title))];
    return { title: summaryTitles[language], body: truncateLines(lines).join('\n') };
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
  const groups = await groupRecipients(context.db, notifications, ({ audience }) => audience);
  await enqueueNotifications(
    context,
    groups.map(({ items, memberIds }) => ({
      ...combineNotifications(context.caller.club, items),
      audience: { memberIds },
    })),
  );
}
