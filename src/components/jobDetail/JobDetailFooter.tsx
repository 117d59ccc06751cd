import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Job } from '../../api/types';
import { sizes, spacing } from '../../theme';
import type { JobProgress } from '../../utils/jobProgress';
import { Notice, Text } from '../common';
import { ApplyButton } from '../jobs/ApplyButton';
import { EngagementActions } from '../myJobs/EngagementActions';
import { progressAppearances } from '../myJobs/ProgressPill';
import { ReplyButtons } from '../myJobs/ReplyButtons';
import { QueuedLabel } from '../offline/QueuedLabel';

interface JobDetailFooterProps {
  job: Job;
  progress: JobProgress;
  isWaiting: boolean;
}

/** The main action for the job, or the reason why there is none. */
export function JobDetailFooter({ job, progress, isWaiting }: JobDetailFooterProps) {
  const { t } = useTranslation();

  if (progress.stage === 'engaged') {
    return <EngagementActions jobId={job.id} engagement={progress.engagement} size="large" />;
  }
  if (progress.stage === 'invited') {
    return <ReplyButtons invitation={progress.invitation} size="large" />;
  }
  if (progress.stage === 'closed') {
    return (
      <Notice {...progressAppearances.job_closed} title={t('jobs.closed')}>
        {t('jobs.detail.closedMessage')}
      </Notice>
    );
  }
  if (progress.stage === 'responded' && progress.status !== 'applied') {
    const { status } = progress;
    return (
      <>
        <Notice {...progressAppearances[status]} title={t(`myJobs.status.${status}`)}>
          {t(`myJobs.nextStep.${status}`)}
        </Notice>
        {isWaiting && <QueuedLabel />}
      </>
    );
  }

  const hasApplied = progress.stage === 'responded';
  return (
    <>
      {hasApplied && isWaiting ? (
        <QueuedLabel style={styles.queued} />
      ) : (
        <ApplyButton job={job} hasApplied={hasApplied} />
      )}
      <Text variant="small" tone="muted" align="center" maxFontSizeMultiplier={1.4}>
        {t(hasApplied && !isWaiting ? 'myJobs.nextStep.applied' : 'jobs.detail.applyShares')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the button that it replaces, so a second tap lands on nothing else.
  queued: { minHeight: sizes.primaryButton, paddingVertical: spacing.lg },
});
