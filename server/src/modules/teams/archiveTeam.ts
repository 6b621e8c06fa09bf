import type { Database } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';
import { defineActivityQuery } from '../activities/activityQueries';
import { releaseTeamDuties } from '../activities/releaseDuties';
import { notifyMatchChanges } from '../matches/notifyMatchChanges';

type RoleTable = 'teamRoles' | 'archivedTeamRoles';

const selectTeamMatches = defineActivityQuery<[clubId: string, teamId: string, now: Date]>(
  'selectTeamMatches',
  `where club_id = $1 and type = 'match' and (team_id = $2 or opponent_team_id = $2) and ends_at > $3
  order by starts_at, id`,
);

async function moveRoles(
  db: Database,
  teamId: string,
  sourceTable: RoleTable,
  targetTable: RoleTable,
): Promise<void> {
  const roles = await db
    .deleteFrom(sourceTable)
    .where('teamId', '=', teamId)
    .returningAll()
    .execute();
  if (roles.length === 0) return;
  await db
    .insertInto(targetTable)
    .values(roles)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Suspends the team's roles, and notifies the referees and substitutes whom that releases. */
export async function archiveTeam(context: MemberContext, teamId: string): Promise<void> {
  const { db, caller, now } = context;
  const matchesBefore = await selectTeamMatches(db, caller.club.id, teamId, now);
  await moveRoles(db, teamId, 'teamRoles', 'archivedTeamRoles');
  await releaseTeamDuties(context, teamId);
  const matchesAfter = await selectTeamMatches(db, caller.club.id, teamId, now);
  await notifyMatchChanges(context, matchesBefore, matchesAfter);
}

export function unarchiveTeam({ db }: MemberContext, teamId: string): Promise<void> {
  return moveRoles(db, teamId, 'archivedTeamRoles', 'teamRoles');
}
