import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivitySummary } from '@stickside/contract';
import {
  ActivityDetailScreen,
  AttendanceSection,
  HeroTeamLink,
  HeroTimeRange,
  LocationRow,
} from '@ui/shared/activities/detail';
import { Card, Inline, RowGroup, Section, Typography } from '@ui/shared/components';
import { LinkedText } from '@ui/shared/links/LinkedText';
import type { ScreenProps } from '@ui/shared/navigation';

import { useEventQuery } from '../hooks/eventQueries';

function EventHero({ event }: { event: ActivitySummary }): ReactNode {
  return (
    <>
      <Typography role="heading" variant="title" color="onHero">
        {event.title}
      </Typography>
      <Inline wraps>
        {event.team && <HeroTeamLink team={event.team} />}
        <HeroTimeRange range={event} />
      </Inline>
    </>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useEventQuery(route.params.id);
  const summary = query.data ?? route.params.summary;
  return (
    <ActivityDetailScreen
      title={t('activities.types.event')}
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
          <AttendanceSection activity={event} />
        </>
      )}
    </ActivityDetailScreen>
  );
}
