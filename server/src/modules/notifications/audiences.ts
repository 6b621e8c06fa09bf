import { groupBy, type TeamRole } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { matchAnyId } from '../../db/expressions';

/** A set of the club's members: the union of its fields, without `excludedMemberIds`. */
export interface Audience {
  /** The members of these teams, and their players' parents. */
  teamIds?: string[];
  /** Limits `teamIds` to the members with one of these roles. */
  roles?: readonly TeamRole[];
  memberIds?: string[];
  /** Adds the parents of `memberIds`. */
  includesParents?: boolean;
  includesAdmins?: boolean;
  /** Limits `includesAdmins` to these members. */
  adminIds?: string[];
  includesRefereeCoordinators?: boolean;
  /** Adds every active member of the club. */
  includesAllMembers?: boolean;
  excludedMemberIds?: string[];
}

function listTeamAudiences({ db }: ClubContext, teamIds: string[]) {
  return db
    .selectFrom('teamAudience')
    .selectAll()
    .where('teamId', '=', matchAnyId([...new Set(teamIds)]))
    .execute();
}

function listParentLinks({ db }: ClubContext, childIds: string[]) {
  return db
    .selectFrom('parentLinks')
    .select(['childId', 'parentId'])
    .where('childId', '=', matchAnyId([...new Set(childIds)]))
    .execute();
}

/** Lists the admins and the referee coordinators. */
function listClubOfficials({ db, club }: ClubContext) {
  return db
    .selectFrom('members')
    .select(['id', 'isAdmin', 'isRefereeCoordinator'])
    .where('clubId', '=', club.id)
    .where(eb => eb.or({ isAdmin: true, isRefereeCoordinator: true }))
    .execute();
}

async function listActiveMemberIds({ db, club }: ClubContext): Promise<string[]> {
  const members = await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ clubId: club.id, status: 'active' }))
    .execute();
  return members.map(member => member.id);
}

/** Loads the rows that `audiences` refer to, and returns a function that lists the member ids of one. */
export async function loadAudienceResolver(
  context: ClubContext,
  audiences: Audience[],
): Promise<(audience: Audience) => string[]> {
  const teamEntries = await listTeamAudiences(
    context,
    audiences.flatMap(({ teamIds = [] }) => teamIds),
  );
  const parentLinks = await listParentLinks(
    context,
    audiences.flatMap(({ memberIds = [] }) => memberIds),
  );
  const hasOfficials = audiences.some(
    audience => audience.includesAdmins || audience.includesRefereeCoordinators,
  );
  const officials = hasOfficials ? await listClubOfficials(context) : [];
  const allMemberIds = audiences.some(audience => audience.includesAllMembers)
    ? await listActiveMemberIds(context)
    : [];
  const entriesByTeamId = groupBy(teamEntries, entry => entry.teamId);
  const linksByChildId = groupBy(parentLinks, link => link.childId);

  return audience => {
    const { teamIds = [], roles, memberIds = [], excludedMemberIds = [] } = audience;
    const teamMemberIds = teamIds
      .flatMap(teamId => entriesByTeamId.get(teamId) ?? [])
      .filter(entry => roles?.includes(entry.role) ?? true)
      .map(entry => entry.memberId);
    const parentIds = memberIds
      .flatMap(childId => linksByChildId.get(childId) ?? [])
      .map(link => link.parentId);
    const officialIds = officials
      .filter(
        ({ id, isAdmin, isRefereeCoordinator }) =>
          (isAdmin && audience.includesAdmins && (audience.adminIds?.includes(id) ?? true)) ||
          (isRefereeCoordinator && audience.includesRefereeCoordinators),
      )
      .map(({ id }) => id);
    const recipientIds = new Set([
      ...memberIds,
      ...teamMemberIds,
      ...(audience.includesParents ? parentIds : []),
      ...officialIds,
      ...(audience.includesAllMembers ? allMemberIds : []),
    ]);
    return [...recipientIds].filter(memberId => !excludedMemberIds.includes(memberId));
  };
}
