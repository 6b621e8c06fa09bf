import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, RowGroup } from '@ui/shared/components';
import { QueryContent, Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';

import { SessionRow } from '../components/SessionRow';
import { useSessionsQuery } from '../hooks/accountQueries';

export function SessionsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSessionsQuery();
  return (
    <Screen header={<TitleHeader title={t('profile.sessions.title')} />}>
      <QueryContent query={query}>
        {({ items }) => (
          <ScrollContent query={query} gap="md">
            <RowGroup>
              {items.map(session => (
                <SessionRow key={session.id} session={session} />
              ))}
            </RowGroup>
            <Caption>{t('profile.sessions.expiry')}</Caption>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
