import { ApplicationError } from '../../errors';
import { hasEnded } from '../attendance/participations';
import type { ActivityRecord } from './activityRecord';

/** Whether `activity` is scheduled and has not ended. Corrections to any other notify nobody. */
export function isUpcoming(activity: ActivityRecord, now: Date): boolean {
  return activity.status === 'scheduled' && !hasEnded(activity, now);
}

export function assertNotCancelled({ id, itemType, status }: ActivityRecord): void {
  if (status === 'cancelled')
    throw new ApplicationError('activityCancelled', `${itemType} ${id} is cancelled`);
}
