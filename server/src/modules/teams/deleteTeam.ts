import type { Team } from '@stickside/contract';

import { ApplicationError } from '../../errors';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { getFixtureName } from '../activities/buildFixture';
import { getDeletionImpact } from '../admin/deletionImpact';
import { lockTeam } from '../directory/teamQueries';

/** Leaves each match between `team` and another of the club's teams to that other team. */
async function detachSharedMatches({ db, caller }: MemberContext, team: Team): Promise<void> {
  const freeTextOpponent = { opponent: getFixtureName(caller.club, team), opponentTeamId: null };
  await db
    .updateTable('activities')
    .set(freeTextOpponent)
    .where('opponentTeamId', '=', team.id)
    .execute();
  await db
    .updateTable('activities')
    .set(eb => ({
      ...freeTextOpponent,
      teamId: eb.ref('opponentTeamId'),
      isHome: eb.not(eb.ref('isHome')),
    }))
    .where('teamId', '=', team.id)
    .where('opponentTeamId', 'is not', null)
    .execute();
}

export async function deleteTeam(context: RouteContext<'deleteTeam'>): Promise<void> {
  const team = await lockTeam(context, context.params.id);
  const { canDelete } = await getDeletionImpact(context, 'team', team.id);
  if (!canDelete) {
    throw new ApplicationError(
      'teamHasHistory',
      `team ${team.id} has pot entries; archive it instead`,
    );
  }
  await detachSharedMatches(context, team);
  await context.db.deleteFrom('teams').where('id', '=', team.id).execute();
}
