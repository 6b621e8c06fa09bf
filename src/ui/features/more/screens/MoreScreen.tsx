import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@ui/shared/components';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';

import { useSignOut } from '../hooks/useSignOut';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { member } = useSession();
  const signOut = useSignOut();
  return (
    <Screen header={<TitleHeader title={t('common.tabs.More')} />}>
      <ScrollContent>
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
              icon="login"
              title={t('common.signIn')}
              onPress={() => navigation.navigate('SignInEmail')}
            />
          )}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
