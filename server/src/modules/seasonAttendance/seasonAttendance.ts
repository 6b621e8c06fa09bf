import {
  calculateSeasonTotals,
  getRosterGroup,
  isTeamStaff,
  type MemberListItem,
  type MemberReference,
  type SeasonAttendance,
  type SeasonItemType,
  type SeasonTotals,
  type TeamSeasonTotals,
} from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import type { ClubContext, MemberContext } from '../../context';
import { getAudienceTeam } from '../directory/teamQueries';
import { listPlayers, loadSeasonGrid } from './seasonQueries';

function canReadSeason(caller: Caller, teamId: string, memberId: string): boolean {
  return isInFamily(caller, memberId) || isTeamStaff(caller, teamId);
}

/** Checks no rights. */
export async function loadSeasonAttendance(
  context: ClubContext,
  teamId: string,
  players: MemberReference[],
  itemType?: SeasonItemType,
): Promise<SeasonAttendance> {
  const memberIds = players.map(({ id }) => id);
  const grid = await loadSeasonGrid(context, teamId, memberIds, itemType);
  return {
    activities: grid.activities.map(({ id, date, opponent }) => ({
      id,
      date,
      opponent: opponent ?? undefined,
    })),
    items: players.map(({ id, name }) => {
      const codes = grid.listCodes(id);
      return { memberId: id, name, states: codes.join(''), ...calculateSeasonTotals(codes) };
    }),
  };
}

export async function getSeasonAttendance(
  context: MemberContext,
  teamId: string,
  itemType?: SeasonItemType,
): Promise<SeasonAttendance> {
  await getAudienceTeam(context, teamId);
  const players = await listPlayers(context.db, teamId);
  const readablePlayers = players.filter(({ id }) => canReadSeason(context.caller, teamId, id));
  return loadSeasonAttendance(context, teamId, readablePlayers, itemType);
}

async function getTeamSeasonTotals(
  context: ClubContext,
  teamId: string,
  memberId: string,
): Promise<TeamSeasonTotals> {
  const grid = await loadSeasonGrid(context, teamId, [memberId]);
  const codes = grid.listCodes(memberId);
  const getTotals = (itemType: SeasonItemType): SeasonTotals =>
    calculateSeasonTotals(
      codes.filter((_code, index) => grid.activities[index]?.type === itemType),
    );
  return { teamId, training: getTotals('training'), match: getTotals('match') };
}

/** Returns the totals that the caller may read, of the teams in which `member` plays. */
export function listMemberSeasonTotals(
  context: MemberContext,
  member: MemberListItem,
): Promise<TeamSeasonTotals[]> {
  const teams = member.teams.filter(
    ({ id, roles }) =>
      getRosterGroup(roles) === 'player' && canReadSeason(context.caller, id, member.id),
  );
  return Promise.all(teams.map(({ id }) => getTeamSeasonTotals(context, id, member.id)));
}
