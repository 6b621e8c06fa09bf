import { sql } from 'kysely';

import type { RouteOutput, TrainingSummary } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { slicePage } from '../../db/paging';
import { isOnClubSchedule } from '../activities/records/activityFragments';
import {
  compareWithCursor,
  getActivityCursor,
  selectActivitySummaries,
} from '../activities/records/activityQueries';
import { buildTrainingSummary } from './buildTraining';

const pageSize = 1000;

/** Lists the trainings that start from `from` up to, not including, `to`. */
export async function listTrainings(
  context: CallerContext,
  { from, to, cursor }: { from: string; to: string; cursor?: string },
): Promise<RouteOutput<'listTrainings'>> {
  const trainings = await selectActivitySummaries(context)
    .where('type', '=', 'training')
    .where(compareWithCursor('>', cursor, new Date(from)))
    .where('startsAt', '<', new Date(to))
    .where(isOnClubSchedule(context.now))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(pageSize + 1))
    .execute();
  const { rows, nextCursor } = slicePage(trainings, pageSize, getActivityCursor);
  return { items: rows.map(training => buildTrainingSummary(context, training)), nextCursor };
}

export async function listSeriesTrainings(
  context: CallerContext,
  seriesId: string,
): Promise<TrainingSummary[]> {
  const trainings = await selectActivitySummaries(context)
    .where('seriesId', '=', seriesId)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return trainings.map(training => buildTrainingSummary(context, training));
}
