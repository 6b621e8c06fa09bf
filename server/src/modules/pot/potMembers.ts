import { compareNames, type PotMember, type TeamRole } from '@stickside/contract';

import { addPhotoUrl, type PhotoRow } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';
import { potMemberRoles } from './permissions';

const selectPotMembers = definePreparedQuery<
  [clubId: string, teamId: string, roles: readonly TeamRole[]],
  PhotoRow<PotMember>
>(
  'selectPotMembers',
  `select
    member_id as "memberId",
    case when status <> 'deleted' then name end as name,
    case when status <> 'deleted' then photo_file_id end as "photoFileId",
    coalesce(balance_cents, 0) as "balanceCents",
    roster.member_id is null as "hasLeft",
    coalesce(is_manager, false) as "isManager"
  from (
    select member_id, sum(balance_change_cents) as balance_cents
    from pot_entries where team_id = $2 group by member_id
  ) balances
  full join (
    select member_id, bool_or(role = 'manager') as is_manager
    from team_roles where team_id = $2 and role = any($3) group by member_id
  ) roster using (member_id)
  join members on members.id = member_id and members.club_id = $1`,
);

/** Returns the team's members and everyone else who has an entry, lowest balance first. */
export async function listPotMembers(context: MemberContext, teamId: string): Promise<PotMember[]> {
  const rows = await selectPotMembers(context.db, context.caller.club.id, teamId, potMemberRoles);
  return rows
    .map(row => addPhotoUrl(context, row))
    .sort(
      (first, second) =>
        first.balanceCents - second.balanceCents ||
        compareNames(first.name ?? '', second.name ?? ''),
    );
}
