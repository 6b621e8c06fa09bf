import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityLocation } from '@stickside/contract';

import { Button, ListRow } from '../../components';
import { useLinkOpener } from '../../feedback';
import { joinDetails } from '../../i18n';

/** A row for a `RowGroup`: a location, its sub-locations or else its address, and Navigate. */
export function LocationRow({ location }: { location: ActivityLocation }): ReactNode {
  const { t } = useTranslation();
  const { openMaps } = useLinkOpener();
  const { name, address, lat, lng, subLocations } = location;
  return (
    <ListRow
      icon="map-marker-outline"
      title={name}
      subtitle={joinDetails(...subLocations.map(subLocation => subLocation.name)) || address}
      action={
        <Button
          variant="soft"
          size="small"
          icon="navigation-variant"
          label={t('activityDetail.navigate')}
          accessibilityLabel={t('activityDetail.navigateTo', { name })}
          onPress={() => openMaps({ name, address, lat, lng })}
        />
      }
    />
  );
}
