import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy, matchesSearch } from '@stickside/contract';
import { joinDetails } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation';
import { useLocationsQuery } from '@ui/shared/pickers';

import { AdminList } from '../components/AdminList';
import { AdminLocationRow } from '../components/AdminLocationRow';

export function AdminLocationsScreen({ navigation }: ScreenProps<'AdminLocations'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useLocationsQuery();
  const clubLocations = query.data?.items.filter(location => !location.teamId) ?? [];
  const sections = [...groupBy(clubLocations, ({ id, parentId }) => parentId ?? id)]
    .map(([key, items]) => ({ key, items }))
    .filter(({ items }) =>
      items.some(({ name, address }) => matchesSearch(joinDetails(name, address), searchText)),
    );

  return (
    <AdminList
      title={t('admin.location.list')}
      addAction={{
        label: t('admin.location.add'),
        onPress: () => navigation.navigate('LocationForm', {}),
      }}
      search={{ value: searchText, onChange: setSearchText }}
      query={query}
      sections={sections}
      renderItem={location => <AdminLocationRow location={location} />}
      emptyState={{
        icon: 'map-marker-outline',
        title: t('admin.location.empty'),
        message: t('admin.location.emptyHint'),
      }}
    />
  );
}
