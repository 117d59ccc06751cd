import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { MyJobsScreen } from '../screens/myJobs/MyJobsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useNotificationTaps();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="MyJobs" component={MyJobsScreen} />
    </Tab.Navigator>
  );
}
