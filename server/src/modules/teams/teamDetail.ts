import {
  canEditTeamSettings,
  canPlanEvents,
  canPlanPracticeMatches,
  canPlanTrainings,
  isInTeamAudience,
  type TeamDetail,
} from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { CallerContext } from '../../context';
import { getTeam } from '../directory/teamQueries';
import { findTeamPerformance } from '../matches/performance/teamPerformance';

export function listFamilyRoles(caller: Caller, teamId: string): TeamDetail['familyRoles'] {
  return caller.family.flatMap(({ id, name }) =>
    caller.familyRoles
      .filter(familyRole => familyRole.teamId === teamId && familyRole.memberId === id)
      .map(({ role }) => ({ memberId: id, name, role })),
  );
}

/** Returns a team of the club with what the caller may do in it, or throws `notFound`. */
export async function getTeamDetail(context: CallerContext, teamId: string): Promise<TeamDetail> {
  const { caller } = context;
  const [team, performance] = await Promise.all([
    getTeam(context, teamId),
    findTeamPerformance(context, teamId),
  ]);
  return {
    ...team,
    performance,
    familyRoles: listFamilyRoles(caller, teamId),
    canEdit: caller.isAdmin,
    canAddEvent: canPlanEvents(caller, teamId),
    canAddPracticeMatch: !team.isArchived && canPlanPracticeMatches(caller, teamId),
    canAddTraining: !team.isArchived && canPlanTrainings(caller, teamId),
    canOpenPot: isInTeamAudience(caller, teamId),
    settings:
      !team.isArchived && canEditTeamSettings(caller, teamId)
        ? { requiredPlayerCount: team.requiredPlayerCount, reminderScope: team.reminderScope }
        : undefined,
  };
}

/** Returns one tab of a team's page: the header, and the result of `listItems`. */
export async function getTeamPage<Item>(
  context: CallerContext,
  teamId: string,
  listItems: (context: CallerContext, teamId: string) => Promise<Item[]>,
): Promise<{ team: TeamDetail; items: Item[] }> {
  const [team, items] = await Promise.all([
    getTeamDetail(context, teamId),
    listItems(context, teamId),
  ]);
  return { team, items };
}
