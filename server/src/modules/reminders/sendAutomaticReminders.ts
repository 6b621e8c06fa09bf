import fastq from 'fastq';

import type { Club } from '@stickside/contract';

import type { BaseContext, ChangeContext } from '../../context';
import { runInTransaction } from '../../db/database';
import { setLocalHour } from '../../localDates';
import { listActivitiesById } from '../activities/records/activityQueries';
import { listClubs } from '../directory/clubQueries';
import { enqueueNotifications } from '../notifications/enqueueNotifications';
import { buildReminderContent, listReminderSubjects } from './reminderContent';
import { claimAnswerReminders, claimRun, listDutyReminders } from './reminderQueries';

// Hours in the club's time zone. A run that an outage delays past `endHour` is skipped.
const startHour = 18;
const endHour = 21;

/** One club's texts are built while PostgreSQL runs the statements of the others. */
const maxConcurrentClubCount = 3;

function isInSendWindow({ timeZone }: Club, now: Date): boolean {
  return (
    setLocalHour(now, startHour, timeZone) <= now && now < setLocalHour(now, endHour, timeZone)
  );
}

/** Sends each member one notification with their family's due reminders, unless the club has had its run today. */
export async function sendClubReminders(context: ChangeContext): Promise<void> {
  const { club, now } = context;
  if (!(await claimRun(context))) return;
  const reminders = [
    ...(await listDutyReminders(context)),
    ...(await claimAnswerReminders(context)),
  ];
  const activityIds = new Set(reminders.map(reminder => reminder.activityId));
  const activities = await listActivitiesById(context, [...activityIds]);
  const pushExpiresAt = setLocalHour(now, endHour, club.timeZone);
  await enqueueNotifications(context, listReminderSubjects(activities, reminders), subjects => ({
    ...buildReminderContent(club, subjects),
    pushExpiresAt,
  }));
}

/** Runs each club in its own transaction, so that a failure in one does not affect the others. */
export async function sendAutomaticReminders(context: BaseContext): Promise<void> {
  const clubs = await listClubs(context.db);
  const failures: string[] = [];
  const queue = fastq.promise(async (club: Club) => {
    try {
      await runInTransaction({ ...context, club }, sendClubReminders);
    } catch (error) {
      failures.push(`club ${club.id}: ${String(error)}`);
    }
  }, maxConcurrentClubCount);
  const dueClubs = clubs.filter(club => isInSendWindow(club, context.now));
  await Promise.all(dueClubs.map(club => queue.push(club)));
  if (failures.length > 0) throw new Error(`sendClubReminders failed for ${failures.join('; ')}`);
}
