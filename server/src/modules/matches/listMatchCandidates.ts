import {
  compareNames,
  matchesSearch,
  playerRoles,
  type MemberReference,
} from '@stickside/contract';

import type { MemberContext, RouteContext, RouteResult } from '../../http/context';
import { assertAllowed } from '../../http/HttpError';
import { getActivity } from '../activities/activityQueries';
import { findClashes } from '../activities/findClashes';
import { canManageActivity } from '../activities/permissions';
import { loadMatchMembers } from './matchMembers';

const maxCandidateCount = 50;

async function searchPlayerIdsByTeamName(
  { db, caller }: MemberContext,
  search: string,
): Promise<Set<string>> {
  const teams = await db
    .selectFrom('teams')
    .innerJoin('teamRoles', 'teamRoles.teamId', 'teams.id')
    .select(eb => ['name', eb.fn.agg<string[]>('array_agg', ['memberId']).as('playerIds')])
    .where('teams.clubId', '=', caller.club.id)
    .where('isArchived', '=', false)
    .where('role', 'in', playerRoles)
    .groupBy('teams.id')
    .execute();
  return new Set(
    teams.filter(team => matchesSearch(team.name, search)).flatMap(team => team.playerIds),
  );
}

/** Returns the members whose name matches `search`, or else the players of the teams that do. */
async function searchMembers(context: MemberContext, search: string): Promise<MemberReference[]> {
  const members = await context.db
    .selectFrom('members')
    .select(['id', 'name'])
    .where(eb => eb.and({ clubId: context.caller.club.id, status: 'active' }))
    .execute();
  const matchingMembers = members.filter(member => matchesSearch(member.name, search));
  if (matchingMembers.length > 0) return matchingMembers;
  const playerIds = await searchPlayerIdsByTeamName(context, search);
  return members.filter(member => playerIds.has(member.id));
}

export async function listMatchCandidates(
  context: RouteContext<'listMatchCandidates'>,
): Promise<RouteResult<'listMatchCandidates'>> {
  const { caller, params, query } = context;
  const match = await getActivity(context, 'match', params.id);
  assertAllowed(canManageActivity(caller, match), `assign members to match ${match.id}`);

  const [members, clashes] = await Promise.all([
    searchMembers(context, query.search ?? ''),
    findClashes(context, match, 'referees'),
  ]);
  const memberIds = members
    .sort((first, second) => compareNames(first.name, second.name))
    .slice(0, maxCandidateCount)
    .map(({ id }) => id);
  const candidates = await loadMatchMembers(context, memberIds);
  return {
    items: candidates.map(candidate => ({ ...candidate, clash: clashes.get(candidate.id) })),
    hasMore: members.length > maxCandidateCount,
  };
}
