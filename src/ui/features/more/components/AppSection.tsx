import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPrivacyPolicy } from '@ui/shared/accounts/useOpenPrivacyPolicy';
import { useSignOut } from '@ui/shared/accounts/useSignOut';
import { ListRow, RowGroup, Section } from '@ui/shared/components';
import { useRuntime, useSession } from '@ui/shared/runtime';

import { LanguageRow } from './LanguageRow';
import { LicencesRow } from './LicencesRow';

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const { session, services } = useRuntime();
  const { club, member } = useSession();
  const openPrivacyPolicy = useOpenPrivacyPolicy(club.privacyPolicyUrl);
  const signOut = useSignOut();
  return (
    <Section title={t('more.app')}>
      <RowGroup>
        <LanguageRow />
        <ListRow
          role="link"
          icon="shield-lock-outline"
          title={t('common.privacyPolicy')}
          onPress={openPrivacyPolicy}
        />
        {services.push.platform === 'android' && <LicencesRow />}
      </RowGroup>
      <RowGroup>
        {member ? (
          <ListRow
            icon="logout"
            title={t('more.signOut')}
            isDestructive
            hasChevron={false}
            onPress={signOut}
          />
        ) : (
          <ListRow
            icon="logout"
            title={t('more.leaveGuestMode')}
            subtitle={t('more.leaveGuestModeHint')}
            hasChevron={false}
            onPress={() => void session.end('signedOut')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
