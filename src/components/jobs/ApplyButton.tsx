import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../api/types';
import { useApply } from '../../hooks/useApplications';
import { Button, type ButtonProps } from '../common';

interface ApplyButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  job: Job;
  hasApplied: boolean;
}

export function ApplyButton({ job, hasApplied, ...buttonProps }: ApplyButtonProps) {
  const { t } = useTranslation();
  const apply = useApply();

  async function applyToJob() {
    if (await apply(job)) await impactAsync(ImpactFeedbackStyle.Light);
  }

  return hasApplied ? (
    <Button
      {...buttonProps}
      label={t('myJobs.status.applied')}
      variant="success"
      icon="checkmark"
      disabled
    />
  ) : (
    <Button {...buttonProps} label={t('jobs.apply')} onPress={applyToJob} />
  );
}
