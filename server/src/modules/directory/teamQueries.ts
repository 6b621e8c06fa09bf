import {
  isInTeamAudience,
  type Team,
  type TeamDetail,
  type TeamSettings,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyRow } from '../../db/expressions';
import { assertAllowed, createFieldError, requireFound } from '../../errors';

/** Returns a team of the club, or throws `notFound`. */
export async function getTeam(
  { db, club }: ClubContext,
  teamId: string,
): Promise<Team & TeamSettings & Pick<TeamDetail, 'pouleName'>> {
  const team = await db
    .selectFrom('teams')
    .leftJoin('poules', 'poules.id', 'teams.pouleId')
    .selectAll('teams')
    .select('poules.name as pouleName')
    .where('teams.id', '=', teamId)
    .where('teams.clubId', '=', club.id)
    .executeTakeFirst();
  return requireFound(team, `team ${teamId}`);
}

/** Like `getTeam`, and throws `forbidden` unless the caller is in the team's audience. */
export async function getAudienceTeam(context: MemberContext, teamId: string): Promise<Team> {
  const team = await getTeam(context, teamId);
  assertAllowed(
    isInTeamAudience(context.caller, teamId),
    `access the private data of team ${teamId}`,
  );
  return team;
}

/** Throws `notFound` unless `teamId` is the club's, and an error for `fieldName` when it is archived. */
export async function assertActiveTeam(
  context: ClubContext,
  teamId: string,
  fieldName = 'teamId',
): Promise<void> {
  const { isArchived } = await getTeam(context, teamId);
  if (isArchived) throw createFieldError(fieldName, 'invalid');
}

/** Locks and returns a team of the club, or throws `notFound`. */
export async function lockTeam(
  { db, club }: ClubContext<Transaction>,
  teamId: string,
): Promise<Team> {
  const team = await db
    .selectFrom('teams')
    .selectAll()
    .where(eb => eb.and({ id: teamId, clubId: club.id }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(team, `team ${teamId}`);
}

/** Selects the club's active teams whose audience includes the caller. */
export function selectAudienceTeams({ db, club, caller }: MemberContext) {
  const teamIds = db
    .selectFrom('teamAudience')
    .select('teamId')
    .where('memberId', '=', caller.memberId);
  return db
    .selectFrom('teams')
    .where('teams.clubId', '=', club.id)
    .where('teams.isArchived', '=', false)
    .where('teams.id', '=', matchAnyRow(teamIds));
}
