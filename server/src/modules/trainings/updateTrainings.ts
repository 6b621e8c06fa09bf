import type { RouteContext } from '../../http/legacyContext';
import { addLocalDays, countDaysBetween } from '../../localDates';
import { replaceAssignments, replaceLocations } from '../activities/activityLinks';
import { getActivity } from '../activities/activityQueries';
import type { ActivityRecord } from '../activities/activityRecord';
import { selectActivitiesById } from '../activities/lockActivities';
import { notifyOncePerMember } from '../activities/notifications/audiences';
import { buildChangeNotifications } from '../activities/notifications/buildChangeNotifications';
import { assertEditable } from '../activities/permissions';
import { createTimeRange, getDurationMs, mergeTimeRange } from '../activities/timeRange';
import { authorizeTrainingTeam } from './authorizeTrainingTeam';
import { getTrainingTeamId } from './buildTraining';
import { lockTrainings } from './lockTrainings';

type Context = RouteContext<'updateTraining'>;

/** Gives each training the new wall-clock time of `selected`, at the same distance in days from it. */
async function saveTimes(
  { db, caller, body }: Context,
  selected: ActivityRecord,
  trainings: ActivityRecord[],
): Promise<void> {
  const range = mergeTimeRange(selected, body);
  for (const { id, localDate } of trainings) {
    const dayCount = countDaysBetween(selected.localDate, localDate);
    const startsAt = addLocalDays(range.startsAt, dayCount, caller.club.timeZone);
    await db
      .updateTable('activities')
      .set(createTimeRange(startsAt, getDurationMs(range)))
      .where('id', '=', id)
      .execute();
  }
}

async function transferToTeam(context: Context, ids: string[], teamId: string): Promise<void> {
  const { db } = context;
  await authorizeTrainingTeam(context, teamId);
  await db.updateTable('activities').set({ teamId }).where('id', 'in', ids).execute();
  await db
    .updateTable('activityAssignments')
    .set({ teamId })
    .where('activityId', 'in', ids)
    .execute();
}

/** Notifies each person of the earliest changed training that concerns them. */
async function notifyChanges(context: Context, previousTrainings: ActivityRecord[]): Promise<void> {
  const ids = previousTrainings.map(({ id }) => id);
  const savedTrainings = await selectActivitiesById(context.db, context.caller.club.id, ids);
  const notifications = previousTrainings.flatMap((before, index) => {
    const after = savedTrainings.find(({ id }) => id === before.id) ?? before;
    return buildChangeNotifications(context, before, after, { isSeries: index < ids.length - 1 });
  });
  await notifyOncePerMember(context, notifications);
}

export async function updateTrainings(context: Context): Promise<ActivityRecord> {
  const { caller, params, body } = context;
  const trainings = await lockTrainings(context, params.id, body.scope);
  assertEditable(caller, trainings);
  const [selected] = trainings;
  const ids = trainings.map(({ id }) => id);
  const teamId = body.teamId ?? getTrainingTeamId(selected);

  if (teamId !== selected.teamId) await transferToTeam(context, ids, teamId);
  if (body.startsAt ?? body.endsAt) await saveTimes(context, selected, trainings);
  await replaceLocations(context, ids, body.locationIds);
  await replaceAssignments(context, ids, { role: 'trainer', teamId }, body.trainerIds);
  await notifyChanges(context, trainings);
  return getActivity(context, 'training', selected.id);
}
