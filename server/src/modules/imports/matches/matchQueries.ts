import { sql, type Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Activities } from '../../../db/tables';
import type { ClubContext } from '../../../http/legacyContext';
import type { TeamDirectory } from '../loadTeamDirectory';
import type { MatchSide } from './readMatchSide';

/** The columns of `activities` that an import sets. */
export const matchColumns = [
  'matchNumber',
  'teamId',
  'opponentTeamId',
  'homeTeamName',
  'opponent',
  'isHome',
  'isPractice',
  'startsAt',
  'endsAt',
  'isTimeKnown',
  'status',
  'cancelReason',
  'scoreHome',
  'scoreAway',
  'refereeNames',
  'refereeCodes',
] as const;

export type MatchColumns = Pick<Selectable<Activities>, 'id' | (typeof matchColumns)[number]>;

export interface StoredMatch extends MatchColumns {
  locationIds: string[];
  refereeMemberIds: string[];
  clubSides: { teamId: string; codes: string[]; meetAt: string | null }[];
  date: string;
  /** `HH:mm` in the club's time zone, when the time is known. */
  time: string | null;
  home: MatchSide;
  away: MatchSide;
}

/** Returns the club's matches. The lock keeps an import from overwriting a simultaneous edit. */
export async function lockStoredMatches(
  { db, caller }: ClubContext,
  directory: TeamDirectory,
): Promise<StoredMatch[]> {
  const matches = await db
    .selectFrom('activities')
    .select(['id', 'localDate as date', ...matchColumns])
    .select(eb => [
      sql<string | null>`case when is_time_known
        then to_char(starts_at at time zone ${caller.club.timeZone}, 'HH24:MI') end`.as('time'),
      sql<string[]>`array(select location_id from activity_locations
        where activity_id = activities.id order by position)`.as('locationIds'),
      sql<string[]>`array(select member_id from activity_assignments
        where activity_id = activities.id and role = 'referee')`.as('refereeMemberIds'),
      jsonArrayFrom(
        eb
          .selectFrom('activitySides')
          .select(['activitySides.teamId', 'codes', 'meetAt'])
          .whereRef('activityId', '=', 'activities.id'),
      ).as('clubSides'),
    ])
    .where(eb => eb.and({ clubId: caller.club.id, type: 'match' }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const createSide = (teamId: string | null, name: string): MatchSide => ({
    name,
    teamId,
    key: teamId ?? directory.createKey(name),
  });
  return matches.map(match => {
    const side = createSide(match.teamId, match.homeTeamName ?? '');
    const opponent = createSide(match.opponentTeamId, match.opponent ?? '');
    const [home, away] = match.isHome ? [side, opponent] : [opponent, side];
    return { ...match, home, away };
  });
}
