import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@ui/shared/components';
import { QueryList, Screen, SetupEmptyState, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';

import { ContractCard } from '../components/ContractCard';
import { ExportCard } from '../components/ExportCard';
import { useContractsQuery } from '../hooks/contractQueries';

export function ContractsScreen({ navigation, route }: ScreenProps<'Contracts'>): ReactNode {
  const { t } = useTranslation();
  const { scope } = route.params;
  const isAdminList = scope === 'all';
  const query = useContractsQuery(isAdminList ? 'club' : 'own');
  const items = query.data?.items ?? [];
  const addAction = {
    label: t('hours.addContract'),
    onPress: () => navigation.navigate('ContractForm', {}),
  };
  return (
    <Screen
      header={
        <TitleHeader
          title={t(`hours.${scope}.title`)}
          subtitle={query.data?.items.length === 0 ? undefined : t(`hours.${scope}.intro`)}
          action={isAdminList && <AddButton {...addAction} />}
        />
      }
    >
      <QueryList
        query={query}
        layout="cards"
        sections={[{ key: 'contracts', items }]}
        renderItem={contract => <ContractCard contract={contract} showsMember={isAdminList} />}
        ListHeaderComponent={isAdminList && items.length > 0 ? ExportCard : null}
        ListEmptyComponent={
          <SetupEmptyState
            icon="briefcase-clock-outline"
            title={t(`hours.${scope}.empty`)}
            message={t(`hours.${scope}.emptyHint`)}
            adminMessage={t('hours.all.emptyHint')}
            adminAction={addAction}
          />
        }
      />
    </Screen>
  );
}
