import { buildRequestPath, type DownloadLink } from '@stickside/contract';

import { signResource, type SigningContext } from './urlSignatures';

const linkLifetimeMs = 5 * 60 * 1000;

/** Returns a URL of `path` that needs no session. `resourceId` must contain every value of `claims`. */
export function createDownloadLink(
  context: SigningContext,
  path: string,
  resourceId: string,
  claims: Record<string, string>,
): DownloadLink {
  const expiresAtMs = context.now.getTime() + linkLifetimeMs;
  const query = { ...claims, ...signResource(context, resourceId, expiresAtMs) };
  return { url: buildRequestPath(path, { query }), expiresAt: new Date(expiresAtMs).toISOString() };
}
