import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { replaceAssignments, replaceLocations } from '../activities/changes/activityWrites';
import { listActivitiesById, type ActivityRecord } from '../activities/records/activityQueries';
import { getTrainingTeamId } from './buildTraining';
import { authorizeTrainingTeam, insertRepetitions } from './createTrainings';
import {
  countWeeksBetween,
  getSchedule,
  listWeekCounts,
  type TrainingSchedule,
} from './seriesSchedule';

/**
 * Deletes or appends trainings, so that the series of `selected` ends on `repeatUntil`, or for null
 * with `selected`. Returns the trainings that then follow it.
 */
export async function resizeSeries(
  context: MemberContext<Transaction>,
  selected: ActivityRecord,
  following: TrainingSchedule[],
  repeatUntil: string | null,
): Promise<TrainingSchedule[]> {
  const { db, club } = context;
  const teamId = getTrainingTeamId(selected);
  await authorizeTrainingTeam(context, teamId);
  const weekCounts = repeatUntil
    ? listWeekCounts(selected.startsAt, repeatUntil, club.timeZone)
    : [];
  const getWeekCount = (training: TrainingSchedule): number =>
    countWeeksBetween(getSchedule(selected), training);

  const removedIds = following
    .filter(training => getWeekCount(training) > weekCounts.length)
    .map(({ id }) => id);
  await db.deleteFrom('activities').where('id', '=', matchAnyId(removedIds)).execute();

  const series = {
    seriesId: selected.seriesId ?? selected.id,
    seriesIndex: selected.seriesIndex ?? 0,
  };
  await db.updateTable('activities').set(series).where('id', '=', selected.id).execute();
  const addedIds = await insertRepetitions(
    context,
    { ...selected, ...series, teamId },
    weekCounts.slice(Math.max(0, ...following.map(getWeekCount))),
  );
  const { locationIds, trainerIds } = getSchedule(selected);
  await replaceLocations(context, addedIds, locationIds);
  await replaceAssignments(
    context,
    [selected.id, ...addedIds],
    { role: 'trainer', teamId },
    trainerIds,
  );
  return [
    ...following.filter(({ id }) => !removedIds.includes(id)),
    ...(await listActivitiesById(context, addedIds)).map(getSchedule),
  ];
}
