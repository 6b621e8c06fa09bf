import { getFirstName, groupBy } from '@stickside/contract';

import type { ClubContext } from '../../http/context';
import type { ActivityRecord } from '../activities/activityRecord';
import { isUpcoming } from '../activities/activityStatus';
import type { ActivityNotification } from '../activities/notifications/audiences';
import { buildDutyNotification } from '../activities/notifications/buildNotification';

/** Builds the notifications for the referees and substitutes whom `after` has and `before` has not. */
export function buildAssignmentNotifications(
  { caller, now }: ClubContext,
  before: ActivityRecord,
  after: ActivityRecord,
): ActivityNotification[] {
  if (!isUpcoming(after, now)) return [];
  const addedAssignments = after.assignments.filter(
    ({ memberId, role }) =>
      !before.assignments.some(
        previous => previous.memberId === memberId && previous.role === role,
      ),
  );
  return [...groupBy(addedAssignments, ({ role }) => role)].map(([role, assignments]) => {
    const audience = {
      memberIds: assignments.map(({ memberId }) => memberId),
      includesParents: true,
    };
    const firstNames = assignments.map(({ name }) => getFirstName(name));
    return buildDutyNotification(caller.club, after, audience, messages => {
      const names = new Intl.ListFormat(messages.locale).format(firstNames);
      return role === 'referee'
        ? messages.formatRefereeDuty(names)
        : messages.formatSubstituteDuty(names);
    });
  });
}
