import { z } from 'zod';

import { idSchema, instantSchema } from '../core/fields';

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/**
 * A notification's `data`: the screen to open. `id` is the team's for `conversation`, `duties` and `pot`,
 * and the club's for `reportedMessages` and for `agenda`, which represents a change to several activities.
 */
export const notificationTargetSchema = z.object({
  type: z.enum([
    'news',
    'match',
    'training',
    'event',
    'conversation',
    'duties',
    'pot',
    'member',
    'agenda',
    'reportedMessages',
  ]),
  id: idSchema,
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Whether each kind of notification is enabled. */
export const notificationSettingsSchema = z.object({
  news: z.boolean(),
  activityChange: z.boolean(),
  duty: z.boolean(),
  reminder: z.boolean(),
  message: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export type NotificationKind = keyof NotificationSettings;
export const notificationKinds: NotificationKind[] = notificationSettingsSchema.keyof().options;

/** What a notification reports, where `kind` and `data.type` do not determine it. */
const notificationTopicSchema = z.enum([
  'cancellation',
  'time',
  'location',
  'refereeing',
  'result',
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

/** The inbox keeps a notification for this many days. */
export const inboxDayCount = 30;

export const inboxPageSize = 100;

export const inboxEntrySchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  data: notificationTargetSchema,
  isRead: z.boolean(),
  kind: z.enum([...notificationSettingsSchema.keyof().options, 'account']),
  topic: notificationTopicSchema.nullable(),
  createdAt: instantSchema,
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;
