import type { Fixture } from '../models/activity';
import type { TeamFamily } from '../routes/rota';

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
