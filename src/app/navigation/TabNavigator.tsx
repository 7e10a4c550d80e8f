import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback } from 'react';

import type { TabRoutes } from '../../shared/navigation';
import { HistoryStack } from './HistoryStack';
import { PeopleStack } from './PeopleStack';
import { SettingsStack } from './SettingsStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

type Props = { onTabBarHeightChange: (height: number) => void };

export function TabNavigator({ onTabBarHeightChange }: Props): ReactElement {
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => (
      <TabBar {...props} onHeightChange={onTabBarHeightChange} />
    ),
    [onTabBarHeightChange],
  );
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="PeopleTab" component={PeopleStack} />
      <Tabs.Screen name="HistoryTab" component={HistoryStack} />
      <Tabs.Screen name="SettingsTab" component={SettingsStack} />
    </Tabs.Navigator>
  );
}
