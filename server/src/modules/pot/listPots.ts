import { compareNames, type PotSummary } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';
import { isPotMember } from './permissions';

const selectPotSummaries = definePreparedQuery<[clubId: string, memberId: string], PotSummary>(
  'selectPotSummaries',
  `select
    json_build_object('id', teams.id, 'name', teams.name) as team,
    json_build_object('beerCents', beer_cents, 'lemonadeCents', lemonade_cents) as prices,
    balances.*
  from teams
  left join pot_prices on pot_prices.team_id = teams.id
  cross join lateral (
    select
      coalesce(sum(balance_change_cents), 0) as "balanceCents",
      nullif(sum(balance_change_cents) filter (where member_id = $2), 0) as "ownBalanceCents"
    from pot_entries where team_id = teams.id
  ) balances
  where teams.club_id = $1 and not is_archived
    and teams.id = any(array(select team_id from team_audience where member_id = $2))`,
);

export async function listPots({ db, caller }: MemberContext): Promise<{ items: PotSummary[] }> {
  const rows = await selectPotSummaries(db, caller.club.id, caller.memberId);
  const items = rows.map(row => ({
    ...row,
    ownBalanceCents: row.ownBalanceCents ?? (isPotMember(caller, row.team.id) ? 0 : null),
  }));
  return { items: items.sort((first, second) => compareNames(first.team.name, second.team.name)) };
}
