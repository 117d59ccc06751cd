import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useNotificationTaps } from '../hooks/useNotificationTaps';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useNotificationTaps();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {null}
    </Tab.Navigator>
  );
}
