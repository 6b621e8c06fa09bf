import { compareNames, type PotMember } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { CallerContext } from '../../context';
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
