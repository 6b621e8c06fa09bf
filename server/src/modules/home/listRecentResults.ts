import { sql } from 'kysely';

import { recentResultDayCount, type RecentResult } from '@stickside/contract';

import { getPersonalTeamIds } from '../../access/caller';
import type { CallerContext } from '../../context';
import { compileOnce, type GetPlaceholder } from '../../db/compileOnce';
import { hideInstant, matchAnyId, matchAnyRow } from '../../db/expressions';
import { addLocalDays } from '../../localDates';
import { selectSummaryFields } from '../activities/records/activityQueries';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { addPositions, withStandingRows } from './positions';

interface ResultFilter {
  clubId: string;
  teamIds: string[];
  from: Date;
  until: Date;
}

const selectResults = compileOnce((db, getPlaceholder: GetPlaceholder<ResultFilter>) => {
  const anyActiveTeam = matchAnyRow(
    db
      .selectFrom('teams')
      .select('id')
      .where('id', '=', matchAnyId(getPlaceholder('teamIds')))
      .where('clubId', '=', getPlaceholder('clubId'))
      .where('isArchived', '=', false),
  );
  return selectSummaryFields(db)
    .select(withStandingRows)
    .where(eb => eb('teamId', '=', anyActiveTeam).or('opponentTeamId', '=', anyActiveTeam))
    .where('endsAt', '>', hideInstant(getPlaceholder('from')))
    .where('startsAt', '<=', hideInstant(getPlaceholder('until')))
    .where('status', '=', sql.lit('played' as const))
    .orderBy('startsAt', 'desc')
    .orderBy('id');
});

/** Returns the personal and favourite teams' results since `recentResultDayCount` days before `todayStart`, newest first. */
export async function listRecentResults(
  context: CallerContext,
  todayStart: Date,
  favouriteTeamIds: string[],
): Promise<RecentResult[]> {
  const { db, club, caller, now } = context;
  const teamIds = [...getPersonalTeamIds(caller), ...favouriteTeamIds];
  if (teamIds.length === 0) return [];
  const from = addLocalDays(todayStart, -recentResultDayCount, club.timeZone);
  const matches = await selectResults(db, { clubId: club.id, teamIds, from, until: now });
  return matches.map(match =>
    addPositions(buildActivitySummary(context, match), match.standingRows),
  );
}
