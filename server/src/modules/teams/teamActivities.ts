import type { ClubContext, RouteResult } from '../../http/legacyContext';
import { getSeasonStart } from '../../localDates';
import { defineActivityListQuery } from '../activities/activityQueries';
import type { ActivityRecord } from '../activities/activityRecord';
import { buildActivitySummary } from '../activities/buildActivitySummary';
import { canReadActivity } from '../activities/permissions';
import { selectSide } from '../activities/selectSide';
import { getTeamDetail } from './teamDetail';

type TeamActivities = RouteResult<'getTeamSchedule'>;

const teamConditionSql = 'club_id = $1 and (team_id = $2 or opponent_team_id = $2)';

// A match moves from the schedule to the results when it ends or gets a score.
const selectTeamSchedule = defineActivityListQuery<[teamId: string, now: Date]>(
  'selectTeamSchedule',
  `where ${teamConditionSql} and type <> 'training' and ends_at > $3 and status <> 'played'
  order by starts_at, id`,
);

const selectTeamResults = defineActivityListQuery<[teamId: string, now: Date, seasonStart: Date]>(
  'selectTeamResults',
  `where ${teamConditionSql} and type = 'match' and (ends_at <= $3 or status = 'played')
    and ends_at > $4 and starts_at >= $4
  order by starts_at desc, id`,
);

async function buildTeamActivities(
  context: ClubContext,
  teamId: string,
  activitiesPromise: Promise<ActivityRecord[]>,
): Promise<TeamActivities> {
  const { caller } = context;
  const [team, activities] = await Promise.all([getTeamDetail(context, teamId), activitiesPromise]);
  const items = activities
    .filter(activity => canReadActivity(caller, activity))
    .map(activity => buildActivitySummary(caller, activity, selectSide(caller, activity, teamId)));
  return { team, items };
}

export function getTeamSchedule(context: ClubContext, teamId: string): Promise<TeamActivities> {
  return buildTeamActivities(context, teamId, selectTeamSchedule(context, teamId, context.now));
}

export function getTeamResults(context: ClubContext, teamId: string): Promise<TeamActivities> {
  const { caller, now } = context;
  const seasonStart = getSeasonStart(now, caller.club.timeZone);
  const matchesPromise = selectTeamResults(context, teamId, now, seasonStart);
  return buildTeamActivities(context, teamId, matchesPromise);
}
