import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';

import type { PushData } from '../api/types';
import type { RootStackParamList, TabParamList } from './types';

type Navigation = Pick<NavigationProp<RootStackParamList>, 'navigate'>;

/** Opens the screen that a notification is about. An unknown type opens the list. */
export function openNotification(
  navigation: Navigation,
  { type, jobId }: Partial<Pick<PushData, 'type' | 'jobId'>>,
): void {
  const openTab = (tab: NavigatorScreenParams<TabParamList>) =>
    navigation.navigate('Tabs', tab, { pop: true });

  switch (type) {
    case 'invitation':
      return openTab({ screen: 'MyJobs', params: { segment: 'invitations' } });
    case 'shortlisted':
    case 'hired':
    case 'rejected':
      return openTab({ screen: 'MyJobs', params: { segment: 'applied' } });
    case 'job_alert':
    case 'job_cancelled':
      return jobId ? navigation.navigate('JobDetail', { jobId }) : openTab({ screen: 'Jobs' });
    case 'report_outcome':
      return navigation.navigate('MyReports');
    case 'referral':
      return openTab({ screen: 'Wallet' });
    default:
      return navigation.navigate('Notifications');
  }
}
