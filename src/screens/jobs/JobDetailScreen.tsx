import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKey } from '../../api/errors';
import { JOB_LISTS_QUERY_KEY } from '../../api/queryKeys';
import { ErrorState, Screen, SkeletonCards } from '../../components/common';
import { JobDetail } from '../../components/jobDetail/JobDetail';
import { FindJobsState } from '../../components/jobs/FindJobsState';
import { useJob } from '../../hooks/useJob';
import type { RootScreenProps } from '../../navigation/types';
import { describeMissingData } from '../../utils/errorText';

export function JobDetailScreen({ navigation, route }: RootScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const { job, error, refresh } = useJob(route.params.jobId);
  const queryClient = useQueryClient();
  const isRemoved = getErrorKey(error) === 'not_found';

  useEffect(() => {
    if (isRemoved) void queryClient.invalidateQueries({ queryKey: JOB_LISTS_QUERY_KEY });
  }, [isRemoved, queryClient]);

  if (job) return <JobDetail job={job} onRefresh={refresh} />;

  if (isRemoved) {
    const title = t('jobs.detail.removedTitle');
    const message = t('jobs.detail.removedMessage');
    return (
      <Screen getSpeech={() => [{ text: title }, { text: message }]} onBack={navigation.goBack}>
        <FindJobsState icon="eye-off" title={title} message={message} />
      </Screen>
    );
  }

  const spokenText = describeMissingData(error, t);
  return (
    <Screen getSpeech={() => [{ text: spokenText }]} onBack={navigation.goBack}>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonCards count={3} />}
    </Screen>
  );
}
