import { buildRequestPath, hoursRoutes, type RouteOutput } from '@stickside/contract';

import { isValidSignature, signResource } from '../../access/urlSignatures';
import { ApplicationError, assertAllowed } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { exportHours, resolveExportOptions, type ExportOptions } from './exportHours';

const linkLifetimeMs = 5 * 60 * 1000;

function getResourceId({ adminId, month, language }: ExportOptions & { adminId: string }): string {
  return `hours-export/${adminId}/${month}/${language}`;
}

export async function createHoursExportLink(
  context: RouteContext<'createHoursExportLink'>,
): Promise<RouteOutput<'createHoursExportLink'>> {
  const { caller, now, body } = context;
  const claims = { ...(await resolveExportOptions(context, body)), adminId: caller.memberId };
  const expiresAtMs = now.getTime() + linkLifetimeMs;
  const query = { ...claims, ...signResource(context, getResourceId(claims), expiresAtMs) };
  return {
    url: buildRequestPath(hoursRoutes.downloadHoursExport.path, { query }),
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

/** The request has no session, so this checks the admin and the module flag itself. */
export async function downloadHoursExport(
  context: RouteContext<'downloadHoursExport'>,
): Promise<string> {
  const { db, query } = context;
  assertAllowed(
    isValidSignature(context, getResourceId(query), query),
    'use an expired or altered export URL',
  );
  const club = await db
    .selectFrom('members')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubs.id', 'hasHoursModule'])
    .where(eb => eb.and({ 'members.id': query.adminId, isAdmin: true, status: 'active' }))
    .executeTakeFirst();
  assertAllowed(club !== undefined, `export hours as the former admin ${query.adminId}`);
  if (!club.hasHoursModule) {
    throw new ApplicationError('moduleDisabled', 'The hours module is switched off');
  }
  return exportHours(context, club.id, query);
}
