import { expressionBuilder, sql } from 'kysely';

import { activityTypeSchema } from '@stickside/contract';

import type { BaseContext, ChangeContext, ClubContext } from '../../context';
import type { DB } from '../../db/tables';
import { addLocalDays, getDayStart, getLocalDate, getRelativeDate } from '../../localDates';

/** Without a deadline, an answer's reminder is due this many days before its activity. */
const leadDayCount = 3;

/** One missing answer or one duty of `memberId`. */
export interface Reminder {
  type: 'answer' | 'referee' | 'task';
  activityId: string;
  memberId: string;
  name: string;
  taskTitle?: string | null;
}

/** Matches the activities that start no later than the date `dayCount` days from today. */
function startsWithinDays({ club: { timeZone }, now }: ClubContext, dayCount: number) {
  const eb = expressionBuilder<DB, 'activities'>();
  return eb.and([
    // The index on (clubId, type, startsAt) needs a condition on `type`.
    eb('activities.type', 'in', activityTypeSchema.options),
    eb('startsAt', '<', getDayStart(addLocalDays(now, dayCount + 1, timeZone), timeZone)),
  ]);
}

function selectFutureActivities({ db, club, now }: ClubContext) {
  return db
    .selectFrom('activities')
    .where('activities.clubId', '=', club.id)
    .where('activities.status', '=', 'scheduled')
    .where('activities.startsAt', '>', now);
}

/** Returns false when the club has had its run today. A concurrent call waits for this transaction. */
export async function claimRun(context: ChangeContext): Promise<boolean> {
  const localDate = getRelativeDate(context, 0);
  const run = await context.db
    .insertInto('reminderRuns')
    .values({ clubId: context.club.id, localDate })
    .onConflict(conflict =>
      conflict
        .column('clubId')
        .doUpdateSet({ localDate })
        .where('reminderRuns.localDate', '<', localDate),
    )
    .returning('clubId')
    .executeTakeFirst();
  return run !== undefined;
}

/** Whether the `reminderScope` of the current side includes the current row of `activities`. */
const isInReminderScope = expressionBuilder<DB, 'activities' | 'participations'>()
  .selectFrom('teams')
  .select(eb =>
    eb('reminderScope', '=', 'all')
      .or(eb('reminderScope', '=', 'matchesAndEvents').and('activities.type', '<>', 'training'))
      .as('isIncluded'),
  )
  .whereRef('teams.id', '=', 'participations.teamId')
  .$asScalar();

/**
 * Selects the members who have not answered the current row of `activities`: on the sides whose
 * `reminderScope` includes it, or in the whole club for a club event with a deadline from `today`.
 */
function selectUnansweredMembers(today: string) {
  const activity = expressionBuilder<DB, 'activities'>();
  const clubMembers = activity
    .selectFrom('clubParticipations')
    .select('memberId')
    .whereRef('activityId', '=', 'activities.id')
    .where('state', '=', 'unknown')
    .where('activities.answerDeadline', '>=', today);
  return activity
    .selectFrom('participations')
    .select('memberId')
    .whereRef('activityId', '=', 'activities.id')
    .where(eb => eb.and({ state: 'unknown', isFormer: false, isOptional: false }))
    .where(isInReminderScope)
    .union(clubMembers);
}

/** A reminder stays due after its day, for an activity or a participant that was added or moved since. */
function selectDueAnswers(context: ClubContext) {
  const today = getRelativeDate(context, 0);
  return selectFutureActivities(context)
    .crossJoinLateral(selectUnansweredMembers(today).as('participant'))
    .select(['activities.id', 'localDate', 'memberId'])
    .where(eb =>
      eb.or([
        eb.between('answerDeadline', today, getRelativeDate(context, 1)),
        eb.and([
          eb('answerDeadline', 'is', null).or('answerDeadline', '<', today),
          startsWithinDays(context, leadDayCount),
        ]),
      ]),
    );
}

/** Records and returns the due reminders of the members who have had no automatic one for their activity. */
export function claimAnswerReminders(context: ChangeContext): Promise<Reminder[]> {
  const { db, now } = context;
  return db
    .with('reminder', creator =>
      creator
        .insertInto('answerReminders')
        .columns(['activityId', 'localDate', 'memberId', 'remindedAt', 'hasAutomaticReminder'])
        .expression(
          selectDueAnswers(context).select(eb => [
            eb.val(now).as('remindedAt'),
            eb.lit(true).as('hasAutomaticReminder'),
          ]),
        )
        .onConflict(conflict =>
          conflict
            .columns(['activityId', 'localDate', 'memberId'])
            .doUpdateSet({ remindedAt: now, hasAutomaticReminder: true })
            .where('answerReminders.hasAutomaticReminder', '=', false),
        )
        .returning(['activityId', 'memberId']),
    )
    .selectFrom('reminder')
    .innerJoin('members', 'members.id', 'reminder.memberId')
    .select([sql.lit('answer' as const).as('type'), 'activityId', 'memberId', 'name'])
    .where('members.status', '=', 'active')
    .orderBy('name')
    .execute();
}

/** Selects the refereeing duties and unfinished tasks of the current row of `activities`. */
function selectDuties() {
  const activity = expressionBuilder<DB, 'activities'>();
  const tasks = activity
    .selectFrom('tasks')
    .select(eb => [
      sql.lit<Reminder['type']>('task').as('type'),
      eb.ref('assigneeId').$notNull().as('memberId'),
      'tasks.title as taskTitle',
    ])
    .whereRef('activityId', '=', 'activities.id')
    .where('tasks.state', 'in', ['assigned', 'accepted']);
  return activity
    .selectFrom('activityAssignments')
    .select([
      sql.lit<Reminder['type']>('referee').as('type'),
      'memberId',
      sql.lit<string | null>(null).as('taskTitle'),
    ])
    .whereRef('activityId', '=', 'activities.id')
    .where('role', '=', 'referee')
    .union(tasks);
}

/** Lists tomorrow's duties, except of holders who are away and have not answered present since. */
export function listDutyReminders(context: ClubContext): Promise<Reminder[]> {
  return selectFutureActivities(context)
    .where(startsWithinDays(context, 1))
    .where('activities.localDate', '=', getRelativeDate(context, 1))
    .crossJoinLateral(selectDuties().as('duty'))
    .innerJoin('members', 'members.id', 'duty.memberId')
    .leftJoin('absenceDays as absence', join =>
      join
        .onRef('absence.memberId', '=', 'duty.memberId')
        .onRef('absence.localDate', '=', 'activities.localDate'),
    )
    .select(['duty.type', 'activities.id as activityId', 'duty.memberId', 'name', 'taskTitle'])
    .where(eb => {
      const laterAnswers = eb
        .selectFrom('attendance')
        .select('attendance.id')
        .whereRef('attendance.activityId', '=', 'activities.id')
        .whereRef('attendance.localDate', '=', 'activities.localDate')
        .whereRef('attendance.memberId', '=', 'duty.memberId')
        .whereRef('attendance.answeredAt', '>=', 'absence.declaredAt')
        .where('attendance.state', '=', 'present');
      return eb('absence.memberId', 'is', null).or(eb.exists(laterAnswers));
    })
    .orderBy('name')
    .orderBy('taskTitle')
    .execute();
}

/** Deletes the records of the dates that have ended in every time zone. */
export async function deleteExpiredReminders({ db, now }: BaseContext): Promise<void> {
  const yesterday = getLocalDate(addLocalDays(now, -1, 'UTC'), 'UTC');
  for (const table of ['answerReminders', 'reportedDropouts'] as const) {
    await db.deleteFrom(table).where('localDate', '<', yesterday).execute();
  }
}
