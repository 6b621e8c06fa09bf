import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteQuery } from '@ui/shared/api';
import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { LocationForm } from '../components/LocationForm';

export function LocationFormScreen(props: ScreenProps<'LocationForm'>): ReactNode {
  const { t } = useTranslation();
  const title = t(props.route.params.id ? 'admin.location.edit' : 'pickers.newLocation');
  const query = useRouteQuery('listLocations', {});
  if (!query.data) return <PendingFormScreen title={title} query={query} />;
  return <LocationForm {...props} title={title} locations={query.data.items} />;
}
