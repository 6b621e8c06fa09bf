import type { Fixture } from '../models/activity';
import type { TeamFamily } from '../routes/rota';
import type { ActivityState } from './activityChanges';

/** A rota fills the scheduled matches that have not started. */
export function isRotaMatch(
  { itemType, status, startsAt }: Pick<ActivityState, 'itemType' | 'status' | 'startsAt'>,
  now: Date,
): boolean {
  return itemType === 'match' && status === 'scheduled' && new Date(startsAt) > now;
}

/** A match between two of the club's teams is a home match for both: nobody travels. */
export function getVenue({ home }: Fixture): 'home' | 'away' {
  return home.teamId === null ? 'away' : 'home';
}

/** Returns a key that is equal for the titles that a rota counts as one task. */
export function getTaskTitleKey(title: string): string {
  return title.trim().toLowerCase();
}

export function findFamily(
  families: readonly TeamFamily[],
  memberId: string | null,
): TeamFamily | undefined {
  return families.find(({ assignees, children }) =>
    [...assignees, ...children].some(({ id }) => id === memberId),
  );
}
