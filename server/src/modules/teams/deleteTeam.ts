import { getFixtureName, type Team } from '@stickside/contract';

import type { ChangeContext, ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { hasSide } from '../activities/records/activityFragments';
import { lockActivities } from '../activities/records/activityQueries';
import { getDeletionImpact } from '../admin/deletionImpact';
import { recordRoleEntries } from '../audit/auditEntries';
import { lockTeam } from '../directory/teamQueries';
import { reconcileMemberships } from '../memberships/reconcileMemberships';

/** Transfers each internal match of `team` to its other side, with `team` as a free-text opponent. */
async function detachInternalMatches(
  { db, club }: ClubContext<Transaction>,
  team: Team,
): Promise<void> {
  const freeTextOpponent = { opponent: getFixtureName(club, team), opponentTeamId: null };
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

export async function deleteTeam(context: ChangeContext, id: string): Promise<void> {
  const { db, now } = context;
  const team = await lockTeam(context, id);
  const { canDelete } = await getDeletionImpact(context, 'team', id);
  if (!canDelete) {
    throw new ApplicationError('teamHasHistory', `team ${id} has pot entries; archive it instead`);
  }
  const rows = await db
    .selectFrom('activities')
    .select('id')
    .where(hasSide(id))
    .where('endsAt', '>', now)
    .execute();
  const activities = await lockActivities(
    context,
    rows.map(row => row.id),
  );
  await detachInternalMatches(context, team);
  await db.deleteFrom('activities').where('teamId', '=', id).execute();
  // The recipients are resolved from the team's roles, so this precedes the team's deletion.
  await applySavedChanges(context, activities);
  const roles = await db.deleteFrom('teamRoles').where('teamId', '=', id).returningAll().execute();
  await recordRoleEntries(context, 'roleEnded', roles);
  await db.deleteFrom('teams').where('id', '=', id).execute();
  await reconcileMemberships(
    context,
    roles.map(role => role.memberId),
  );
}
