import { compareByName, type PotSummary } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { selectAudienceTeams } from '../directory/teamQueries';
import { isPotMember } from './permissions';

/** Returns the pots of the active teams whose audience includes the caller, by team name. */
export async function listPots(context: MemberContext): Promise<PotSummary[]> {
  const { caller } = context;
  const rows = await selectAudienceTeams(context)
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
