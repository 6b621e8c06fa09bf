import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPermittedTeams } from '@domain/activities/activityPlanning';
import { canPlanEvents } from '@stickside/contract';
import { ClubLogoTile, IconButton, Inline } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { TitleHeader } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession, useToday } from '@ui/shared/runtime';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatPattern } = useFormatters();
  const { club, member } = useSession();
  const today = useToday();
  const isManager = member && listPermittedTeams(member, canPlanEvents).length > 0;
  return (
    <TitleHeader
      overline={formatPattern(today, 'dddd D MMMM')}
      title={t('home.title')}
      action={
        <Inline gap="xs">
          {isManager && (
            <IconButton
              icon="calendar-plus"
              color="primary"
              label={t('home.addEvent')}
              onPress={() => navigation.navigate('EventForm', {})}
            />
          )}
          <ClubLogoTile club={club} size={44} />
        </Inline>
      }
    />
  );
}
