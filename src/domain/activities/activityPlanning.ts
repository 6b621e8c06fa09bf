import type { ActivitySummary, CurrentMember, TeamReference, TeamRole } from '@stickside/contract';

import { getLocalDate } from '../dates';
import type { TimeRange } from './activityTimes';

export type ScheduleFields = Partial<TimeRange> & { locationIds?: string[] };

/** `moved` is a change to another day, after which everyone answers again. */
type Announcement = 'created' | 'changed' | 'moved';

/** Returns the teams in which the member, and not just their child, has one of `roles`. */
export function listTeamsByRole(
  { id, familyRoles }: CurrentMember,
  roles: readonly TeamRole[],
): TeamReference[] {
  const entries = familyRoles
    .filter(({ memberId, role }) => memberId === id && roles.includes(role))
    .map(({ teamId, teamName }) => [teamId, { id: teamId, name: teamName }] as const);
  return [...new Map(entries).values()];
}

/**
 * Returns what the server tells the team when `changes` are saved, or undefined when it stays
 * silent. `original` is undefined for a new activity.
 */
export function getAnnouncement(
  original: Pick<ActivitySummary, 'status' | 'startsAt' | 'endsAt'> | undefined,
  { startsAt, endsAt, locationIds }: ScheduleFields,
  now: Date,
): Announcement | undefined {
  const isUpcoming = [original?.endsAt, endsAt].some(end => end && new Date(end) > now);
  if (!isUpcoming || original?.status === 'cancelled') return undefined;
  if (!original) return 'created';
  if (startsAt && getLocalDate(startsAt) !== getLocalDate(original.startsAt)) return 'moved';
  return (startsAt ?? endsAt ?? locationIds) ? 'changed' : undefined;
}
