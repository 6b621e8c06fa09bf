import { getFirstName } from '@stickside/contract';

import type { MemberContext } from '../../http/legacyContext';
import type { ActivityRecord } from '../activities/activityRecord';
import { isUpcoming } from '../activities/activityStatus';
import type { ActivityNotification } from '../activities/notifications/audiences';
import { buildDutyNotification } from '../activities/notifications/buildNotification';
import type { DutyChange } from '../activities/notifications/translations';
import type { TaskRecord } from './buildTask';

/** Builds the notification for the assignee of `task`, if it has one and is still to be done. */
export function buildTaskNotifications(
  { caller, now }: MemberContext,
  match: ActivityRecord,
  { assigneeId, assigneeName, title, state }: TaskRecord,
  change: DutyChange,
): ActivityNotification[] {
  if (!assigneeId || !assigneeName || state === 'done' || !isUpcoming(match, now)) return [];
  const audience = { memberIds: [assigneeId], includesParents: true };
  return [
    buildDutyNotification(
      caller.club,
      match,
      audience,
      translation =>
        translation.dutyPrefixes[change] +
        translation.formatTaskDuty(getFirstName(assigneeName), title),
    ),
  ];
}
