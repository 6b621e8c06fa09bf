import { isTeamManager, type Pot } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { getAudienceTeam } from '../directory/teamQueries';
import { listPresentMemberIds } from './listPresentMemberIds';
import { isPotMember } from './permissions';
import { loadPotEntryPage } from './potEntries';
import { listPotMembers } from './potMembers';
import { getPotPrices } from './potPrices';

const latestEntryCount = 5;

export async function getPot(context: MemberContext, teamId: string): Promise<Pot> {
  const { caller } = context;
  const team = await getAudienceTeam(context, teamId);
  const canManage = isTeamManager(caller, team.id);
  const [prices, allMembers, latestPage, presentMemberIds] = await Promise.all([
    getPotPrices(context, team.id),
    listPotMembers(context, team.id),
    loadPotEntryPage(context, team.id, latestEntryCount),
    canManage ? listPresentMemberIds(context, team.id) : undefined,
  ]);
  const members = allMembers.filter(member => !member.hasLeft || member.balanceCents !== 0);
  const ownMember = members.find(member => member.memberId === caller.memberId);
  return {
    team,
    prices,
    members,
    presentMemberIds,
    // Summed from the same snapshot as the members' balances, so that it equals their sum.
    balanceCents: members.reduce((totalCents, member) => totalCents + member.balanceCents, 0),
    ownBalanceCents: ownMember?.balanceCents ?? null,
    latestEntries: latestPage.items,
    hasMoreEntries: latestPage.nextCursor !== undefined,
    canLogDrink: isPotMember(caller, team.id),
    canManage,
  };
}
