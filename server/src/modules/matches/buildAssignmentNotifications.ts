import { getFirstName, groupBy, type Club } from '@stickside/contract';

import type { ClubContext } from '../../http/legacyContext';
import type { ActivityRecord, Assignment } from '../activities/activityRecord';
import { isUpcoming } from '../activities/activityStatus';
import type { ActivityNotification } from '../activities/notifications/audiences';
import { buildDutyNotification } from '../activities/notifications/buildNotification';
import type { DutyChange } from '../activities/notifications/translations';

/** Returns the assignments that `match` has and `other` has not. */
function subtractAssignments(match: ActivityRecord, other: ActivityRecord): Assignment[] {
  return match.assignments.filter(
    ({ memberId, role }) =>
      !other.assignments.some(entry => entry.memberId === memberId && entry.role === role),
  );
}

function buildRoleNotifications(
  club: Club,
  match: ActivityRecord,
  changedAssignments: Assignment[],
  change: DutyChange,
): ActivityNotification[] {
  return [...groupBy(changedAssignments, ({ role }) => role)].map(([role, assignments]) => {
    const audience = {
      memberIds: assignments.map(({ memberId }) => memberId),
      includesParents: true,
    };
    const firstNames = assignments.map(({ name }) => getFirstName(name));
    return buildDutyNotification(club, match, audience, translation => {
      const formatDuty =
        role === 'referee' ? translation.formatRefereeDuty : translation.formatSubstituteDuty;
      return (
        translation.dutyPrefixes[change] + formatDuty(translation.listFormat.format(firstNames))
      );
    });
  });
}

/** Builds the notifications for the referees and substitutes who were added or removed. */
export function buildAssignmentNotifications(
  { caller: { club }, now }: ClubContext,
  before: ActivityRecord,
  after: ActivityRecord,
): ActivityNotification[] {
  if (!isUpcoming(after, now)) return [];
  return [
    ...buildRoleNotifications(club, after, subtractAssignments(after, before), 'assigned'),
    ...buildRoleNotifications(club, after, subtractAssignments(before, after), 'released'),
  ];
}
