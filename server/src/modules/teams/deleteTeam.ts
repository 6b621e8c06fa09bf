import type { Team } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { MemberContext, RouteContext } from '../../http/context';
import { HttpError } from '../../http/HttpError';
import { getFixtureName } from '../activities/buildFixture';
import { getDeletionImpact } from '../admin/deletionImpact';
import { lockTeam } from './lockTeam';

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

export function deleteTeam(context: RouteContext<'deleteTeam'>): Promise<void> {
  return runInTransaction(context, async transactionContext => {
    const team = await lockTeam(transactionContext, context.params.id);
    const { canDelete } = await getDeletionImpact(transactionContext, 'team', team.id);
    if (!canDelete) {
      throw new HttpError('teamHasHistory', `team ${team.id} has pot entries; archive it instead`);
    }
    await detachSharedMatches(transactionContext, team);
    await transactionContext.db.deleteFrom('teams').where('id', '=', team.id).execute();
  });
}
