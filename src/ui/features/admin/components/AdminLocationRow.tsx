import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubLocation } from '@stickside/contract';
import { IconTile, ListRow } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { useRootNavigation } from '@ui/shared/navigation';

export function AdminLocationRow({ location }: { location: ClubLocation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id, name, address, lat, parentId, isPublic } = location;
  return (
    <ListRow
      icon={parentId ? 'subdirectory-arrow-right' : undefined}
      leading={<IconTile icon={isPublic === false ? 'eye-off-outline' : 'map-marker-outline'} />}
      title={name}
      subtitle={joinDetails(
        address,
        isPublic === false && t('pickers.notPublic'),
        !parentId && lat === null && t('admin.location.noCoordinates'),
      )}
      onPress={() => navigation.push('LocationForm', { id })}
    />
  );
}
