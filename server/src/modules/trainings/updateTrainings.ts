import type { NonEmptyArray, TrainingChanges } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { addLocalDays, countDaysBetween } from '../../localDates';
import { replaceAssignments, replaceLocations } from '../activities/changes/activityWrites';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import type { ActivityRecord } from '../activities/records/activityQueries';
import {
  createTimeRange,
  getDurationMs,
  mergeTimeRange,
  type TimeRange,
} from '../activities/records/timeRange';
import { getTrainingTeamId } from './buildTraining';
import { authorizeTrainingTeam } from './createTrainings';
import { lockEditableTrainings } from './lockEditableTrainings';

/** Gives each training the wall-clock times of `range`, at its own distance in days from the first. */
async function saveTimes(
  { db, club }: ClubContext<Transaction>,
  trainings: NonEmptyArray<ActivityRecord>,
  range: TimeRange,
): Promise<void> {
  for (const { id, localDate } of trainings) {
    const dayCount = countDaysBetween(trainings[0].localDate, localDate);
    const startsAt = addLocalDays(range.startsAt, dayCount, club.timeZone);
    await db
      .updateTable('activities')
      .set(createTimeRange(startsAt, getDurationMs(range)))
      .where('id', '=', id)
      .execute();
  }
}

async function transferToTeam(
  context: MemberContext<Transaction>,
  ids: string[],
  teamId: string,
): Promise<void> {
  const { db } = context;
  await authorizeTrainingTeam(context, teamId);
  await db.updateTable('activities').set({ teamId }).where('id', '=', matchAnyId(ids)).execute();
  await db
    .updateTable('activityAssignments')
    .set({ teamId })
    .where('activityId', '=', matchAnyId(ids))
    .execute();
}

export async function updateTrainings(
  context: MemberContext<Transaction>,
  id: string,
  changes: TrainingChanges,
): Promise<void> {
  const trainings = await lockEditableTrainings(context, id, changes.scope);
  const [selected] = trainings;
  const ids = trainings.map(training => training.id);
  const teamId = changes.teamId ?? getTrainingTeamId(selected);

  if (teamId !== selected.teamId) await transferToTeam(context, ids, teamId);
  if (changes.startsAt ?? changes.endsAt)
    await saveTimes(context, trainings, mergeTimeRange(selected, changes));
  await replaceLocations(context, ids, changes.locationIds);
  await replaceAssignments(context, ids, { role: 'trainer', teamId }, changes.trainerIds);
  await applySavedChanges(context, trainings);
}
