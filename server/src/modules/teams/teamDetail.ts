import type { Team, TeamDetail } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { ClubContext } from '../../http/context';
import { requireFound } from '../../http/HttpError';
import { canPlanTrainings } from '../activities/permissions';
import { isInTeamAudience, isTeamManager, isTeamStaff, type Caller } from '../auth/caller';

/** Selects the fields of `Team` from the table `teams`. */
export const teamColumnsSql = `id, club_id as "clubId", name, short_name as "shortName", category,
  poule_id as "pouleId", is_archived as "isArchived"`;

const selectTeamDetail = definePreparedQuery<
  [teamId: string, clubId: string],
  Team & Pick<TeamDetail, 'pouleName'>
>(
  'selectTeamDetail',
  `select ${teamColumnsSql}, (select name from poules where id = poule_id) as "pouleName"
  from teams where id = $1 and club_id = $2`,
);

export function listFamilyRoles(caller: Caller, teamId: string): TeamDetail['familyRoles'] {
  return caller.family.flatMap(({ id, name }) =>
    caller.familyRoles
      .filter(familyRole => familyRole.teamId === teamId && familyRole.memberId === id)
      .map(({ role }) => ({ memberId: id, name, role })),
  );
}

/** Returns a team of the caller's club with what the caller may do in it, or throws 404. */
export async function getTeamDetail(
  { db, caller }: Pick<ClubContext, 'db' | 'caller'>,
  teamId: string,
): Promise<TeamDetail> {
  const [row] = await selectTeamDetail(db, teamId, caller.club.id);
  const team = requireFound(row, `team ${teamId}`);
  return {
    ...team,
    familyRoles: listFamilyRoles(caller, teamId),
    canEdit: caller.isAdmin,
    canAddEvent: isTeamManager(caller, teamId),
    canAddPracticeMatch: !team.isArchived && (caller.isAdmin || isTeamStaff(caller, teamId)),
    canAddTraining: !team.isArchived && canPlanTrainings(caller, teamId),
    canOpenPot: isInTeamAudience(caller, teamId),
  };
}
