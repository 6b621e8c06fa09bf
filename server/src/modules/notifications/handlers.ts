import type { notificationRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/legacyContext';
import { getNotificationSettings, updateNotificationSettings } from './notificationSettings';
import { registerDevice } from './registerDevice';

export const notificationHandlers: RouteHandlers<typeof notificationRoutes> = {
  registerDevice,
  getPushConfig: ({ config }) => Promise.resolve({ vapidPublicKey: config.vapidPublicKey ?? null }),
  getNotificationSettings,
  updateNotificationSettings,
};
