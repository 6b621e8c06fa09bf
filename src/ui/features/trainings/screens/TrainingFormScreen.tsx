import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { TrainingForm } from '../components/TrainingForm';

export function TrainingFormScreen({ route }: ScreenProps<'TrainingForm'>): ReactNode {
  const { t } = useTranslation();
  const { id, ...defaults } = route.params;
  if (!id) return <TrainingForm {...defaults} />;

  return (
    <FormLoader title={t('trainings.edit')} routeName="getTraining" input={{ params: { id } }}>
      {training => <TrainingForm training={training} />}
    </FormLoader>
  );
}
