import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@ui/shared/components';
import { Screen, TitleHeader, QueryList } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';

import { SponsorCard } from '../components/SponsorCard';
import { useSponsorsQuery } from '../hooks/sponsorQueries';

export function SponsorsScreen({ navigation }: ScreenProps<'Sponsors'>): ReactNode {
  const { t } = useTranslation();
  const sponsorsQuery = useSponsorsQuery();
  const openForm = (): void => navigation.navigate('SponsorForm', {});
  return (
    <Screen
      header={
        <TitleHeader
          title={t('sponsors.title')}
          subtitle={t('sponsors.intro')}
          action={
            <Button
              variant="soft"
              size="small"
              icon="plus"
              label={t('common.add')}
              onPress={openForm}
            />
          }
        />
      }
    >
      <QueryList
        layout="cards"
        query={sponsorsQuery}
        sections={[{ key: 'sponsors', items: sponsorsQuery.data?.items ?? [] }]}
        renderItem={sponsor => <SponsorCard sponsor={sponsor} />}
        ListEmptyComponent={
          <EmptyState
            icon="handshake-outline"
            title={t('sponsors.empty')}
            message={t('sponsors.emptyHint')}
            action={{ label: t('sponsors.add'), onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}
