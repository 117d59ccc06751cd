import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IconName } from '../common';

interface FindJobsStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty state whose action opens the Jobs tab. */
export function FindJobsState(props: FindJobsStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('jobs.findJobs'),
        icon: 'search',
        onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true }),
      }}
    />
  );
}
