import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminOverview, SetupStep } from '@stickside/contract';
import { IconTile, ListRow, RowGroup, Section, type IconName } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';

type ChecklistStep = SetupStep | 'invitations';

/** A step is disabled while its prerequisite remains. */
const prerequisites: Partial<Record<ChecklistStep, 'members' | 'teams'>> = {
  matches: 'teams',
  trainings: 'teams',
  invitations: 'members',
};

export function SetupSteps({ overview }: { overview: AdminOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const remainingSteps: ChecklistStep[] = overview.needsInvitations
    ? [...overview.remainingSteps, 'invitations']
    : overview.remainingSteps;
  if (remainingSteps.length === 0) return null;

  const steps: Record<ChecklistStep, { icon: IconName; onPress: () => void }> = {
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
    invitations: {
      icon: 'email-outline',
      onPress: () => navigation.navigate('AdminMembers', { filter: 'notOnApp' }),
    },
  };
  const stepCount = Object.keys(steps).length;

  return (
    <Section
      title={t('admin.setup')}
      detail={t('admin.setupProgress', { doneCount: stepCount - remainingSteps.length, stepCount })}
    >
      <RowGroup>
        {remainingSteps.map(step => {
          const prerequisite = prerequisites[step];
          const isBlocked = prerequisite !== undefined && remainingSteps.includes(prerequisite);
          return (
            <ListRow
              key={step}
              leading={
                <IconTile icon={steps[step].icon} tone={isBlocked ? 'neutral' : 'primary'} />
              }
              title={t(`admin.steps.${step}.title`)}
              subtitle={t(
                isBlocked ? `admin.prerequisites.${prerequisite}` : `admin.steps.${step}.hint`,
              )}
              onPress={isBlocked ? undefined : steps[step].onPress}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
