import type { FastifyInstance } from 'fastify';

import { appVersionHeader, appVersionSchema, routes } from '@stickside/contract';

import type { ServerConfig } from '../dependencies';
import { ApplicationError } from '../errors';

/** Orders each number of a version by its value, so that 1.9.0 precedes 1.10.0. */
const versionCollator = new Intl.Collator('en', { numeric: true });

/**
 * Rejects a request whose version is below `minimumAppVersion`, unless it is an error report. A
 * request without a valid version is served. The hook precedes the 401, 404 and 422 responses,
 * after which an app would end its session or discard a queued answer.
 */
export function registerAppVersionHook(server: FastifyInstance, config: ServerConfig): void {
  const { minimumAppVersion, invitations } = config;
  if (!minimumAppVersion) return;
  const storeUrls = { ios: invitations.appStoreUrl, android: invitations.playStoreUrl };
  server.addHook('preParsing', (request, _reply, _payload, done) => {
    const appVersion = appVersionSchema.safeParse(request.headers[appVersionHeader]).data;
    const isOutdated = appVersion && versionCollator.compare(appVersion, minimumAppVersion) < 0;
    if (isOutdated && request.routeOptions.url !== routes.createErrorReport.path) {
      throw new ApplicationError(
        'updateRequired',
        `appVersion=${appVersion} is below minimumAppVersion=${minimumAppVersion}`,
        { storeUrls },
      );
    }
    done();
  });
}
