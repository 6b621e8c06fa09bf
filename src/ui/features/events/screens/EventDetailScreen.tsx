import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isClubEvent, isUpcoming, type ActivitySummary } from '@stickside/contract';
import {
  ActivityDetailScreen,
  AttendanceSection,
  HeroTeamLink,
  HeroTimeRange,
  LocationRow,
} from '@ui/shared/activities/detail';
import { Card, Inline, RowGroup, Section, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { LinkedText } from '@ui/shared/links/LinkedText';
import type { ScreenProps } from '@ui/shared/navigation';
import { useNow, useToday } from '@ui/shared/runtime';
import { TaskSection } from '@ui/shared/tasks/TaskSection';

import { ClubAttendanceSection } from '../components/ClubAttendanceSection';
import { useEventQuery } from '../hooks/eventQueries';

function HeroDeadline({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const { formatInlineWeekdayAndDate } = useFormatters();
  const hasPassed = date < useToday();
  return (
    <Typography variant="caption" color="onHero">
      {t(hasPassed ? 'events.answersWereDue' : 'events.answerBy', {
        date: formatInlineWeekdayAndDate(date),
      })}
    </Typography>
  );
}

function EventHero({ event }: { event: ActivitySummary }): ReactNode {
  const now = useNow();
  return (
    <>
      <Typography role="heading" variant="title" color="onHero">
        {event.title}
      </Typography>
      <Inline wraps>
        {event.team && <HeroTeamLink team={event.team} />}
        <HeroTimeRange range={event} />
      </Inline>
      {event.answerDeadline !== undefined && isUpcoming(event, now) && (
        <HeroDeadline date={event.answerDeadline} />
      )}
    </>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useEventQuery(route.params.id);
  const summary = query.data ?? route.params.summary;
  return (
    <ActivityDetailScreen
      title={t(summary && isClubEvent(summary) ? 'events.club.label' : 'activities.types.event')}
      scrolledTitle={summary?.title}
      hero={summary && <EventHero event={summary} />}
      query={query}
    >
      {event => (
        <>
          {event.description ? (
            <Card isPadded>
              <LinkedText text={event.description} />
            </Card>
          ) : null}
          {event.locations.length > 0 && (
            <Section
              size="large"
              title={t('events.locationsTitle', { count: event.locations.length })}
            >
              <RowGroup>
                {event.locations.map(location => (
                  <LocationRow key={location.id} location={location} />
                ))}
              </RowGroup>
            </Section>
          )}
          <TaskSection activity={event} />
          {isClubEvent(event) ? (
            <ClubAttendanceSection event={event} />
          ) : (
            <AttendanceSection activity={event} />
          )}
        </>
      )}
    </ActivityDetailScreen>
  );
}
