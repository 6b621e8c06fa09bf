import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { EventForm } from '../components/EventForm';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { id, ...defaults } = route.params;
  if (!id) return <EventForm {...defaults} />;

  return (
    <FormLoader title={t('events.edit')} routeName="getEvent" input={{ params: { id } }}>
      {event => <EventForm event={event} />}
    </FormLoader>
  );
}
