import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingDetail } from '@stickside/contract';
import { ListRow, PersonRow, RowGroup, Section } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';

/** It renders nothing for a guest, from whom the server omits `trainers`. */
export function TrainersSection({ trainers }: Pick<TrainingDetail, 'trainers'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (!trainers) return null;
  return (
    <Section size="large" title={t('trainings.trainers')}>
      <RowGroup>
        {trainers.map(({ id, name, photoUrl, role }) => (
          <PersonRow
            key={id}
            person={{ name, photoUrl }}
            subtitle={t(`common.roles.${role}`)}
            onPress={() => navigation.navigate('PlayerProfile', { id, name })}
          />
        ))}
        {trainers.length === 0 && (
          <ListRow icon="account-question-outline" title={t('trainings.noTrainers')} />
        )}
      </RowGroup>
    </Section>
  );
}
