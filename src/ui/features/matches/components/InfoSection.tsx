import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@domain/dates';
import { LocationRow } from '@ui/shared/activities/detail';
import { ListRow, RowGroup } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';

import type { MatchSectionProps } from '../hooks/useMatchActions';

/** The meeting time or else the playing time, the note, and every location. */
export function InfoSection({ match, actions }: MatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDate, formatPattern, formatWeekdayAndDate } = useFormatters();
  const { startsAt, endsAt, note, locations } = match;
  const isScheduled = match.status === 'scheduled';
  const meetAt = isScheduled ? match.meetAt : undefined;
  const editMeeting = actions.meeting?.onPress;
  const hasOneClubTeam = match.homeTeamId !== null && match.opponentTeamId === null;
  return (
    <RowGroup>
      {meetAt ? (
        <ListRow
          icon="clock-outline"
          title={joinDetails(
            t('matches.meetAt', { time: formatTime(meetAt) }),
            getLocalDate(meetAt) !== getLocalDate(startsAt) && formatWeekdayAndDate(meetAt),
          )}
          subtitle={note}
          onPress={editMeeting}
        />
      ) : (
        <ListRow
          icon="calendar-blank-outline"
          title={`${formatPattern(startsAt, 'dddd')} ${formatDate(startsAt)}`}
          subtitle={joinDetails(
            match.isTimeKnown && `${formatTime(startsAt)}–${formatTime(endsAt)}`,
            hasOneClubTeam && t(match.isHome ? 'matches.homeMatch' : 'matches.awayMatch'),
          )}
        />
      )}
      {!meetAt && note ? (
        <ListRow icon="note-text-outline" title={note} onPress={editMeeting} />
      ) : null}
      {!meetAt && !note && editMeeting && (
        <ListRow icon="clock-plus-outline" title={t('matches.addMeeting')} onPress={editMeeting} />
      )}
      {locations.map(location => (
        <LocationRow key={location.id} location={location} />
      ))}
      {isScheduled && locations.length === 0 && (
        <ListRow icon="map-marker-question-outline" title={t('matches.locationUnknown')} />
      )}
    </RowGroup>
  );
}
