import type { IncomingHttpHeaders } from 'node:http';

import { notificationRoutes } from '@stickside/contract';

import type { Database } from '../../db/database';
import { ApplicationError } from '../../errors';
import { authenticateMember } from '../../http/authorizeRequest';
import type { RouteHandlers } from '../../http/routeHandlers';
import { getClub } from '../directory/clubQueries';
import { getNotificationSettings, updateNotificationSettings } from './notificationSettings';
import { registerDevice, type DeviceOwner } from './registerDevice';

/** Applies the `club` access rule, with a `clubId` that can also come from the body. */
async function authenticateDeviceOwner(
  db: Database,
  headers: IncomingHttpHeaders,
  clubId: string | undefined,
): Promise<DeviceOwner> {
  if (clubId && !headers.authorization) {
    return { clubId: (await getClub(db, clubId)).id, sessionId: null };
  }
  const { club, caller } = await authenticateMember(db, { headers });
  if (clubId && clubId !== club.id) {
    throw new ApplicationError('notFound', `club ${clubId} is not the club of the session`);
  }
  return { clubId: club.id, sessionId: caller.sessionId };
}

export const notificationHandlers: RouteHandlers<typeof notificationRoutes> = {
  async registerDevice({ db }, { query, body, headers }) {
    const owner = await authenticateDeviceOwner(db, headers, body.clubId ?? query.clubId);
    return registerDevice(db, owner, body);
  },
  getPushConfig: (_context, _request, { config }) =>
    Promise.resolve({ vapidPublicKey: config.vapidPublicKey ?? null }),
  getNotificationSettings,
  updateNotificationSettings: (context, { body }) => updateNotificationSettings(context, body),
};
