import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@ui/shared/components';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import { useRuntime, useSession } from '@ui/shared/runtime';

import { AppSection } from '../components/AppSection';
import { ClubSection } from '../components/ClubSection';
import { GuestCard } from '../components/GuestCard';
import { PersonalSection } from '../components/PersonalSection';
import { ProfileCard } from '../components/ProfileCard';
import { useRefetchMoreScreen } from '../hooks/moreQueries';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { club, member } = useSession();
  const refetch = useRefetchMoreScreen();
  return (
    <Screen header={<TitleHeader title={t('common.tabs.More')} />}>
      <ScrollContent query={{ refetch }} gap="md">
        {member ? <ProfileCard member={member} /> : <GuestCard club={club} />}
        <PersonalSection />
        <ClubSection />
        <AppSection />
        <Caption align="center">{t('more.version', { version: services.appVersion })}</Caption>
      </ScrollContent>
    </Screen>
  );
}
