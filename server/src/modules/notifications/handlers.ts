import type { IncomingHttpHeaders } from 'node:http';

import { notificationRoutes } from '@stickside/contract';

import type { BaseContext } from '../../context';
import { parseCursor } from '../../db/paging';
import { ApplicationError } from '../../errors';
import { authenticateMember } from '../../http/authorizeRequest';
import type { RouteHandlers } from '../../http/routeHandlers';
import { getClub } from '../directory/clubQueries';
import { listNotifications, markNotificationsRead } from './inbox';
import { getNotificationSettings, updateNotificationSettings } from './notificationSettings';
import { registerDevice, type DeviceOwner } from './registerDevice';

/** Applies the `club` access rule, with a `clubId` that can also come from the body. */
async function authenticateDeviceOwner(
  context: BaseContext,
  headers: IncomingHttpHeaders,
  clubId: string | undefined,
): Promise<DeviceOwner> {
  if (clubId && !headers.authorization) {
    return { clubId: (await getClub(context.db, clubId)).id, sessionId: null };
  }
  const { club, caller } = await authenticateMember(context, { headers });
  if (clubId && clubId !== club.id) {
    throw new ApplicationError('notFound', `club ${clubId} is not the club of the session`);
  }
  return { clubId: club.id, sessionId: caller.sessionId };
}

export const notificationHandlers: RouteHandlers<typeof notificationRoutes> = {
  async registerDevice(context, { query, body, headers }) {
    const owner = await authenticateDeviceOwner(context, headers, body.clubId ?? query.clubId);
    return registerDevice(context.db, owner, body);
  },
  getPushConfig: (_context, _request, { config }) =>
    Promise.resolve({ vapidPublicKey: config.vapidPublicKey ?? null }),
  listNotifications: (context, { query }) =>
    listNotifications(context, { language: query.language, cursor: parseCursor(query.cursor) }),
  markNotificationsRead: (context, { body }) => markNotificationsRead(context, body),
  getNotificationSettings,
  updateNotificationSettings: (context, { body }) => updateNotificationSettings(context, body),
};
