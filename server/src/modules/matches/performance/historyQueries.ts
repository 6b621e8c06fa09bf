import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { ClubContext } from '../../../context';
import type { QueryRow } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';

interface HistoryFilter {
  teamIds: string[];
  from: Date;
  until: Date;
}

/**
 * Selects each of the club's teams among `teamIds` with the table of its poule, and with its played
 * matches between `from` and `until`, oldest first.
 */
export function selectTeamHistories(
  { db, club }: ClubContext,
  { teamIds, from, until }: HistoryFilter,
) {
  return db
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
          .where(eb => eb.or({ teamId: eb.ref('teams.id'), opponentTeamId: eb.ref('teams.id') }))
          .where('endsAt', '>', from)
          .where('startsAt', '<', until)
          .where('status', '=', 'played')
          .$narrowType<{ scoreHome: number; scoreAway: number }>()
          .orderBy('startsAt')
          .orderBy('activities.id'),
      ).as('playedMatches'),
    ])
    .where('teams.id', '=', matchAnyId(teamIds))
    .where('teams.clubId', '=', club.id);
}

export type TeamHistory = QueryRow<typeof selectTeamHistories>;
export type PlayedMatch = TeamHistory['playedMatches'][number];
