import moment from 'moment-timezone';

import {
  buildCalendarEntries,
  getCalendarName,
  getCalendarRange,
  type CalendarEntry,
  type CurrentMember,
} from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { PublicContext } from '../../context';
import { requireFound } from '../../errors';
import { getClub } from '../directory/clubQueries';
import { getCurrentMember } from '../directory/currentMember';
import { listAgendaItems } from '../home/getHome';
import { findFeedMemberId } from './feedUrls';

/** A subscriber deletes the events that leave the feed, so the feed includes recent ones. */
const pastDayCount = 30;

export interface FeedContent {
  name: string;
  /** The IANA zone in which an all-day entry starts and ends at midnight. */
  timeZone: string;
  entries: CalendarEntry[];
  cancelledItemIds: string[];
}

function buildCaller(member: CurrentMember): Caller {
  const { id: memberId, isAdmin, children, familyRoles } = member;
  return { memberId, isAdmin, family: [member, ...children], familyRoles };
}

/** Reads the agenda of the member whom `token` identifies, with their current rights. */
export async function getFeedContent(context: PublicContext, token: string): Promise<FeedContent> {
  const memberId = requireFound(await findFeedMemberId(context, token), 'The calendar feed');
  const member = await getCurrentMember(context, memberId);
  const club = await getClub(context.db, member.clubId);
  const { timeZone } = club;
  const range = getCalendarRange(moment.tz(context.now, timeZone), pastDayCount);
  const items = await listAgendaItems(
    { ...context, club, caller: buildCaller(member) },
    { startsAt: new Date(range.from), endsAt: new Date(range.to), favouriteTeamIds: [] },
  );
  return {
    name: getCalendarName(member.name),
    timeZone,
    entries: buildCalendarEntries(items, range, {
      member,
      language: member.language,
      isShared: true,
      getLocalMoment: instant => moment.tz(Date.parse(instant), timeZone),
    }),
    cancelledItemIds: items.filter(item => item.status === 'cancelled').map(item => item.id),
  };
}
