import {
  hoursRoutes,
  type DownloadLink,
  type HoursExportInput,
  type SignedHoursExport,
} from '@stickside/contract';

import { createDownloadLink } from '../../access/downloadLinks';
import { isValidSignature } from '../../access/urlSignatures';
import type { MemberContext, PublicContext } from '../../context';
import { ApplicationError, assertAllowed } from '../../errors';
import type { CsvFile } from '../../formatCsv';
import { exportHours, resolveExportOptions, type ExportOptions } from './exportHours';

function getResourceId({ adminId, month, language }: ExportOptions & { adminId: string }): string {
  return `hours-export/${adminId}/${month}/${language}`;
}

export async function createHoursExportLink(
  context: MemberContext,
  input: HoursExportInput,
): Promise<DownloadLink> {
  const { caller } = context;
  const claims = { ...(await resolveExportOptions(context, input)), adminId: caller.memberId };
  const { path } = hoursRoutes.downloadHoursExport;
  return createDownloadLink(context, path, getResourceId(claims), claims);
}

/** Checks the signature of `link`, the rights of its `adminId` and `hasHoursModule`, without a session. */
export async function exportHoursByLink(
  context: PublicContext,
  link: SignedHoursExport,
): Promise<CsvFile> {
  const { db } = context;
  assertAllowed(
    isValidSignature(context, getResourceId(link), link),
    `export month ${link.month} with an expired or invalid signature`,
  );
  const club = await db
    .selectFrom('members')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubs.id', 'hasHoursModule'])
    .where(eb => eb.and({ 'members.id': link.adminId, isAdmin: true, status: 'active' }))
    .executeTakeFirst();
  assertAllowed(club !== undefined, `export hours as the former admin ${link.adminId}`);
  if (!club.hasHoursModule) {
    throw new ApplicationError('moduleDisabled', `module hours is disabled in club ${club.id}`);
  }
  return exportHours(db, club.id, link);
}
