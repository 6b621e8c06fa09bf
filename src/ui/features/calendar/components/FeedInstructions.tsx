import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, ListRow, RowGroup, Section } from '@ui/shared/components';

const calendarApps = ['google', 'outlook', 'apple'] as const;

export function FeedInstructions(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('calendar.feed.instructions')}>
      <RowGroup>
        {calendarApps.map(app => (
          <ListRow
            key={app}
            title={t(`calendar.feed.${app}`)}
            subtitle={t(`calendar.feed.${app}Steps`)}
          />
        ))}
      </RowGroup>
      <Caption>{t('calendar.feed.delay')}</Caption>
    </Section>
  );
}
