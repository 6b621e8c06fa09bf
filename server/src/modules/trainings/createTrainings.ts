import { randomUUID } from 'node:crypto';

import {
  canPlanTrainings,
  type TrainingInput,
  type TrainingSeriesInput,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed } from '../../errors';
import {
  insertActivity,
  replaceAssignments,
  replaceLocations,
} from '../activities/changes/activityWrites';
import { applyActivityChanges } from '../activities/changes/applyActivityChanges';
import { pairActivities } from '../activities/records/ActivityChange';
import { listActivitiesById } from '../activities/records/activityQueries';
import { addWeeks, parseTimeRange, type TimeRange } from '../activities/records/timeRange';
import { assertActiveTeam } from '../directory/teamQueries';
import { listWeekCounts } from './seriesSchedule';

/** Throws unless the caller may add a training to the schedule of `teamId`. */
export async function authorizeTrainingTeam(context: MemberContext, teamId: string): Promise<void> {
  await assertActiveTeam(context, teamId);
  assertAllowed(canPlanTrainings(context.caller, teamId), `plan trainings for team ${teamId}`);
}

/** Inserts a training for each of `weekCounts` weeks after `first`, and returns their ids. */
export async function insertRepetitions(
  { db, club, caller }: MemberContext<Transaction>,
  first: TimeRange & { teamId: string; seriesId: string; seriesIndex: number },
  weekCounts: number[],
): Promise<string[]> {
  const rows = weekCounts.map(weekCount => ({
    ...addWeeks(first, weekCount, club.timeZone),
    id: randomUUID(),
    type: 'training' as const,
    clubId: club.id,
    teamId: first.teamId,
    seriesId: first.seriesId,
    seriesIndex: first.seriesIndex + weekCount,
    createdBy: caller.memberId,
  }));
  if (rows.length > 0) await db.insertInto('activities').values(rows).execute();
  return rows.map(row => row.id);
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
  const { id = randomUUID(), teamId, repeatUntil } = input;
  await authorizeTrainingTeam(context, teamId);
  const first = { ...parseTimeRange(input), id, teamId, seriesId: id, seriesIndex: 0 };
  const weekCounts = listWeekCounts(first.startsAt, repeatUntil, context.club.timeZone);

  const isInserted = await insertActivity(context, { ...first, type: 'training' });
  if (!isInserted) return id;
  const repetitionIds = await insertRepetitions(context, first, weekCounts);
  await completeTrainings(context, [id, ...repetitionIds], input);
  return id;
}
