import { randomUUID } from 'node:crypto';

import {
  canPlanTrainings,
  maxSeriesLength,
  type TrainingInput,
  type TrainingSeriesInput,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed, createFieldError } from '../../errors';
import { addLocalDays, countDaysBetween, getLocalDate } from '../../localDates';
import {
  insertActivity,
  replaceAssignments,
  replaceLocations,
} from '../activities/changes/activityWrites';
import { applyActivityChanges } from '../activities/changes/applyActivityChanges';
import { pairActivities } from '../activities/records/ActivityChange';
import { listActivitiesById } from '../activities/records/activityQueries';
import {
  createTimeRange,
  getDurationMs,
  parseTimeRange,
  type TimeRange,
} from '../activities/records/timeRange';
import { assertActiveTeam } from '../directory/teamQueries';

/** Throws unless the caller may add a training to the schedule of `teamId`. */
export async function authorizeTrainingTeam(context: MemberContext, teamId: string): Promise<void> {
  await assertActiveTeam(context, teamId);
  assertAllowed(canPlanTrainings(context.caller, teamId), `plan trainings for team ${teamId}`);
}

/** Returns the weekly repetitions that follow `first`, up to and including the date `repeatUntil`. */
function listRepetitions(first: TimeRange, repeatUntil: string, timeZone: string): TimeRange[] {
  const dayCount = countDaysBetween(getLocalDate(first.startsAt, timeZone), repeatUntil);
  const repetitionCount = Math.floor(dayCount / 7);
  if (dayCount < 0) throw createFieldError('repeatUntil', 'endBeforeStart');
  if (repetitionCount >= maxSeriesLength) {
    throw createFieldError('repeatUntil', `tooMany:${maxSeriesLength}`);
  }
  return Array.from({ length: repetitionCount }, (_item, index) =>
    createTimeRange(addLocalDays(first.startsAt, 7 * (index + 1), timeZone), getDurationMs(first)),
  );
}

/** Links the locations and trainers of the inserted trainings `ids`, and applies their creation. */
async function completeTrainings(
  context: MemberContext<Transaction>,
  ids: string[],
  { teamId, locationIds, trainerIds }: TrainingInput,
): Promise<void> {
  await replaceLocations(context, ids, locationIds);
  await replaceAssignments(context, ids, { role: 'trainer', teamId }, trainerIds);
  await applyActivityChanges(context, pairActivities([], await listActivitiesById(context, ids)));
}

/** Creates a training and returns its id. A retry changes nothing. */
export async function createTraining(
  context: MemberContext<Transaction>,
  input: TrainingInput,
): Promise<string> {
  const { id = randomUUID(), teamId } = input;
  await authorizeTrainingTeam(context, teamId);
  const isInserted = await insertActivity(context, {
    id,
    type: 'training',
    teamId,
    ...parseTimeRange(input),
  });
  if (isInserted) await completeTrainings(context, [id], input);
  return id;
}

/** Creates weekly trainings and returns their `seriesId`. A retry changes nothing. */
export async function createTrainingSeries(
  context: MemberContext<Transaction>,
  input: TrainingSeriesInput,
): Promise<string> {
  const { db, club, caller } = context;
  const { id = randomUUID(), teamId } = input;
  await authorizeTrainingTeam(context, teamId);
  const firstRange = parseTimeRange(input);
  const values = { type: 'training', teamId, seriesId: id } as const;
  const repetitions = listRepetitions(firstRange, input.repeatUntil, club.timeZone).map(range => ({
    ...values,
    ...range,
    id: randomUUID(),
    clubId: club.id,
    createdBy: caller.memberId,
  }));

  const isInserted = await insertActivity(context, { ...values, ...firstRange, id });
  if (!isInserted) return id;
  if (repetitions.length > 0) await db.insertInto('activities').values(repetitions).execute();
  await completeTrainings(context, [id, ...repetitions.map(repetition => repetition.id)], input);
  return id;
}
