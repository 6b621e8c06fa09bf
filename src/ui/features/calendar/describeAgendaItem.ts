import type { TFunction } from 'i18next';

import type { EntryTexts } from '@domain/calendar/calendarEntries';
import { isPersonalTeam } from '@domain/teams/teamMarkers';
import { getFirstName, type AgendaItem, type CurrentMember } from '@stickside/contract';
import { getActivityName, listMeetingLabels } from '@ui/shared/activities/activityLabels';
import { getDutyLabel } from '@ui/shared/teams/memberLabels';

interface DescriptionContext {
  t: TFunction;
  language: string;
  member: CurrentMember;
}

function joinTexts(separator: string, texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(separator);
}

/** A calendar's month view truncates titles, so a cancellation and a refereeing duty come first. */
function buildTitle(item: AgendaItem, { t, member }: DescriptionContext): string {
  const refereeLabels = item.duties
    .filter(duty => duty.type === 'referee')
    .map(duty => getDutyLabel(t, duty, member));
  const childNames = item.attendance
    .filter(entry => entry.memberId !== member.id)
    .map(entry => getFirstName(entry.name));
  const title = joinTexts(': ', [
    item.status === 'cancelled' && t('activities.cancelled'),
    refereeLabels.join(', '),
    getActivityName(t, item),
  ]);
  return childNames.length > 0 ? `${title} (${childNames.join(', ')})` : title;
}

function buildNotes(item: AgendaItem, { t, language, member }: DescriptionContext): string {
  if (item.status === 'cancelled') return item.cancelReason ?? '';
  return joinTexts('\n', [
    item.isPractice && t('activities.practiceMatch'),
    !item.isTimeKnown && t('activities.timeUnknown'),
    ...listMeetingLabels(t, item, {
      language,
      isPersonalTeam: isPersonalTeam(member, item.team?.id ?? null),
    }),
    ...item.duties.map(duty => getDutyLabel(t, duty, member)),
    ...item.locations.map(({ name, subLocations }) =>
      joinTexts(': ', [name, subLocations.map(subLocation => subLocation.name).join(', ')]),
    ),
  ]);
}

/** `location` omits the pitch, so that the calendar app finds the address on its map. */
export function describeAgendaItem(item: AgendaItem, context: DescriptionContext): EntryTexts {
  const [location] = item.locations;
  return {
    title: buildTitle(item, context),
    location: joinTexts(', ', [location?.name, location?.address]),
    notes: buildNotes(item, context),
  };
}
