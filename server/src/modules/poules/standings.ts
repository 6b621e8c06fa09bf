import {
  calculatePoints,
  isTeamStaff,
  type PouleStandings,
  type PouleSummary,
  type RouteOutput,
  type StandingRowInput,
} from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { CallerContext, ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed } from '../../errors';
import { getTeamDetail } from '../teams/teamDetail';
import { linkClubTeams } from './linkClubTeams';
import { getPoule, lockPoule } from './pouleQueries';
import { rankRows } from './ranking';
import { listStandingRows, replaceStandingRows, type UnrankedRow } from './standingQueries';

function canEditStandings(caller: Caller, poule: PouleSummary): boolean {
  return caller.isAdmin || poule.teams.some(team => isTeamStaff(caller, team.id));
}

export function assertCanEditStandings(caller: Caller, poule: PouleSummary): void {
  assertAllowed(canEditStandings(caller, poule), `edit the standings of poule ${poule.id}`);
}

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
  const poule = await getPoule(context, pouleId);
  assertCanEditStandings(context.caller, poule);
  return loadStandings(context, poule);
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
  const { db, club, caller } = context;
  const poule = await lockPoule(context, pouleId);
  assertCanEditStandings(caller, poule);
  const rows = await linkClubTeams(context, inputRows.map(buildUnrankedRow));
  await replaceStandingRows(db, { clubId: club.id, pouleId }, rankRows(rows, poule.rankingRule));
  return loadStandings(context, poule);
}
