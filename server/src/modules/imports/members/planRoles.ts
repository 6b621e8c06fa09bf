import { randomUUID } from 'node:crypto';

import { groupBy, type Language, type TeamRole } from '@stickside/contract';

import type { ClubTeam, TeamDirectory } from '../loadTeamDirectory';
import { askTeamName } from '../questions/askTeamName';
import type { Person } from './identifyPeople';
import { createCategoryInferrer } from './inferCategory';
import type { RoleKey, StoredRole } from './memberQueries';
import type { MemberEntry } from './readMemberEntries';

/** A team membership as one row gives it. `roles` is empty for an empty cell. */
interface Membership {
  memberId: string;
  teamId: string;
  roles: TeamRole[];
}

function createMembershipKey({ memberId, teamId }: Omit<Membership, 'roles'>): string {
  return `${memberId} ${teamId}`;
}

/** Resolves the team names in the rows of `people`. An unknown name becomes a new team. */
export function planMemberships(
  people: Person[],
  directory: TeamDirectory,
  language: Language,
): { memberships: Membership[]; newTeams: ClubTeam[] } {
  const newTeamsByKey = new Map<string, ClubTeam>();
  const inferCategory = createCategoryInferrer(
    directory.teams.map(({ name, category }) => ({ key: directory.createKey(name), category })),
    language,
  );

  function resolveTeam(name: string, { row, category }: MemberEntry): ClubTeam | undefined {
    const candidates = directory.findTeams(name);
    if (candidates.length > 1) {
      return askTeamName(row, directory, {
        name,
        candidates,
        field: 'team',
        errorCode: 'ambiguousTeam',
      })?.team;
    }
    if (candidates[0]) return candidates[0];
    const key = directory.createKey(name);
    const team = newTeamsByKey.get(key) ?? {
      id: randomUUID(),
      name,
      category: category ?? inferCategory(key),
    };
    newTeamsByKey.set(key, team);
    return team;
  }

  const memberships = people.flatMap(({ id: memberId, memberEntries }) =>
    memberEntries.flatMap(entry =>
      entry.teamNames.flatMap(name => {
        const team = resolveTeam(name, entry);
        return team && !team.isArchived ? { memberId, teamId: team.id, roles: entry.roles } : [];
      }),
    ),
  );
  return { memberships, newTeams: [...newTeamsByKey.values()] };
}

/** A row without a role keeps the member's roles in that team, and defaults to `player`. */
export function planRoles(
  memberships: Membership[],
  storedRoles: StoredRole[],
): { newRoles: RoleKey[]; missingRoles: StoredRole[] } {
  const storedRolesByKey = groupBy(storedRoles, createMembershipKey);
  const missingRoles = new Set(storedRoles);
  const newRoles: RoleKey[] = [];
  for (const [key, group] of groupBy(memberships, createMembershipKey)) {
    const [{ memberId, teamId }] = group as [Membership];
    const currentRoles = storedRolesByKey.get(key) ?? [];
    const listedRoles = new Set(group.flatMap(membership => membership.roles));
    if (listedRoles.size === 0 && currentRoles.length === 0) listedRoles.add('player');
    for (const current of currentRoles) {
      if (listedRoles.size === 0 || listedRoles.has(current.role)) missingRoles.delete(current);
    }
    for (const role of listedRoles) {
      if (!currentRoles.some(current => current.role === role)) {
        newRoles.push({ memberId, teamId, role });
      }
    }
  }
  return { newRoles, missingRoles: [...missingRoles] };
}
