import type { Calendar, CalendarOptions } from 'react-native-calendar-events';

import type { CalendarKey } from '@domain/services/CalendarService';
import { getCalendarName, type DevicePlatform, type MemberReference } from '@stickside/contract';

// A calendar outlives the app's storage, so its label identifies its member: "Stickside Sanne
// (3f9a1c)". The label is the account name on Android, and on iOS the title, its only text field.

const appName = 'Stickside';
const memberTagLength = 6;

/** Distinguishes members with the same name, and stays when a member is renamed. */
function getMemberTag(memberId: string): string {
  return `(${memberId.slice(-memberTagLength)})`;
}

export function buildCalendarOptions(
  platform: DevicePlatform,
  member: MemberReference,
): CalendarOptions {
  const name = getCalendarName(member.name);
  const label = `${name} ${getMemberTag(member.id)}`;
  return {
    title: platform === 'ios' ? label : name,
    name,
    color: '#047857',
    entityType: 'event',
    accessLevel: 'owner',
    ownerAccount: label,
    source: { name: label, isLocalAccount: true },
  };
}

function isLabelOf(label: string, memberId: string | null): boolean {
  return memberId === null
    ? label === appName
    : label.startsWith(appName) && label.endsWith(getMemberTag(memberId));
}

/** Returns the writable one of `calendars` that the key identifies. */
export function findCalendar(
  platform: DevicePlatform,
  calendars: Calendar[],
  { memberId, calendarId }: CalendarKey,
): Calendar | undefined {
  const writableCalendars = calendars.filter(calendar => calendar.allowsModifications);
  // Android can give a deleted calendar's id to another one, and its user cannot edit the label.
  if (platform === 'android') {
    return writableCalendars.find(({ source }) => source && isLabelOf(source, memberId));
  }
  return (
    writableCalendars.find(({ id }) => id === calendarId) ??
    writableCalendars.find(({ title }) => isLabelOf(title, memberId))
  );
}
