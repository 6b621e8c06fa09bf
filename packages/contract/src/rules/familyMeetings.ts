import type { Moment } from 'moment';

import { groupBy } from '../core/groupBy';
import type { AgendaItem } from '../models/activity';

export interface FamilyMeeting {
  meetAt: string;
  /** Empty when the meeting is for every family member in the activity. */
  names: string[];
}

/** Lists the meetings of a family in the team or substituting. Referees and admins also receive `meetAt`. */
export function listFamilyMeetings(
  { meetAt, attendance = [] }: Partial<AgendaItem>,
  isPersonalTeam: boolean,
): FamilyMeeting[] {
  if (attendance.every(entry => entry.meetAt === undefined)) {
    return meetAt && (isPersonalTeam || attendance.length > 0) ? [{ meetAt, names: [] }] : [];
  }
  const entriesByTime = groupBy(attendance, entry => entry.meetAt);
  return [...entriesByTime].flatMap(([time, entries]) =>
    time
      ? { meetAt: time, names: entriesByTime.size > 1 ? entries.map(({ name }) => name) : [] }
      : [],
  );
}

/** Returns "09:15", or "Friday 22:00" when `meeting` is not on the day of `startsAt`. */
export function formatMeetingMoment(meeting: Moment, startsAt: string): string {
  return meeting.format(meeting.isSame(startsAt, 'day') ? 'HH:mm' : 'dddd HH:mm');
}
