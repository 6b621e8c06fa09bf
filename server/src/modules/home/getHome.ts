import { agendaDayCount, type AgendaItem, type RouteOutput } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { addLocalDays, getDayStart } from '../../localDates';
import { canReadActivity } from '../activities/permissions';
import type { TimeRange } from '../activities/records/timeRange';
import { buildAgendaItem } from '../activities/responses/buildAgendaItem';
import { getCurrentMember } from '../directory/currentMember';
import { countUnreadNotifications } from '../notifications/inbox';
import { listDeclinedTasks } from '../tasks/listDeclinedTasks';
import { findUnknownTeamIds, listAgendaRecords, type AgendaFilter } from './homeQueries';
import { listRecentResults } from './listRecentResults';
import { addPositions } from './positions';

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

/** Lists what the caller's agenda holds in the range of `filter`. */
export async function listAgendaItems(
  context: CallerContext,
  filter: AgendaFilter,
): Promise<AgendaItem[]> {
  const activities = await listAgendaRecords(context, filter);
  return activities
    .filter(activity => canReadActivity(context.caller, activity))
    .map(activity => addPositions(buildAgendaItem(context, activity), activity.standingRows));
}

export async function getHome(
  context: CallerContext,
  { favouriteTeamIds, from }: HomeOptions,
): Promise<RouteOutput<'getHome'>> {
  const { club, caller } = context;
  const range = getAgendaRange(context, from, agendaDayCount);
  const includesLaterEvents = caller.memberId !== null;
  const [agenda, results, member, unknownTeamIds, unreadNotificationCount, declinedTasks] =
    await Promise.all([
      listAgendaItems(context, { ...range, favouriteTeamIds, includesLaterEvents }),
      listRecentResults(context, range.startsAt, favouriteTeamIds),
      caller.memberId === null ? null : getCurrentMember(context, caller.memberId),
      findUnknownTeamIds(context, favouriteTeamIds),
      caller.memberId === null ? undefined : countUnreadNotifications(context, caller.memberId),
      listDeclinedTasks(context),
    ]);
  const rangeEnd = range.endsAt.toISOString();
  const items = agenda.filter(item => item.startsAt < rangeEnd);
  const laterEvents = agenda.slice(items.length);
  return {
    items,
    laterEvents,
    results,
    club,
    member,
    unknownTeamIds,
    unreadNotificationCount,
    declinedTasks,
  };
}
