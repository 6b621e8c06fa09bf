import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityLocation } from '@stickside/contract';

import { Button, Caption, ListRow } from '../../components';
import { useLinkOpener } from '../../feedback';
import { joinDetails } from '../../i18n';

interface LocationRowProps {
  location: ActivityLocation;
  /** By default the sub-locations replace the address. */
  alwaysShowsAddress?: boolean;
}

/** A row for a `RowGroup`: a location, its address or sub-locations, and Navigate. */
export function LocationRow({ location, alwaysShowsAddress }: LocationRowProps): ReactNode {
  const { t } = useTranslation();
  const { openMaps } = useLinkOpener();
  const { name, address, lat, lng, subLocations, isTeamOnly } = location;
  const subLocationNames = joinDetails(...subLocations.map(subLocation => subLocation.name));
  const description = joinDetails(
    subLocationNames || address,
    isTeamOnly && t('activityDetail.teamOnlyLocation'),
  );
  return (
    <ListRow
      icon="map-marker-outline"
      title={name}
      subtitle={
        <>
          {address && alwaysShowsAddress && subLocationNames ? <Caption>{address}</Caption> : null}
          {description ? <Caption>{description}</Caption> : null}
        </>
      }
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
