import {
  calculatePoints,
  type PouleStandings,
  type PouleSummary,
  type RouteOutput,
  type StandingRowInput,
} from '@stickside/contract';

import type { CallerContext, ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { getTeamDetail } from '../teams/teamDetail';
import { linkClubTeams } from './linkClubTeams';
import { canEditStandings, getEditablePoule, lockEditablePoule } from './permissions';
import { getPoule } from './pouleQueries';
import { rankRows } from './ranking';
import { listStandingRows, replaceStandingRows, type UnrankedRow } from './standingQueries';

export async function getTeamStandings(
  context: CallerContext,
  teamId: string,
): Promise<RouteOutput<'getTeamStandings'>> {
  const { db, club, caller } = context;
  const team = await getTeamDetail(context, teamId);
  if (!team.pouleId) return { team, poule: null, items: [], canEdit: false };
  const [poule, items] = await Promise.all([
    getPoule(context, team.pouleId),
    listStandingRows(db, { clubId: club.id, pouleId: team.pouleId }),
  ]);
  return { team, poule, items, canEdit: canEditStandings(caller, poule) };
}

export async function loadStandings(
  { db, club }: ClubContext,
  poule: PouleSummary,
): Promise<PouleStandings> {
  const items = await listStandingRows(db, { clubId: club.id, pouleId: poule.id });
  return { poule, teams: poule.teams, items };
}

export async function getPouleStandings(
  context: MemberContext,
  pouleId: string,
): Promise<PouleStandings> {
  return loadStandings(context, await getEditablePoule(context, pouleId));
}

export function buildUnrankedRow(row: StandingRowInput & { id?: string }): UnrankedRow {
  return {
    ...row,
    teamId: row.teamId ?? null,
    played: row.won + row.drawn + row.lost,
    points: row.points ?? calculatePoints(row),
  };
}

export async function replacePouleStandings(
  context: MemberContext<Transaction>,
  pouleId: string,
  inputRows: StandingRowInput[],
): Promise<PouleStandings> {
  const { db, club } = context;
  const poule = await lockEditablePoule(context, pouleId);
  const rows = await linkClubTeams(context, inputRows.map(buildUnrankedRow));
  await replaceStandingRows(db, { clubId: club.id, pouleId }, rankRows(rows, poule.rankingRule));
  return loadStandings(context, poule);
}
