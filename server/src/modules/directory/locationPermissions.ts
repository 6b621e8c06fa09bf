import { canPlanEvents, isInTeamAudience, isTeamStaff } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { LocationRecord } from './locationQueries';

export function canCreateLocation(caller: Caller): boolean {
  return caller.isAdmin || caller.familyRoles.some(({ teamId }) => isTeamStaff(caller, teamId));
}

/** A location without a team is the admins', and also its creator's until another team depends on it. */
export function canEditLocation(caller: Caller, record: LocationRecord): boolean {
  if (record.teamId) return canPlanEvents(caller, record.teamId);
  if (caller.isAdmin) return true;
  return (
    !record.isPublic &&
    canCreateLocation(caller) &&
    record.createdBy === caller.memberId &&
    (record.eventTeamIds ?? []).every(teamId => canPlanEvents(caller, teamId))
  );
}

/** Returns the teams whose members may read a private location. */
export function listAudienceTeamIds(record: LocationRecord): string[] {
  return record.teamId ? [record.teamId] : (record.eventTeamIds ?? []);
}

/** Like a team's events, its locations are hidden from admins outside the team. */
export function canReadLocation(caller: Caller, record: LocationRecord): boolean {
  return (
    record.isPublic ||
    canEditLocation(caller, record) ||
    listAudienceTeamIds(record).some(teamId => isInTeamAudience(caller, teamId))
  );
}
