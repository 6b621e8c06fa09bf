import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { EventForm } from '../components/EventForm';
import { useEventQuery } from '../hooks/eventQueries';

function EventEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useEventQuery(id);
  if (!query.data) return <PendingFormScreen title={t('events.edit')} query={query} />;
  return <EventForm event={query.data} teamId={query.data.teamId} />;
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactNode {
  const { id, ...defaults } = route.params;
  return id ? <EventEditor id={id} /> : <EventForm {...defaults} />;
}
