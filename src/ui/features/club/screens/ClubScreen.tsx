import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabStrip } from '@ui/shared/components';
import { Screen, TitleHeader } from '@ui/shared/layout';
import type { ClubTab } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';

import { ClubAgenda } from '../components/ClubAgenda';
import { ClubInfo } from '../components/ClubInfo';
import { ClubResults } from '../components/ClubResults';
import { TrainingSchedule } from '../components/TrainingSchedule';
import { useClubParams } from '../hooks/useClubParams';

const tabComponents: Record<ClubTab, ComponentType> = {
  agenda: ClubAgenda,
  results: ClubResults,
  trainings: TrainingSchedule,
  info: ClubInfo,
};

const tabs = Object.keys(tabComponents) as ClubTab[];

export function ClubScreen(): ReactNode {
  const { t } = useTranslation();
  const { club } = useSession();
  const [{ tab: selectedTab = 'agenda' }, setParams] = useClubParams();
  const TabContent = tabComponents[selectedTab];
  return (
    <Screen
      header={
        <>
          <TitleHeader title={club.name} isOnSurface />
          <TabStrip
            tabs={tabs.map(value => ({ value, label: t(`club.tabs.${value}`) }))}
            value={selectedTab}
            onChange={tab => setParams({ tab })}
          />
        </>
      }
    >
      <TabContent />
    </Screen>
  );
}
