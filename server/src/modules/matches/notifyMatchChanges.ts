import type { MemberContext } from '../../http/legacyContext';
import type { ActivityRecord } from '../activities/activityRecord';
import { buildChangeNotifications } from '../activities/notifications/buildChangeNotifications';
import { enqueueCombinedNotifications } from '../activities/notifications/enqueueCombinedNotifications';
import { buildAssignmentNotifications } from './buildAssignmentNotifications';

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
  await enqueueCombinedNotifications(context, notifications);
}
