import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { matchAnyId } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import { hasKeeper, isKeeperFor } from '../../directory/playerFragments';
import { sideTeamIds } from '../records/activityFragments';
import type { GetCallerPlaceholder } from '../records/callerValues';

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

/** The squad of each side among `staffTeamIds`. Null, except for an upcoming match until `lastSquadDate`. */
export function withSquads(getPlaceholder: GetCallerPlaceholder) {
  const eb = expressionBuilder<DB, 'activities'>();
  const squads = eb
    .selectFrom('teams')
    .select(['teams.id as teamId', 'teams.requiredPlayerCount'])
    .select(jsonArrayFrom(selectKeeperAnswers()).as('keepers'))
    .where('teams.id', 'in', sideTeamIds)
    .where('teams.id', '=', matchAnyId(getPlaceholder('staffTeamIds')));
  return eb
    .case()
    .when(
      eb.and([
        eb('activities.type', '=', sql.lit('match')),
        eb('activities.status', '=', sql.lit('scheduled')),
        eb('activities.endsAt', '>', getPlaceholder('now')),
        eb('activities.localDate', '<=', getPlaceholder('lastSquadDate')),
      ]),
    )
    .then(jsonArrayFrom(squads))
    .end()
    .as('squads');
}
