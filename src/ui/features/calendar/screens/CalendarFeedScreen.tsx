import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';

import { FeedAddressCard } from '../components/FeedAddressCard';
import { FeedInstructions } from '../components/FeedInstructions';
import { FeedIntroduction } from '../components/FeedIntroduction';
import { FeedRevocation } from '../components/FeedRevocation';
import { useCalendarFeedQuery } from '../hooks/calendarFeedQueries';

export function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCalendarFeedQuery();
  return (
    <Screen header={<TitleHeader title={t('calendar.feed.title')} />}>
      <QueryContent query={query}>
        {({ url }) => (
          <ScrollContent query={query} gap="md">
            {url === null ? (
              <FeedIntroduction />
            ) : (
              <>
                <FeedAddressCard relativeUrl={url} />
                <FeedInstructions />
                <FeedRevocation />
              </>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
