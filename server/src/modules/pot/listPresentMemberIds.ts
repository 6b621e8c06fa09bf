import type { ClubContext } from '../../context';
import { addLocalDays, getDayStart } from '../../localDates';
import { hasSide } from '../activities/records/activityFragments';

/** Returns who is present for the team at an uncancelled activity that overlaps the club's current day. */
export async function listPresentMemberIds(
  { db, club, now }: ClubContext,
  teamId: string,
): Promise<string[]> {
  const dayStart = getDayStart(now, club.timeZone);
  const rows = await db
    .selectFrom('activities')
    .crossJoinLateral(eb =>
      eb
        .selectFrom('participations')
        .select('memberId')
        .distinct()
        .whereRef('activityId', '=', 'activities.id')
        .where('participations.teamId', '=', teamId)
        .where('state', '=', 'present')
        .as('participants'),
    )
    .select('memberId')
    .distinct()
    .where(hasSide(teamId))
    .where('endsAt', '>', dayStart)
    .where('startsAt', '<', addLocalDays(dayStart, 1, club.timeZone))
    .where('status', '<>', 'cancelled')
    .execute();
  return rows.map(row => row.memberId);
}
