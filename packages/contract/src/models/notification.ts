import { z } from 'zod';

import { idSchema } from '../core/fields';

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/**
 * A notification's `data`: what a tap opens. `id` is the team's for `conversation`, and the club's
 * for `agenda`, which stands for a change to several activities.
 */
export const notificationTargetSchema = z.object({
  type: z.enum(['news', 'match', 'training', 'event', 'conversation', 'agenda']),
  id: idSchema,
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
