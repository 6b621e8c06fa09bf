import type { TeamRole } from '@stickside/contract';

import type { DemoClub } from './DemoClub';

/** Orders by name, since ids differ between runs and the demo data must not. */
export async function listTeamMemberIds(
  { db, getId }: DemoClub,
  teamName: string,
  roles: readonly TeamRole[],
): Promise<string[]> {
  const members = await db
    .selectFrom('teamRoles')
    .innerJoin('members', 'members.id', 'memberId')
    .select('id')
    .where('teamId', '=', getId(teamName))
    .where('role', 'in', roles)
    .orderBy('name')
    .execute();
  return members.map(member => member.id);
}
