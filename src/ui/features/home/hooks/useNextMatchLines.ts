import { useTranslation } from 'react-i18next';

import type { ActivityLocation, AgendaItem } from '@stickside/contract';
import { listMeetingLabels } from '@ui/shared/activities/activityLabels';
import { getDutyIcon } from '@ui/shared/activities/dutyIcons';
import type { IconName } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useSession } from '@ui/shared/runtime';
import { getDutyLabel } from '@ui/shared/teams/memberLabels';
import { useTeamMarker } from '@ui/shared/teams/useTeamMarker';

export interface InfoLineProps {
  icon: IconName;
  label: string;
  isDuty?: boolean;
}

function describeLocation({ name, subLocations: [subLocation] }: ActivityLocation): string {
  return subLocation ? `${name}, ${subLocation.name}` : name;
}

/** Returns the lines under the teams on the next match's card. There is always one for the location. */
export function useNextMatchLines(match: AgendaItem): InfoLineProps[] {
  const { t, i18n } = useTranslation();
  const { formatOrdinal } = useFormatters();
  const { member } = useSession();
  const isPersonalTeam = useTeamMarker(match.team?.id ?? null) === 'personal';
  const lines: InfoLineProps[] = [];
  if (!match.isTimeKnown) lines.push({ icon: 'clock-outline', label: t('activities.timeUnknown') });
  for (const label of listMeetingLabels(t, match, { isPersonalTeam, language: i18n.language })) {
    lines.push({ icon: 'clock-outline', label });
  }
  lines.push({
    icon: 'map-marker-outline',
    label: joinDetails(...match.locations.map(describeLocation)) || t('home.noLocation'),
  });
  for (const duty of match.duties) {
    lines.push({ icon: getDutyIcon(duty), label: getDutyLabel(t, duty, member), isDuty: true });
  }
  const { home, away } = match.positions ?? {};
  if (home && away) {
    const label = t('home.positions', { home: formatOrdinal(home), away: formatOrdinal(away) });
    lines.push({ icon: 'format-list-numbered', label });
  }
  return lines;
}
