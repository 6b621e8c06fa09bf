import { randomUUID } from 'node:crypto';

import { maxSeriesLength } from '@stickside/contract';

import { createFieldError } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { addLocalDays, countDaysBetween, getLocalDate } from '../../localDates';
import { replaceAssignments, replaceLocations } from '../activities/activityLinks';
import { defineActivityQuery, getActivity } from '../activities/activityQueries';
import type { ActivityRecord } from '../activities/activityRecord';
import { insertActivity } from '../activities/insertActivity';
import { notifyUpcoming } from '../activities/notifications/notifyUpcoming';
import {
  createTimeRange,
  getDurationMs,
  parseTimeRange,
  type TimeRange,
} from '../activities/timeRange';
import { authorizeTrainingTeam } from './authorizeTrainingTeam';

const selectSeries = defineActivityQuery<[clubId: string, seriesId: string]>(
  'selectSeries',
  'where club_id = $1 and series_id = $2 order by starts_at, id',
);

/** Returns the weekly repetitions that follow `first`, up to and including the day `repeatUntil`. */
function listRepetitions(first: TimeRange, repeatUntil: string, timeZone: string): TimeRange[] {
  const dayCount = countDaysBetween(getLocalDate(first.startsAt, timeZone), repeatUntil);
  const repetitionCount = Math.floor(dayCount / 7);
  if (dayCount < 0) throw createFieldError('repeatUntil', 'endBeforeStart');
  if (repetitionCount >= maxSeriesLength)
    throw createFieldError('repeatUntil', `tooMany:${maxSeriesLength}`);
  return Array.from({ length: repetitionCount }, (_item, index) =>
    createTimeRange(addLocalDays(first.startsAt, 7 * (index + 1), timeZone), getDurationMs(first)),
  );
}

async function saveTrainingLinks(
  context: RouteContext<'createTraining'>,
  ids: string[],
): Promise<void> {
  const { teamId, locationIds, trainerIds } = context.body;
  await replaceLocations(context, ids, locationIds);
  await replaceAssignments(context, ids, { role: 'trainer', teamId }, trainerIds);
}

export async function createTraining(
  context: RouteContext<'createTraining'>,
): Promise<ActivityRecord> {
  const { id = randomUUID(), teamId } = context.body;
  await authorizeTrainingTeam(context, teamId);
  const values = { id, type: 'training', teamId, ...parseTimeRange(context.body) } as const;
  const isInserted = await insertActivity(context, values);
  if (isInserted) await saveTrainingLinks(context, [id]);
  const training = await getActivity(context, 'training', id);
  if (isInserted) await notifyUpcoming(context, [training], 'created');
  return training;
}

export async function createTrainingSeries(
  context: RouteContext<'createTrainingSeries'>,
): Promise<ActivityRecord[]> {
  const { db, caller, body } = context;
  const { club, memberId } = caller;
  const { id = randomUUID(), teamId } = body;
  await authorizeTrainingTeam(context, teamId);
  const firstRange = parseTimeRange(body);
  const values = { type: 'training', teamId, seriesId: id } as const;
  const repetitions = listRepetitions(firstRange, body.repeatUntil, club.timeZone).map(range => ({
    ...values,
    ...range,
    id: randomUUID(),
    clubId: club.id,
    createdBy: memberId,
  }));

  const isInserted = await insertActivity(context, { ...values, ...firstRange, id });
  if (!isInserted) return selectSeries(db, club.id, id);
  if (repetitions.length > 0) await db.insertInto('activities').values(repetitions).execute();
  await saveTrainingLinks(context, [id, ...repetitions.map(repetition => repetition.id)]);

  const trainings = await selectSeries(db, club.id, id);
  await notifyUpcoming(context, trainings, 'created');
  return trainings;
}
