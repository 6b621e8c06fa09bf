import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { squadDayCount } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import { matchAnyId } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import { addLocalDays, getLocalDate } from '../../../localDates';
import { hasKeeper, isKeeperFor } from '../../directory/playerFragments';

function selectKeeperAnswers() {
  return expressionBuilder<DB, 'activities' | 'teams'>()
    .selectFrom('participations')
    .select(['participations.memberId', 'participations.state'])
    .whereRef('participations.activityId', '=', 'activities.id')
    .whereRef('participations.teamId', '=', 'teams.id')
    .where(eb => eb.and({ participantGroup: 'player', isFormer: false }))
    .where(eb => isKeeperFor(eb.ref('participations.memberId'), eb.ref('teams.id')))
    .where(eb => hasKeeper(eb.ref('teams.id')));
}

/** The squad of each side among `teamIds`. Null, except for an upcoming match within `squadDayCount`. */
export function withSquads({ club, now }: ClubContext, teamIds: string[]) {
  const eb = expressionBuilder<DB, 'activities'>();
  const lastDate = getLocalDate(addLocalDays(now, squadDayCount, club.timeZone), club.timeZone);
  const squads = eb
    .selectFrom('teams')
    .select(['teams.id as teamId', 'teams.requiredPlayerCount'])
    .select(jsonArrayFrom(selectKeeperAnswers()).as('keepers'))
    .where('teams.id', 'in', [eb.ref('activities.teamId'), eb.ref('activities.opponentTeamId')])
    .where('teams.id', '=', matchAnyId(teamIds));
  return eb
    .case()
    .when(
      eb.and([
        eb('activities.type', '=', sql.lit('match')),
        eb('activities.status', '=', sql.lit('scheduled')),
        eb('activities.endsAt', '>', now),
        eb('activities.localDate', '<=', lastDate),
      ]),
    )
    .then(jsonArrayFrom(squads))
    .end()
    .as('squads');
}
