import { isUpcoming, type TeamTasks } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { getSeasonRange } from '../../localDates';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { selectSide } from '../activities/selectSide';
import { getAudienceTeam } from '../directory/teamQueries';
import { listReadableTasks } from '../tasks/buildTask';
import { listTeamFamilies } from './listTeamFamilies';
import { listTeamActivities } from './rotaQueries';

export async function listTeamTasks(context: MemberContext, teamId: string): Promise<TeamTasks> {
  const { club, caller, now } = context;
  const team = await getAudienceTeam(context, teamId);
  const [seasonActivities, families] = await Promise.all([
    listTeamActivities(context, teamId, getSeasonRange(now, club.timeZone)),
    listTeamFamilies(context, teamId),
  ]);
  const activities = seasonActivities.filter(
    activity =>
      activity.tasks.some(task => task.teamId === teamId) ||
      (activity.itemType === 'match' && isUpcoming(activity, now)),
  );
  return {
    team,
    families,
    items: activities.flatMap(activity => listReadableTasks(context, activity, teamId) ?? []),
    activities: activities.map(activity =>
      buildActivitySummary(context, activity, selectSide(caller, activity, teamId)),
    ),
  };
}
