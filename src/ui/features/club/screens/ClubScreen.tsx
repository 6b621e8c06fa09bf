import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabStrip } from '@ui/shared/components';
import { Screen, TitleHeader } from '@ui/shared/layout';
import type { ClubTab, TabParamList } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';

import { ClubAgenda } from '../components/ClubAgenda';
import { ClubInfo } from '../components/ClubInfo';
import { ClubResults } from '../components/ClubResults';
import { TrainingSchedule } from '../components/TrainingSchedule';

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
  const navigation = useNavigation<NavigationProp<TabParamList, 'Club'>>();
  const selectedTab = useRoute<RouteProp<TabParamList, 'Club'>>().params?.tab ?? 'agenda';
  const TabContent = tabComponents[selectedTab];
  return (
    <Screen
      header={
        <>
          <TitleHeader title={club.name} isOnSurface />
          <TabStrip
            tabs={tabs.map(value => ({ value, label: t(`club.tabs.${value}`) }))}
            value={selectedTab}
            onChange={tab => navigation.setParams({ tab })}
          />
        </>
      }
    >
      <TabContent />
    </Screen>
  );
}
