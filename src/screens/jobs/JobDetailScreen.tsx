import { useTranslation } from 'react-i18next';

import { getErrorKey } from '../../api/errors';
import { EmptyState, ErrorState, Screen, SkeletonCards } from '../../components/common';
import { JobDetail } from '../../components/jobDetail/JobDetail';
import { useJob } from '../../hooks/useJob';
import type { RootScreenProps } from '../../navigation/types';

export function JobDetailScreen({ navigation, route }: RootScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const { job, error, refresh } = useJob(route.params.jobId);

  if (job) return <JobDetail job={job} onRefresh={refresh} />;

  if (getErrorKey(error) === 'not_found') {
    const title = t('jobs.detail.removedTitle');
    const message = t('jobs.detail.removedMessage');
    return (
      <Screen getSpeech={() => [{ text: title }, { text: message }]} onBack={navigation.goBack}>
        <EmptyState
          icon="eye-off"
          title={title}
          message={message}
          action={{
            label: t('jobs.detail.seeOtherJobs'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }),
          }}
        />
      </Screen>
    );
  }

  const spokenText = error ? t(`errors.${getErrorKey(error)}`) : t('common.loading');
  return (
    <Screen getSpeech={() => [{ text: spokenText }]} onBack={navigation.goBack}>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonCards count={3} />}
    </Screen>
  );
}
