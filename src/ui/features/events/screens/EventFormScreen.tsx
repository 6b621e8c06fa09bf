import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteQuery } from '@ui/shared/api';
import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { EventForm } from '../components/EventForm';

function EventEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRouteQuery('getEvent', { params: { id } });
  if (!query.data) return <PendingFormScreen title={t('events.edit')} query={query} />;
  return <EventForm event={query.data} />;
}

export function EventFormScreen({ route: { params } }: ScreenProps<'EventForm'>): ReactNode {
  return params.id ? <EventEditor id={params.id} /> : <EventForm {...params} />;
}
