import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeQuery } from '@ui/shared/api';
import { ClubLogoTile } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { QueryContent, Screen, TitleHeader } from '@ui/shared/layout';
import { useSession, useToday } from '@ui/shared/runtime';

import { AgendaList } from '../components/AgendaList';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { club } = useSession();
  const today = useToday();
  const homeQuery = useHomeQuery();
  return (
    <Screen
      header={
        <TitleHeader
          overline={formatPattern(today, 'dddd D MMMM')}
          title={t('home.title')}
          action={<ClubLogoTile club={club} size={44} />}
        />
      }
    >
      <QueryContent query={homeQuery}>{home => <AgendaList items={home.items} />}</QueryContent>
    </Screen>
  );
}
