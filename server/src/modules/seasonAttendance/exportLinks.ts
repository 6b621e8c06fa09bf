import {
  isTeamStaff,
  seasonAttendanceRoutes,
  staffRoles,
  type AttendanceExportInput,
  type DownloadLink,
  type SignedAttendanceExport,
} from '@stickside/contract';

import { createDownloadLink } from '../../access/downloadLinks';
import { isValidSignature } from '../../access/urlSignatures';
import type { MemberContext, PublicContext } from '../../context';
import { assertAllowed } from '../../errors';
import type { CsvFile } from '../../formatCsv';
import { getClub } from '../directory/clubQueries';
import { getCallerLanguage } from '../directory/memberQueries';
import { getTeam } from '../directory/teamQueries';
import { buildAttendanceCsv } from './buildAttendanceCsv';
import { loadSeasonAttendance } from './seasonAttendance';
import { listPlayers } from './seasonQueries';

type ExportClaims = Omit<SignedAttendanceExport, 'expiresAt' | 'signature'>;

function getResourceId({ staffId, teamId, itemType, language }: ExportClaims): string {
  return `attendance-export/${staffId}/${teamId}/${itemType}/${language}`;
}

export async function createAttendanceExportLink(
  context: MemberContext,
  teamId: string,
  { itemType, language }: AttendanceExportInput,
): Promise<DownloadLink> {
  const { caller } = context;
  await getTeam(context, teamId);
  assertAllowed(isTeamStaff(caller, teamId), `export the attendance of team ${teamId}`);
  const claims = {
    staffId: caller.memberId,
    teamId,
    itemType,
    language: language ?? (await getCallerLanguage(context)),
  };
  const { path } = seasonAttendanceRoutes.downloadAttendanceExport;
  return createDownloadLink(context, path, getResourceId(claims), claims);
}

/** Checks the signature of `link` and the current role of its `staffId`, without a session. */
export async function exportAttendanceByLink(
  context: PublicContext,
  link: SignedAttendanceExport,
): Promise<CsvFile> {
  const { db } = context;
  const { staffId, teamId, itemType } = link;
  assertAllowed(
    isValidSignature(context, getResourceId(link), link),
    `export the attendance of team ${teamId} with an expired or invalid signature`,
  );
  const team = await db
    .selectFrom('teamRoles')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['teams.name', 'teams.clubId'])
    .where(eb => eb.and({ teamId, memberId: staffId }))
    .where('role', 'in', staffRoles)
    .executeTakeFirst();
  assertAllowed(team !== undefined, `export attendance as the former staff member ${staffId}`);
  const club = await getClub(db, team.clubId);
  const players = await listPlayers(db, teamId);
  const season = await loadSeasonAttendance({ ...context, club }, teamId, players, itemType);
  return buildAttendanceCsv(team.name, season, link);
}
