import { compareNames, type PotEntry, type PotMember } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { CallerContext } from '../../context';
import { ApplicationError } from '../../errors';
import { assertClubMember } from '../directory/memberQueries';
import { potMemberRoles } from './permissions';

/** Returns the team's members and every other member who has an entry, lowest balance first. */
export async function listPotMembers(context: CallerContext, teamId: string): Promise<PotMember[]> {
  const { db, club } = context;
  const balances = db
    .selectFrom('potEntries')
    .select(({ fn }) => ['memberId', fn.sum<number>('balanceChangeCents').as('balanceCents')])
    .where('teamId', '=', teamId)
    .groupBy('memberId');
  const roster = db
    .selectFrom('teamRoles')
    .select(eb => [
      'memberId',
      eb.fn.agg<boolean>('bool_or', [eb('role', '=', 'manager')]).as('isManager'),
    ])
    .where('teamId', '=', teamId)
    .where('role', 'in', potMemberRoles)
    .groupBy('memberId');
  const rows = await db
    .selectFrom(balances.as('balances'))
    .fullJoin(roster.as('roster'), 'roster.memberId', 'balances.memberId')
    .innerJoin('members', join =>
      join.on(eb => eb('members.id', '=', eb.fn.coalesce('balances.memberId', 'roster.memberId'))),
    )
    .select(eb => [
      'members.id as memberId',
      eb.case().when('status', '<>', 'deleted').then(eb.ref('name')).end().as('name'),
      eb.case().when('status', '<>', 'deleted').then(eb.ref('photoFileId')).end().as('photoFileId'),
      eb.fn.coalesce('balanceCents', eb.lit(0)).as('balanceCents'),
      eb('roster.memberId', 'is', null).as('hasLeft'),
      eb.fn.coalesce('isManager', eb.lit(false)).as('isManager'),
    ])
    .where('members.clubId', '=', club.id)
    .execute();
  return rows
    .map(row => addPhotoUrl(context, { ...row, hasLeft: Boolean(row.hasLeft) }))
    .sort(
      (first, second) =>
        first.balanceCents - second.balanceCents ||
        compareNames(first.name ?? '', second.name ?? ''),
    );
}

/** Throws `notPotMember` unless each `memberId` is in the team. A former member can still get a deposit. */
export async function assertPotMembers(
  context: CallerContext,
  teamId: string,
  entries: Pick<PotEntry, 'memberId' | 'kind'>[],
): Promise<void> {
  const potMembers = await listPotMembers(context, teamId);
  const invalidEntries = entries.filter(({ memberId, kind }) => {
    const potMember = potMembers.find(member => member.memberId === memberId);
    return !potMember || (potMember.hasLeft && kind !== 'deposit');
  });
  const memberIds = [...new Set(invalidEntries.map(entry => entry.memberId))];
  const [memberId] = memberIds;
  if (!memberId) return;
  await assertClubMember(context, memberId);
  throw new ApplicationError('notPotMember', `member ${memberId} is not in team ${teamId}`, {
    memberIds,
  });
}
