import type { Team, TeamDetail } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { ClubContext, MemberContext } from '../../http/context';
import { assertAllowed, createFieldError, requireFound } from '../../http/HttpError';
import { isInTeamAudience } from '../auth/caller';

type TeamRow = Team & Pick<TeamDetail, 'pouleName'>;

/** Selects the fields of `Team` from the table `teams`. */
export const teamColumnsSql = `id, club_id as "clubId", name, short_name as "shortName", category,
  poule_id as "pouleId", is_archived as "isArchived"`;

const selectTeam = definePreparedQuery<[teamId: string, clubId: string], TeamRow>(
  'selectTeam',
  `select ${teamColumnsSql}, (select name from poules where id = poule_id) as "pouleName"
  from teams where id = $1 and club_id = $2`,
);

/** Returns a team of the caller's club, or throws 404. */
export async function getTeam({ db, caller }: ClubContext, teamId: string): Promise<TeamRow> {
  const [team] = await selectTeam(db, teamId, caller.club.id);
  return requireFound(team, `team ${teamId}`);
}

/** Like `getTeam`, and throws 403 unless the caller is its member or a player's parent. */
export async function getAudienceTeam(context: MemberContext, teamId: string): Promise<Team> {
  const team = await getTeam(context, teamId);
  assertAllowed(
    isInTeamAudience(context.caller, teamId),
    `access the private data of team ${teamId}`,
  );
  return team;
}

/** Throws 404 unless `teamId` is the club's, and 422 for `fieldName` when the team is archived. */
export async function assertActiveTeam(
  context: MemberContext,
  teamId: string,
  fieldName = 'teamId',
): Promise<void> {
  const { isArchived } = await getTeam(context, teamId);
  if (isArchived) throw createFieldError(fieldName, 'invalid');
}

/** Locks a team of the caller's club until the transaction ends and returns it, or throws 404. */
export async function lockTeam({ db, caller }: MemberContext, teamId: string): Promise<Team> {
  const team = await db
    .selectFrom('teams')
    .selectAll()
    .where(eb => eb.and({ id: teamId, clubId: caller.club.id }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(team, `team ${teamId}`);
}
