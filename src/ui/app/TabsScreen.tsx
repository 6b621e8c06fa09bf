import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalendarSyncTask } from '@ui/features/calendar/components/CalendarSyncTask';
import { ClubScreen } from '@ui/features/club/screens/ClubScreen';
import { HomeScreen } from '@ui/features/home/screens/HomeScreen';
import { InboxPrefetchTask } from '@ui/features/inbox/components/InboxPrefetchTask';
import { LanguageSyncTask } from '@ui/features/more/components/LanguageSyncTask';
import { MoreScreen } from '@ui/features/more/screens/MoreScreen';
import { NewsScreen } from '@ui/features/news/screens/NewsScreen';
import { PushTask } from '@ui/features/notifications/components/PushTask';
import { TeamsScreen } from '@ui/features/teams/screens/TeamsScreen';
import { Icon, type IconName } from '@ui/shared/components';
import { listScreenNames, type TabParamList } from '@ui/shared/navigation';
import { textStyles, usePalette } from '@ui/shared/theme';

import { renderInErrorBoundary } from './ScreenErrorBoundary';

interface TabDefinition {
  getComponent: () => ComponentType;
  activeIcon: IconName;
  icon: IconName;
}

const tabBarHeight = 56;

const Tabs = createBottomTabNavigator<TabParamList>();

/** In the order of the tab bar. */
const tabs: Record<keyof TabParamList, TabDefinition> = {
  Home: {
    getComponent: () => HomeScreen,
    activeIcon: 'home-variant',
    icon: 'home-variant-outline',
  },
  News: {
    getComponent: () => NewsScreen,
    activeIcon: 'newspaper-variant',
    icon: 'newspaper-variant-outline',
  },
  Teams: {
    getComponent: () => TeamsScreen,
    activeIcon: 'account-group',
    icon: 'account-group-outline',
  },
  Club: {
    getComponent: () => ClubScreen,
    activeIcon: 'flag-variant',
    icon: 'flag-variant-outline',
  },
  More: {
    getComponent: () => MoreScreen,
    activeIcon: 'dots-horizontal-circle',
    icon: 'dots-horizontal-circle-outline',
  },
};

/** Stays mounted for the whole member or guest session, so it also mounts the session's tasks. */
export function TabsScreen(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <Tabs.Navigator
        screenLayout={renderInErrorBoundary}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
          tabBarInactiveTintColor: palette.textMuted,
          tabBarLabelStyle: { ...textStyles.label, fontWeight: 'normal' },
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: tabBarHeight + bottom },
          tabBarIcon: ({ focused }) =>
            focused ? (
              <Icon name={tabs[route.name].activeIcon} color="primary" />
            ) : (
              <Icon name={tabs[route.name].icon} />
            ),
        })}
      >
        {listScreenNames(tabs).map(name => (
          <Tabs.Screen key={name} name={name} getComponent={tabs[name].getComponent} />
        ))}
      </Tabs.Navigator>
      <LanguageSyncTask />
      <PushTask />
      <InboxPrefetchTask />
      <CalendarSyncTask />
    </>
  );
}
