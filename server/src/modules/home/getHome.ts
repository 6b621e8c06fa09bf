import { agendaDayCount, type RouteOutput } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { addLocalDays, getDayStart } from '../../localDates';
import { canReadActivity } from '../activities/permissions';
import { buildAgendaItem } from '../activities/responses/buildAgendaItem';
import { getCurrentMember } from '../directory/currentMember';
import { findUnknownTeamIds, listAgendaRecords } from './homeQueries';

interface HomeOptions {
  favouriteTeamIds: string[];
  /** The start of the agenda's first day. Defaults to the start of today in the club's zone. */
  from?: string;
}

export async function getHome(
  context: CallerContext,
  { favouriteTeamIds, from }: HomeOptions,
): Promise<RouteOutput<'getHome'>> {
  const { club, caller, now } = context;
  const startsAt = from ? new Date(from) : getDayStart(now, club.timeZone);
  const endsAt = addLocalDays(startsAt, agendaDayCount + 1, club.timeZone);
  const [activities, member, unknownTeamIds] = await Promise.all([
    listAgendaRecords(context, { startsAt, endsAt }, favouriteTeamIds),
    caller.memberId === null ? null : getCurrentMember(context, caller.memberId),
    findUnknownTeamIds(context, favouriteTeamIds),
  ]);
  const items = activities
    .filter(activity => canReadActivity(caller, activity))
    .map(activity => buildAgendaItem(context, activity));
  return { items, club, member, unknownTeamIds };
}
