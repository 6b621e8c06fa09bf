import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setupStepSchema, type SetupStep } from '@stickside/contract';
import { IconTile, ListRow, RowGroup, Section, type IconName } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';

const teamDependentSteps: SetupStep[] = ['matches', 'trainings'];

export function SetupSteps({ remainingSteps }: { remainingSteps: SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (remainingSteps.length === 0) return null;

  const stepCount = setupStepSchema.options.length;
  const blockedSteps = remainingSteps.includes('teams') ? teamDependentSteps : [];
  const steps: Record<SetupStep, { icon: IconName; onPress: () => void }> = {
    address: { icon: 'home-outline', onPress: () => navigation.navigate('ClubSettings') },
    logo: { icon: 'image-outline', onPress: () => navigation.navigate('ClubSettings') },
    members: {
      icon: 'account-plus-outline',
      onPress: () => navigation.navigate('Import', { kind: 'members' }),
    },
    teams: { icon: 'account-group-outline', onPress: () => navigation.navigate('AdminTeams') },
    locations: { icon: 'map-marker-outline', onPress: () => navigation.navigate('AdminLocations') },
    matches: {
      icon: 'stick-and-ball',
      onPress: () => navigation.navigate('Import', { kind: 'matches' }),
    },
    trainings: { icon: 'traffic-cone', onPress: () => navigation.navigate('TrainingForm', {}) },
    news: { icon: 'newspaper-variant-outline', onPress: () => navigation.navigate('NewsForm', {}) },
  };

  return (
    <Section
      title={t('admin.setup')}
      detail={t('admin.setupProgress', { doneCount: stepCount - remainingSteps.length, stepCount })}
    >
      <RowGroup>
        {remainingSteps.map(step => {
          const isBlocked = blockedSteps.includes(step);
          return (
            <ListRow
              key={step}
              leading={
                <IconTile icon={steps[step].icon} tone={isBlocked ? 'neutral' : 'primary'} />
              }
              title={t(`admin.steps.${step}.title`)}
              subtitle={t(isBlocked ? 'admin.needsTeams' : `admin.steps.${step}.hint`)}
              onPress={isBlocked ? undefined : steps[step].onPress}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
