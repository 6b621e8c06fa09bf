import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TitleHeader } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';

import { GuestSettings, MemberSettings } from '../components/NotificationSwitches';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  return (
    <Screen
      header={
        <TitleHeader
          title={t('notifications.title')}
          subtitle={member ? undefined : t('notifications.guestIntro')}
        />
      }
    >
      {member ? <MemberSettings /> : <GuestSettings />}
    </Screen>
  );
}
