import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityDetailScreen, AttendanceSection, LocationRow } from '@ui/shared/activities/detail';
import { Card, RowGroup, Section } from '@ui/shared/components';
import { LinkedText } from '@ui/shared/links/LinkedText';
import type { ScreenProps } from '@ui/shared/navigation';

import { EventHero } from '../components/EventHero';
import { useEventQuery } from '../hooks/eventQueries';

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
