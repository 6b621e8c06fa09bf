import { groupBy, type TeamRole } from '@stickside/contract';

import type { RoleKey } from '../../directory/RoleKey';
import type { ListedTeam } from './entries/createTeamReader';
import { hasSameRosterGroup } from './hasSameRosterGroup';
import type { Person } from './identity/Person';
import type { NamedRole, StoredRole } from './memberQueries';

type ListedRole = NamedRole & { team: ListedTeam };

export interface RolePlan {
  person: Person;
  currentRoles: StoredRole[];
  newRoles: ListedRole[];
  /** The roles that end through the answer to a `teamChange` question. */
  endedRoles: StoredRole[];
  /** The other current roles that the file does not have. */
  missingRoles: StoredRole[];
  /** `endedRoles`, and also `missingRoles` when the request ends those. */
  deletedRoles: StoredRole[];
  /** The recorded removals that this file supersedes, so that a later file can give those roles again. */
  expiredRemovals: StoredRole[];
  /** Whether the file has a role that was removed in the app, or whose team is archived. */
  hasRetainedEdit: boolean;
}

function includesRole(roles: RoleKey[], { teamId, role }: RoleKey): boolean {
  return roles.some(other => other.teamId === teamId && other.role === role);
}

/** For rows that name a team and no role: the member's roles in that team, or else `player`. */
function listDefaultRoles({ storedRoles }: Person, teamId: string): TeamRole[] {
  const rolesByState = groupBy(
    storedRoles.filter(role => role.teamId === teamId),
    role => role.state,
  );
  const roles = rolesByState.get('current') ?? rolesByState.get('removed');
  return roles?.map(({ role }) => role) ?? ['player'];
}

function listFileRoles(person: Person): ListedRole[] {
  const memberships = person.memberEntries.flatMap(({ teams, roles }) =>
    roles?.length === 0 ? [] : teams.map(team => ({ team, roles })),
  );
  return [...groupBy(memberships, ({ team }) => team)].flatMap(([team, group]) => {
    const namedRoles = new Set(group.flatMap(({ roles = [] }) => roles));
    const roles = namedRoles.size > 0 ? [...namedRoles] : listDefaultRoles(person, team.id);
    return roles.map(role => ({
      memberId: person.id,
      teamId: team.id,
      teamName: team.name,
      role,
      team,
    }));
  });
}

/** Returns the `unlistedRoles` that `newRoles` of the same roster group replace, if the answer is `move`. */
function askTeamChange(
  person: Person,
  unlistedRoles: StoredRole[],
  newRoles: ListedRole[],
): StoredRole[] {
  const listedTeamIds = person.memberEntries.flatMap(entry => entry.teams.map(team => team.id));
  const oldRoles = unlistedRoles.filter(
    ({ teamId, role }) =>
      !listedTeamIds.includes(teamId) &&
      newRoles.some(newRole => hasSameRosterGroup(newRole.role, role)),
  );
  if (oldRoles.length === 0) return [];
  const option = person.memberEntries[0]?.row.askQuestion({
    type: 'teamChange',
    key: person.optionId,
    subject: person.name,
    field: 'team',
    teamChange: { oldRoles, newRoles },
    options: [{ kind: 'move' }, { kind: 'add' }],
  });
  return option?.kind === 'move' ? oldRoles : [];
}

/** With `endsMissingRoles` the old roles end in any case, so a change of team needs no question. */
export function planRoles(person: Person, endsMissingRoles: boolean): RolePlan {
  const currentRoles = person.storedRoles.filter(role => role.state === 'current');
  const removedRoles = person.storedRoles.filter(role => role.state === 'removed');
  const fileRoles = person.isActive ? listFileRoles(person) : [];
  const absentRoles = fileRoles.filter(role => !includesRole(currentRoles, role));
  const newRoles = absentRoles.filter(
    role => !role.team.isArchived && !includesRole(removedRoles, role),
  );
  const hasRetainedEdit = newRoles.length < absentRoles.length;
  // With a retained edit, the file predates the member's move to their current team.
  const hasCompleteRoles =
    !hasRetainedEdit &&
    !person.hasUnresolvedRow &&
    !person.memberEntries.some(entry => entry.hasUnresolvedRoles);
  const listUnlisted = (roles: StoredRole[]): StoredRole[] =>
    hasCompleteRoles ? roles.filter(role => !includesRole(fileRoles, role)) : [];
  const unlistedRoles = listUnlisted(currentRoles);
  const endedRoles = endsMissingRoles ? [] : askTeamChange(person, unlistedRoles, newRoles);
  return {
    person,
    currentRoles,
    newRoles,
    endedRoles,
    missingRoles: unlistedRoles.filter(role => !endedRoles.includes(role)),
    deletedRoles: endsMissingRoles ? unlistedRoles : endedRoles,
    expiredRemovals: endsMissingRoles ? listUnlisted(removedRoles) : endedRoles,
    hasRetainedEdit,
  };
}
