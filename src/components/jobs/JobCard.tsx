import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Job } from '../../api/types';
import { useApplicationState } from '../../hooks/useApplications';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { sizes, spacing } from '../../theme';
import { isJobOpen } from '../../utils/jobSchedule';
import { Card } from '../common';
import { ProgressPill } from '../myJobs/ProgressPill';
import { QueuedLabel } from '../offline/QueuedLabel';
import { ApplyButton } from './ApplyButton';
import { EmployerName } from './EmployerName';
import { JobHeading } from './JobHeading';
import { JobLocality } from './JobLocality';
import { JobTerms } from './JobTerms';

interface JobCardProps {
  job: Job;
  hasAcceptedInvitation: boolean;
}

export const JobCard = memo(function JobCard({ job, hasAcceptedInvitation }: JobCardProps) {
  const { status, isWaiting } = useApplicationState(job);
  const now = useCurrentTime();

  function renderAction() {
    if (hasAcceptedInvitation) return <ProgressPill status="accepted" style={styles.pill} />;
    if (status && status !== 'applied') return <ProgressPill status={status} style={styles.pill} />;
    if (!isJobOpen(job, now)) return <ProgressPill status="job_closed" style={styles.pill} />;
    if (isWaiting) return null;
    return (
      <ApplyButton job={job} hasApplied={status === 'applied'} size="medium" style={styles.apply} />
    );
  }

  return (
    <Card speechId={job.id} testID="job-card">
      <JobHeading job={job}>
        <EmployerName employer={job.employer} />
        <JobLocality job={job} />
      </JobHeading>
      <JobTerms job={job}>{renderAction()}</JobTerms>
      {isWaiting && <QueuedLabel />}
    </Card>
  );
});

const styles = StyleSheet.create({
  apply: { flexGrow: 1, minWidth: sizes.tile.xl + spacing.sm },
  pill: { alignSelf: 'center' },
});
