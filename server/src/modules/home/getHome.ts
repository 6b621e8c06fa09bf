import { agendaDayCount, type AgendaItem, type RouteOutput } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { addLocalDays, getDayStart } from '../../localDates';
import { canReadActivity } from '../activities/permissions';
import type { TimeRange } from '../activities/records/timeRange';
import { buildAgendaItem } from '../activities/responses/buildAgendaItem';
import { getCurrentMember } from '../directory/currentMember';
import { countUnreadNotifications } from '../notifications/inbox';
import { listDeclinedTasks } from '../tasks/listDeclinedTasks';
import { findUnknownTeamIds, listAgendaRecords } from './homeQueries';

export interface HomeOptions {
  favouriteTeamIds: string[];
  /** The start of the agenda's first day. Defaults to the start of today in the club's zone. */
  from?: string;
}

/** Returns the range of the day that starts at `from` and the `dayCount` days after it. */
export function getAgendaRange(
  { club, now }: CallerContext,
  from: HomeOptions['from'],
  dayCount: number,
): TimeRange {
  const startsAt = from ? new Date(from) : getDayStart(now, club.timeZone);
  return { startsAt, endsAt: addLocalDays(startsAt, dayCount + 1, club.timeZone) };
}

/** Lists what the caller's agenda holds in `range`. */
export async function listAgendaItems(
  context: CallerContext,
  range: TimeRange,
  favouriteTeamIds: string[],
): Promise<AgendaItem[]> {
  const activities = await listAgendaRecords(context, range, favouriteTeamIds);
  return activities
    .filter(activity => canReadActivity(context.caller, activity))
    .map(activity => buildAgendaItem(context, activity));
}

export async function getHome(
  context: CallerContext,
  { favouriteTeamIds, from }: HomeOptions,
): Promise<RouteOutput<'getHome'>> {
  const { club, caller } = context;
  const [items, member, unknownTeamIds, unreadNotificationCount, declinedTasks] = await Promise.all(
    [
      listAgendaItems(context, getAgendaRange(context, from, agendaDayCount), favouriteTeamIds),
      caller.memberId === null ? null : getCurrentMember(context, caller.memberId),
      findUnknownTeamIds(context, favouriteTeamIds),
      caller.memberId === null ? undefined : countUnreadNotifications(context, caller.memberId),
      listDeclinedTasks(context),
    ],
  );
  return { items, club, member, unknownTeamIds, unreadNotificationCount, declinedTasks };
}
