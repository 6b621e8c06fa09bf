import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { agendaDayCount } from '@stickside/contract';
import { Button, ListRow, RowGroup } from '@ui/shared/components';

import { useCreateCalendarFeedMutation } from '../hooks/calendarFeedQueries';

export function FeedIntroduction(): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateCalendarFeedMutation();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-month-outline"
          title={t('calendar.feed.content')}
          subtitle={t('calendar.feed.contentHint', { dayCount: agendaDayCount })}
        />
        <ListRow
          icon="autorenew"
          title={t('calendar.feed.updates')}
          subtitle={t('calendar.feed.updatesHint')}
        />
        <ListRow
          icon="lock-outline"
          title={t('calendar.feed.privacy')}
          subtitle={t('calendar.feed.privacyHint')}
        />
      </RowGroup>
      <Button
        label={t('calendar.feed.create')}
        isLoading={createMutation.isPending}
        onPress={() => createMutation.mutate({})}
      />
    </>
  );
}
