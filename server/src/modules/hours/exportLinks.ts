import { timingSafeEqual } from 'node:crypto';

import { buildRequestPath, hoursRoutes, type RouteOutput } from '@stickside/contract';

import type { RouteContext } from '../../http/context';
import { assertAllowed, HttpError } from '../../http/HttpError';
import { signFileAccess } from '../files/fileUrls';
import { exportHours, resolveExportOptions, type ExportOptions } from './exportHours';

const linkLifetimeMs = 5 * 60 * 1000;

interface ExportClaims extends ExportOptions {
  adminId: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
}

function signClaims(secret: string, { adminId, month, language, expiresAt }: ExportClaims): string {
  return signFileAccess(secret, `hours-export/${adminId}/${month}/${language}`, expiresAt);
}

function isLinkValid({ config, now, query }: RouteContext<'downloadHoursExport'>): boolean {
  const expectedSignature = Buffer.from(signClaims(config.secret, query));
  const signature = Buffer.from(query.signature);
  return (
    now.getTime() < query.expiresAt &&
    signature.length === expectedSignature.length &&
    timingSafeEqual(signature, expectedSignature)
  );
}

export async function createHoursExportLink(
  context: RouteContext<'createHoursExportLink'>,
): Promise<RouteOutput<'createHoursExportLink'>> {
  const { config, caller, now, body } = context;
  const claims = {
    ...(await resolveExportOptions(context, body)),
    adminId: caller.memberId,
    expiresAt: now.getTime() + linkLifetimeMs,
  };
  const query = { ...claims, signature: signClaims(config.secret, claims) };
  return {
    url: buildRequestPath(hoursRoutes.downloadHoursExport.path, { query }),
    expiresAt: new Date(claims.expiresAt).toISOString(),
  };
}

/** The request has no session, so this checks the admin and the module flag itself. */
export async function downloadHoursExport(
  context: RouteContext<'downloadHoursExport'>,
): Promise<string> {
  const { db, query } = context;
  assertAllowed(isLinkValid(context), 'use an expired or altered export URL');
  const club = await db
    .selectFrom('members')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubs.id', 'hasHoursModule'])
    .where(eb => eb.and({ 'members.id': query.adminId, isAdmin: true, status: 'active' }))
    .executeTakeFirst();
  assertAllowed(club !== undefined, `export hours as the former admin ${query.adminId}`);
  if (!club.hasHoursModule) {
    throw new HttpError('moduleDisabled', 'The hours module is switched off');
  }
  return exportHours(context, club.id, query);
}
