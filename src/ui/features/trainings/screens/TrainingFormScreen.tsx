import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteQuery } from '@ui/shared/api';
import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { TrainingForm } from '../components/TrainingForm';

function TrainingEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRouteQuery('getTraining', { params: { id } });
  if (!query.data) return <PendingFormScreen title={t('trainings.edit')} query={query} />;
  return <TrainingForm training={query.data} />;
}

export function TrainingFormScreen({ route: { params } }: ScreenProps<'TrainingForm'>): ReactNode {
  return params.id ? <TrainingEditor id={params.id} /> : <TrainingForm {...params} />;
}
