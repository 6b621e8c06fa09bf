import { agendaDayCount, type ActivitySummary, type RouteOutput } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { addLocalDays, getDayStart, getSeasonStart } from '../../localDates';
import { canReadActivity } from '../activities/permissions';
import { hasSide } from '../activities/records/activityFragments';
import {
  selectActivitySummaries,
  type ActivitySummaryRecord,
} from '../activities/records/activityQueries';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { selectSide } from '../activities/selectSide';
import { getTeamPage } from './teamDetail';

/** Includes the previous training on today's weekday. */
const pastTrainingDayCount = 7;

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

/** Excludes a match that has ended or has a score, which `listTeamResults` returns. */
async function listUpcomingActivities(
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

async function listTeamTrainings(
  context: CallerContext,
  teamId: string,
): Promise<ActivitySummary[]> {
  const { timeZone } = context.club;
  const todayStart = getDayStart(context.now, timeZone);
  const from = addLocalDays(todayStart, -pastTrainingDayCount, timeZone);
  const trainings = await selectActivitySummaries(context)
    .where(eb => eb.and({ teamId, type: 'training' }))
    .where('endsAt', '>', from)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', addLocalDays(todayStart, agendaDayCount + 1, timeZone))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return buildTeamSummaries(context, teamId, trainings);
}

export async function getTeamSchedule(
  context: CallerContext,
  teamId: string,
): Promise<RouteOutput<'getTeamSchedule'>> {
  const [page, trainings] = await Promise.all([
    getTeamPage(context, teamId, listUpcomingActivities),
    listTeamTrainings(context, teamId),
  ]);
  return { ...page, trainings };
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
