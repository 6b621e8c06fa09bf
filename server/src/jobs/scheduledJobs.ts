import { devicePlatformSchema } from '@stickside/contract';

import type { BaseContext } from '../context';
import { deleteExpiredAuditEntries } from '../modules/audit/auditEntries';
import { deleteExpiredSessions } from '../modules/auth/sessions';
import { deleteUnusedFiles } from '../modules/files/deleteUnusedFiles';
import { addInvitationJob } from '../modules/invitations/sendNextInvitation';
import { fanOutNotifications } from '../modules/notifications/fanOutNotifications';
import { deleteExpiredNotifications } from '../modules/notifications/inboxMaintenance';
import { addFanOutJob, addSendJob } from '../modules/notifications/pushJobs';
import { deleteExpiredReminders } from '../modules/reminders/reminderQueries';
import { sendAutomaticReminders } from '../modules/reminders/sendAutomaticReminders';

interface ScheduledJob {
  /** The task identifier, which queued jobs store. */
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  maxAttempts: number;
  run: (context: BaseContext) => Promise<void>;
}

async function processPendingNotifications({ db }: BaseContext): Promise<void> {
  if (await fanOutNotifications(db)) await addFanOutJob(db);
  for (const platform of devicePlatformSchema.options) await addSendJob(db, platform);
}

export async function deleteExpiredRows(context: BaseContext): Promise<void> {
  const { db, now } = context;
  await db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('rateLimits').where('windowEndsAt', '<=', now).execute();
  await deleteExpiredAuditEntries(context);
  await deleteExpiredSessions(context);
  await deleteExpiredNotifications(context);
  await deleteExpiredReminders(context);
  await deleteUnusedFiles(context);
}

/** One instance runs each job at each time in its `schedule`. */
export const scheduledJobs: ScheduledJob[] = [
  // `addFanOutJob` also queues it on demand. The schedule resumes the work of a crashed instance.
  {
    name: 'fanOutNotifications',
    schedule: '* * * * *',
    maxAttempts: 1,
    run: processPendingNotifications,
  },
  // 18:00 differs between clubs' time zones, and the next minute repeats a failed or missed run.
  {
    name: 'sendAutomaticReminders',
    schedule: '* * * * *',
    maxAttempts: 1,
    run: sendAutomaticReminders,
  },
  // Resumes the invitations that wait for the next minute's quota, or for a retry.
  { name: 'resumeInvitations', schedule: '* * * * *', maxAttempts: 1, run: addInvitationJob },
  { name: 'deleteExpiredRows', schedule: '17 * * * *', maxAttempts: 3, run: deleteExpiredRows },
];
