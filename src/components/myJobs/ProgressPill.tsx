import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Tone } from '../../theme';
import type { ProgressStatus } from '../../utils/jobProgress';
import { StatusPill, type IconName } from '../common';

export const progressAppearances: Record<ProgressStatus, { tone: Tone; icon: IconName }> = {
  applied: { tone: 'waiting', icon: 'hourglass' },
  shortlisted: { tone: 'shortlisted', icon: 'star' },
  hired: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'error', icon: 'close-circle' },
  withdrawn: { tone: 'closed', icon: 'arrow-undo' },
  job_closed: { tone: 'closed', icon: 'lock-closed' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'closed', icon: 'close-circle' },
  expired: { tone: 'closed', icon: 'time' },
};

interface ProgressPillProps {
  status: ProgressStatus;
  style?: StyleProp<ViewStyle>;
}

export function ProgressPill({ status, style }: ProgressPillProps) {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`myJobs.status.${status}`)}
      {...progressAppearances[status]}
      style={style}
    />
  );
}
