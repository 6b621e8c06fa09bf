import { isInTeamAudience, isTeamManager, isTeamStaff, type TeamDetail } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { ClubContext } from '../../http/legacyContext';
import { canPlanTrainings } from '../activities/permissions';
import { getTeam } from '../directory/teamQueries';

export function listFamilyRoles(caller: Caller, teamId: string): TeamDetail['familyRoles'] {
  return caller.family.flatMap(({ id, name }) =>
    caller.familyRoles
      .filter(familyRole => familyRole.teamId === teamId && familyRole.memberId === id)
      .map(({ role }) => ({ memberId: id, name, role })),
  );
}

/** Returns a team of the caller's club with what the caller may do in it, or throws 404. */
export async function getTeamDetail(context: ClubContext, teamId: string): Promise<TeamDetail> {
  const { caller } = context;
  const team = await getTeam(context, teamId);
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
