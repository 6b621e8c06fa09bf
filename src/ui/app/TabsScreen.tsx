import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@ui/shared/components';
import type { TabParamList } from '@ui/shared/navigation';
import { textStyles, usePalette } from '@ui/shared/theme';

import { features } from './features';
import { renderInErrorBoundary } from './ScreenErrorBoundary';

type TabName = keyof TabParamList;

const tabBarHeight = 56;

const Tabs = createBottomTabNavigator<TabParamList>();

const tabIcons: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  News: { active: 'newspaper-variant', inactive: 'newspaper-variant-outline' },
  Teams: { active: 'account-group', inactive: 'account-group-outline' },
  Club: { active: 'flag-variant', inactive: 'flag-variant-outline' },
  More: { active: 'dots-horizontal-circle', inactive: 'dots-horizontal-circle-outline' },
};

const tabEntries = features.flatMap(feature => Object.entries(feature.tabs ?? {})) as [
  TabName,
  () => ComponentType,
][];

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
              <Icon name={tabIcons[route.name].active} color="primary" />
            ) : (
              <Icon name={tabIcons[route.name].inactive} />
            ),
        })}
      >
        {tabEntries.map(([name, getComponent]) => (
          <Tabs.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tabs.Navigator>
      {features.map(({ SessionTask }, index) => SessionTask && <SessionTask key={index} />)}
    </>
  );
}
