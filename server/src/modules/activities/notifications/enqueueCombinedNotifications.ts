import type { Club, Language } from '@stickside/contract';

import type { MemberContext } from '../../../http/legacyContext';
import {
  enqueueNotifications,
  type Notification,
  type NotificationText,
} from '../../notifications/enqueueNotifications';
import { groupRecipients, type ActivityNotification } from './audiences';
import { truncateLines } from './describeActivity';
import { mapLanguages } from './translations';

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

/** Sends each member one notification that covers those of `notifications` that are for them. */
export async function enqueueCombinedNotifications(
  context: MemberContext,
  notifications: ActivityNotification[],
): Promise<void> {
  const groups = await groupRecipients(context.db, notifications, ({ audience }) => audience);
  await enqueueNotifications(
    context,
    groups.map(({ items, memberIds }) => ({
      ...combineNotifications(context.caller.club, items),
      audience: { memberIds },
    })),
    ([first]) => first,
  );
}
