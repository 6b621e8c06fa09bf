import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  pageQuerySchema,
} from '../core/fields';
import {
  devicePlatformSchema,
  inboxEntrySchema,
  inboxPageSize,
  notificationSettingsSchema,
  notificationTargetSchema,
} from '../models/notification';
import { maxFavouriteTeamCount } from '../models/team';

/** Twice a Web Push subscription, and within PostgreSQL's size limit for an index entry. */
const maxTokenLength = 850;

export const notificationRoutes = {
  registerDevice: defineRoute({
    method: 'POST',
    path: '/devices',
    summary: "Register a push token: for the session's member or, with clubId alone, for a guest",
    access: 'public',
    query: z.object({ clubId: idSchema.optional() }),
    body: z.object({
      platform: devicePlatformSchema,
      token: createTextSchema(maxTokenLength),
      clubId: idSchema.optional(),
      // An omitted one of these three keeps its stored value. `isNewsEnabled` applies to a guest only.
      language: languageSchema.optional(),
      isNewsEnabled: z.boolean().optional(),
      /** The teams whose results and schedule changes the device receives. Unknown ids are dropped. */
      favouriteTeamIds: z.array(idSchema).max(maxFavouriteTeamCount).optional(),
    }),
    response: z.object({
      id: idSchema,
      clubId: idSchema,
      platform: devicePlatformSchema,
      token: z.string(),
      language: languageSchema,
      isNewsEnabled: z.boolean(),
      favouriteTeamIds: z.array(idSchema),
    }),
  }),
  getPushConfig: defineRoute({
    method: 'GET',
    path: '/push-config',
    summary: 'Read the VAPID public key that Android registers with; null without Web Push',
    access: 'public',
    response: z.object({ vapidPublicKey: z.string().nullable() }),
  }),
  listNotifications: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: "List the member's notifications of the last 30 days, newest first",
    access: 'member',
    query: pageQuerySchema.extend({
      /** Defaults to the language of the session's device, or else the member's. */
      language: languageSchema.optional(),
    }),
    response: createPageSchema(inboxEntrySchema).extend({ unreadCount: z.int() }),
  }),
  markNotificationsRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark notifications as read: all, those in `ids`, or the newest with `data`',
    access: 'member',
    body: z.object({
      ids: z.array(idSchema).max(inboxPageSize).optional(),
      data: notificationTargetSchema.optional(),
    }),
    response: z.object({ unreadCount: z.int() }),
  }),
  getNotificationSettings: defineRoute({
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Read which kinds of notification the member receives',
    access: 'member',
    response: notificationSettingsSchema,
  }),
  updateNotificationSettings: defineRoute({
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: "Enable or disable kinds of notification, for all of the member's devices",
    access: 'member',
    body: notificationSettingsSchema.partial(),
    response: notificationSettingsSchema,
  }),
};

export type DeviceRegistration = z.output<typeof notificationRoutes.registerDevice.body>;
