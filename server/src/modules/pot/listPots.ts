import { compareByName, type PotSummary } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { matchAnyRow } from '../../db/expressions';
import { isPotMember } from './permissions';

/** Returns the pots of the active teams whose audience includes the caller, by team name. */
export async function listPots({ db, club, caller }: MemberContext): Promise<PotSummary[]> {
  const teamIds = db
    .selectFrom('teamAudience')
    .select('teamId')
    .where('memberId', '=', caller.memberId);
  const rows = await db
    .selectFrom('teams')
    .leftJoin('potPrices', 'potPrices.teamId', 'teams.id')
    .crossJoinLateral(eb =>
      eb
        .selectFrom('potEntries')
        .select(({ fn }) => {
          const balanceCents = fn.sum<number | null>('balanceChangeCents');
          return [
            balanceCents.as('balanceCents'),
            balanceCents.filterWhere('memberId', '=', caller.memberId).as('ownBalanceCents'),
          ];
        })
        .whereRef('potEntries.teamId', '=', 'teams.id')
        .as('balances'),
    )
    .select(['teams.id', 'name', 'beerCents', 'lemonadeCents', 'balanceCents', 'ownBalanceCents'])
    .where('teams.clubId', '=', club.id)
    .where('isArchived', '=', false)
    .where('teams.id', '=', matchAnyRow(teamIds))
    .execute();
  return rows.sort(compareByName).map(({ id, name, beerCents, lemonadeCents, ...balances }) => {
    const ownBalanceCents = balances.ownBalanceCents ?? 0;
    return {
      team: { id, name },
      prices: { beerCents, lemonadeCents },
      balanceCents: balances.balanceCents ?? 0,
      ownBalanceCents: ownBalanceCents !== 0 || isPotMember(caller, id) ? ownBalanceCents : null,
    };
  });
}
