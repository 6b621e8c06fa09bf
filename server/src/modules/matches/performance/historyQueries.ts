import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { compileOnce, type GetPlaceholder } from '../../../db/compileOnce';
import { matchAnyId } from '../../../db/expressions';
import { hasSide } from '../../activities/records/activityFragments';

interface HistoryFilter {
  clubId: string;
  teamIds: string[];
  from: Date;
  until: Date;
}

/**
 * Selects each of the club's teams among `teamIds` with the standings of its poule, and with its
 * played matches between `from` and `until`, oldest first.
 */
export const selectTeamHistories = compileOnce(
  (db, getPlaceholder: GetPlaceholder<HistoryFilter>) =>
    db
      .selectFrom('teams')
      .select(team => [
        'teams.id as teamId',
        jsonArrayFrom(
          team
            .selectFrom('standingRows as standing')
            .select(['standing.teamId', 'teamName', 'position', 'played', 'won', 'drawn', 'lost'])
            .whereRef('standing.pouleId', '=', 'teams.pouleId'),
        ).as('standingRows'),
        jsonArrayFrom(
          team
            .selectFrom('activities')
            .select([
              'activities.id',
              'startsAt',
              'teamId',
              'opponentTeamId',
              'opponent',
              'homeTeamName',
              'isHome',
              'isPractice',
              'scoreHome',
              'scoreAway',
            ])
            .where(hasSide(team.ref('teams.id')))
            .where('endsAt', '>', getPlaceholder('from'))
            .where('startsAt', '<', getPlaceholder('until'))
            .where('status', '=', 'played')
            .$narrowType<{ scoreHome: number; scoreAway: number }>()
            .orderBy('startsAt')
            .orderBy('activities.id'),
        ).as('playedMatches'),
      ])
      .where('teams.id', '=', matchAnyId(getPlaceholder('teamIds')))
      .where('teams.clubId', '=', getPlaceholder('clubId')),
);

export type TeamHistory = Awaited<ReturnType<typeof selectTeamHistories>>[number];
export type PlayedMatch = TeamHistory['playedMatches'][number];
