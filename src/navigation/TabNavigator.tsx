import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { MyJobsScreen } from '../screens/myJobs/MyJobsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SchemesScreen } from '../screens/schemes/SchemesScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useNotificationTaps();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="MyJobs" component={MyJobsScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Schemes" component={SchemesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
