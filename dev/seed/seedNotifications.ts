import type { ChangeContext } from '@server/context';
import type { Transaction } from '@server/db/database';
import { recordMoves } from '@server/modules/activities/changes/recordMoves';
import { listFollowerNotices } from '@server/modules/activities/notifications/followerNotices';
import { listChangeNotices } from '@server/modules/activities/notifications/listChangeNotices';
import { sendActivityNotices } from '@server/modules/activities/notifications/sendActivityNotices';
import {
  listActivitiesById,
  selectActivities,
  type ActivityRecord,
} from '@server/modules/activities/records/activityQueries';
import { getClub } from '@server/modules/directory/clubQueries';
import { buildNewsNotification } from '@server/modules/news/newsChanges';
import { enqueueNotification } from '@server/modules/notifications/enqueueNotifications';
import { sendClubReminders } from '@server/modules/reminders/sendAutomaticReminders';

import { addMinutes, getDemoInstant, type DemoClub } from './DemoClub';
import { getMatchId } from './seedMatches';

interface PastChange {
  activityId: string;
  changedAt: Date;
  /** Returns the values that the change replaced. */
  getPreviousValues: (activity: ActivityRecord) => Partial<ActivityRecord>;
}

function listPastChanges(demo: DemoClub): PastChange[] {
  return [
    {
      activityId: getMatchId(demo, 'MO14-1', 0),
      changedAt: getDemoInstant(demo, -3, '11:02'),
      getPreviousValues: () => ({ tasks: [], assignments: [] }),
    },
    {
      activityId: getMatchId(demo, 'MO14-1', 4),
      changedAt: getDemoInstant(demo, -1, '15:05'),
      getPreviousValues: () => ({ status: 'scheduled' }),
    },
    {
      activityId: getMatchId(demo, 'JO16-1', 0),
      changedAt: addMinutes(demo.now, -168),
      getPreviousValues: () => ({ assignments: [] }),
    },
    {
      activityId: getMatchId(demo, 'MO14-1', 0),
      changedAt: addMinutes(demo.now, -12),
      getPreviousValues: ({ startsAt, endsAt }) => ({
        startsAt: addMinutes(startsAt, 45),
        endsAt: addMinutes(endsAt, 45),
      }),
    },
  ];
}

async function notifyOfChange(context: ChangeContext, change: PastChange): Promise<void> {
  const now = change.changedAt;
  const edits = (await listActivitiesById(context, [change.activityId])).map(after => ({
    before: { ...after, ...change.getPreviousValues(after) },
    after,
  }));
  const notices = edits.flatMap(edit => listChangeNotices(edit, now));
  await recordMoves({ ...context, now }, edits);
  await sendActivityNotices({ ...context, now }, notices);
}

/** One team includes its trainings, so that a reminder is due on most days of the week. */
async function sendPastReminders(context: ChangeContext, demo: DemoClub): Promise<void> {
  await context.db
    .updateTable('teams')
    .set({ reminderScope: 'all' })
    .where(eb => eb.and({ clubId: demo.clubId, name: 'MO14-1' }))
    .execute();
  await sendClubReminders({ ...context, now: getDemoInstant(demo, -1, '18:00') });
}

async function notifyOfLatestResult(context: ChangeContext, teamId: string): Promise<void> {
  const match = await selectActivities(context)
    .where(eb => eb.and({ teamId, status: 'played' }))
    .orderBy('startsAt', 'desc')
    .executeTakeFirstOrThrow();
  const now = match.endsAt;
  await sendActivityNotices({ ...context, now }, listFollowerNotices([], [match], now));
}

/** Fills the inboxes with the news, a result, some changes and yesterday's reminders. Those of the last hours are unread. */
export async function seedNotifications(demo: DemoClub<Transaction>): Promise<void> {
  const { db, clubId, now } = demo;
  const context = { db, now, club: await getClub(db, clubId) };
  const news = await db.selectFrom('newsItems').selectAll().where('clubId', '=', clubId).execute();
  for (const item of news) {
    const notification = buildNewsNotification(context.club, item);
    await enqueueNotification({ ...context, now: item.publishedAt }, notification);
  }
  for (const change of listPastChanges(demo)) await notifyOfChange(context, change);
  await sendPastReminders(context, demo);
  await notifyOfLatestResult(context, demo.getId('Dames 1'));
  await db.deleteFrom('pendingNotifications').where('clubId', '=', clubId).execute();
  await db
    .updateTable('inboxEntries')
    .set({ isRead: true })
    .where('memberId', 'in', db.selectFrom('members').select('id').where('clubId', '=', clubId))
    .where('createdAt', '<', addMinutes(now, -180))
    .execute();
}
