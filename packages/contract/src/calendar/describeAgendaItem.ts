import type { Moment } from 'moment';

import type { Language } from '../core/fields';
import { getFirstName } from '../core/names';
import type { AgendaItem, Duty } from '../models/activity';
import type { CurrentMember } from '../models/member';
import { formatMeetingMoment, listFamilyMeetings } from '../rules/familyMeetings';
import { entryLabels } from './entryLabels';

export interface EntryContext {
  /** The member whose agenda the calendar holds. */
  member: CurrentMember;
  language: Language;
  /** Whether others read the calendar. Entries then name `member`, and omit `cancelReason`. */
  isShared: boolean;
  /** Returns `instant` in the time zone of the calendar's days and meeting times. */
  getLocalMoment: (instant: string) => Moment;
}

export interface EntryTexts {
  title: string;
  location: string;
  notes: string;
}

function joinTexts(separator: string, texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(separator);
}

function describeSubject({ fixture, team, title }: AgendaItem, language: Language): string {
  if (fixture) return `${fixture.home.name} – ${fixture.away.name}`;
  return title
    ? joinTexts(' · ', [title, team?.name])
    : joinTexts(' ', [entryLabels[language].training, team?.name]);
}

function describeDuty(duty: Duty, { member, language, isShared }: EntryContext): string {
  const labels = entryLabels[language];
  const holder = member.children.find(({ id }) => id === duty.memberId) ?? member;
  const isReader = holder === member && !isShared;
  const name = isReader ? labels.you : getFirstName(holder.name);
  if (duty.type === 'task') return joinTexts(': ', [name, duty.title]);
  return isReader ? labels.youReferee : labels.formatReferee(name);
}

function describeMeetings(item: AgendaItem, context: EntryContext): string[] {
  const { member, language, getLocalMoment } = context;
  const labels = entryLabels[language];
  const isPersonalTeam = member.familyRoles.some(({ teamId }) => teamId === item.team?.id);
  return listFamilyMeetings(item, isPersonalTeam).map(({ meetAt, names }) => {
    const time = formatMeetingMoment(getLocalMoment(meetAt).locale(language), item.startsAt);
    return names.length > 0
      ? labels.formatNamedMeeting(names.map(getFirstName).join(', '), time)
      : labels.formatMeeting(time);
  });
}

/** A calendar's month view truncates titles, so a cancellation and a refereeing duty come first. */
function buildTitle(item: AgendaItem, context: EntryContext): string {
  const { member, language } = context;
  const refereeLabels = item.duties
    .filter(duty => duty.type === 'referee')
    .map(duty => describeDuty(duty, context));
  const childNames = item.attendance
    .filter(entry => entry.memberId !== member.id)
    .map(entry => getFirstName(entry.name));
  const title = joinTexts(': ', [
    item.status === 'cancelled' && entryLabels[language].cancelled,
    refereeLabels.join(', '),
    describeSubject(item, language),
  ]);
  return childNames.length > 0 ? `${title} (${childNames.join(', ')})` : title;
}

function buildNotes(item: AgendaItem, context: EntryContext): string {
  if (item.status === 'cancelled') return context.isShared ? '' : (item.cancelReason ?? '');
  const labels = entryLabels[context.language];
  return joinTexts('\n', [
    item.isPractice && labels.practiceMatch,
    !item.isTimeKnown && labels.timeUnknown,
    ...describeMeetings(item, context),
    ...item.duties.map(duty => describeDuty(duty, context)),
    ...item.locations.map(({ name, subLocations }) =>
      joinTexts(': ', [name, subLocations.map(subLocation => subLocation.name).join(', ')]),
    ),
  ]);
}

/** `location` omits the pitch, so that the calendar app finds the address on its map. */
export function describeAgendaItem(item: AgendaItem, context: EntryContext): EntryTexts {
  const [location] = item.locations;
  return {
    title: buildTitle(item, context),
    location: joinTexts(', ', [location?.name, location?.address]),
    notes: buildNotes(item, context),
  };
}
