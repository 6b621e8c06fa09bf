import { getFirstName, type Club } from '@stickside/contract';

import type { NotificationContent } from '../../notifications/enqueueNotifications';
import type { ActivityNotice } from './ActivityNotice';
import { formatStart, joinLines, truncateLines } from './describeActivity';
import { mapLanguages } from './translations';

/** Returns one notification that lists a member's new tasks, or undefined when a notice is about anything else. */
export function buildTaskSummary(
  club: Club,
  notices: ActivityNotice[],
): NotificationContent | undefined {
  const entries = notices.flatMap(notice =>
    notice.type === 'duty' && notice.assignedTask
      ? { task: notice.assignedTask, activity: notice.activity }
      : [],
  );
  const [firstEntry] = entries;
  if (!firstEntry || entries.length < notices.length) return undefined;
  const names = new Set(entries.map(({ task }) => getFirstName(task.assigneeName ?? '')));
  return {
    kind: 'duty',
    target: { type: 'duties', id: firstEntry.task.teamId },
    texts: mapLanguages(translation => {
      const lines = entries.map(
        ({ task, activity }) => `${task.title} · ${formatStart(club, activity, translation)}`,
      );
      return {
        title: translation.formatTaskCount(entries.length, translation.listFormat.format(names)),
        body: joinLines(truncateLines(lines)),
      };
    }),
  };
}
