import type { ActivitySummary } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { getSeasonStart } from '../../localDates';
import { canReadActivity } from '../activities/permissions';
import { hasSide } from '../activities/records/activityFragments';
import {
  selectActivitySummaries,
  type ActivitySummaryRecord,
} from '../activities/records/activityQueries';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { selectSide } from '../activities/selectSide';

// A match moves from the schedule to the results when it ends or gets a score.

function buildTeamSummaries(
  context: CallerContext,
  teamId: string,
  activities: ActivitySummaryRecord[],
): ActivitySummary[] {
  const { caller } = context;
  return activities
    .filter(activity => canReadActivity(caller, activity))
    .map(activity => buildActivitySummary(context, activity, selectSide(caller, activity, teamId)));
}

export async function listTeamSchedule(
  context: CallerContext,
  teamId: string,
): Promise<ActivitySummary[]> {
  const activities = await selectActivitySummaries(context)
    .where(hasSide(teamId))
    .where('type', '<>', 'training')
    .where('endsAt', '>', context.now)
    .where('status', '<>', 'played')
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return buildTeamSummaries(context, teamId, activities);
}

export async function listTeamResults(
  context: CallerContext,
  teamId: string,
): Promise<ActivitySummary[]> {
  const seasonStart = getSeasonStart(context.now, context.club.timeZone);
  const matches = await selectActivitySummaries(context)
    .where(hasSide(teamId))
    .where('type', '=', 'match')
    .where(eb => eb('endsAt', '<=', context.now).or('status', '=', 'played'))
    .where('endsAt', '>', seasonStart)
    .where('startsAt', '>=', seasonStart)
    .orderBy('startsAt', 'desc')
    .orderBy('id')
    .execute();
  return buildTeamSummaries(context, teamId, matches);
}
