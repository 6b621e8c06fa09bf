import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@ui/shared/components';

export function NoTeamsState({ isSearching }: { isSearching: boolean }): ReactNode {
  const { t } = useTranslation();
  return isSearching ? (
    <EmptyState icon="magnify" title={t('teams.noneFound')} message={t('teams.noneFoundHint')} />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title={t('teams.noTeams')}
      message={t('teams.noTeamsHint')}
    />
  );
}
