import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { TrainingForm } from '../components/TrainingForm';
import { useTrainingQuery } from '../hooks/trainingQueries';

function TrainingEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTrainingQuery(id);
  if (!query.data) return <PendingFormScreen title={t('trainings.edit')} query={query} />;
  return <TrainingForm training={query.data} />;
}

export function TrainingFormScreen({ route }: ScreenProps<'TrainingForm'>): ReactNode {
  const { id, ...defaults } = route.params;
  return id ? <TrainingEditor id={id} /> : <TrainingForm {...defaults} />;
}
