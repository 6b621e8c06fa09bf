import { slicePage } from '../../db/paging';
import type { RouteContext, RouteResult } from '../../http/legacyContext';
import { getActivityCursor, parseStartCursor } from '../activities/activityPaging';
import { defineActivityListQuery } from '../activities/activityQueries';
import { hasOnlyArchivedTeamsSql } from '../activities/archivedTeams';
import { buildTrainingSummary } from './buildTraining';

const pageSize = 1000;

const selectTrainings = defineActivityListQuery<
  [afterStart: Date, afterId: string, to: Date, now: Date]
>(
  'selectTrainings',
  `where club_id = $1 and type = 'training' and (starts_at, id) > ($2, $3) and starts_at < $4
    and (ends_at <= $5 or not ${hasOnlyArchivedTeamsSql})
  order by starts_at, id limit ${pageSize + 1}`,
);

export async function listTrainings(
  context: RouteContext<'listTrainings'>,
): Promise<RouteResult<'listTrainings'>> {
  const { caller, now, query } = context;
  const { instant, id } = parseStartCursor(query.cursor, new Date(query.from));
  const trainings = await selectTrainings(context, instant, id, new Date(query.to), now);
  const { rows, nextCursor } = slicePage(trainings, pageSize, getActivityCursor);
  return { items: rows.map(training => buildTrainingSummary(caller, training)), nextCursor };
}
