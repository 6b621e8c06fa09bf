import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createTextSchema, idSchema, languageSchema } from '../core/fields';
import { devicePlatformSchema, notificationSettingsSchema } from '../models/notification';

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
      // These two apply while the device is a guest's. An omitted one keeps its stored value.
      language: languageSchema.optional(),
      isNewsEnabled: z.boolean().optional(),
    }),
    response: z.object({
      id: idSchema,
      clubId: idSchema,
      platform: devicePlatformSchema,
      token: z.string(),
      language: languageSchema,
      isNewsEnabled: z.boolean(),
    }),
  }),
  getPushConfig: defineRoute({
    method: 'GET',
    path: '/push-config',
    summary: 'Read the VAPID public key that Android registers with; null without Web Push',
    access: 'public',
    response: z.object({ vapidPublicKey: z.string().nullable() }),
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
