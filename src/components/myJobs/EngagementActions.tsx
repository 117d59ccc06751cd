import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Engagement } from '../../api/types';
import { useContactLinks } from '../../hooks/useContactLinks';
import { ButtonPair, type ButtonProps } from '../common';

interface EngagementActionsProps {
  jobId: string;
  engagement: Engagement;
  size: ButtonProps['size'];
}

export function EngagementActions({ jobId, engagement, size }: EngagementActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useContactLinks();
  return (
    <ButtonPair
      size={size}
      first={{
        label: t('myJobs.engagement.call'),
        icon: 'call',
        onPress: () => callPhone(engagement.contactPhone),
      }}
      second={{
        label: t('myJobs.engagement.diary'),
        icon: 'calendar-outline',
        variant: 'secondary',
        onPress: () => navigation.navigate('DiaryEntry', { jobId }),
      }}
    />
  );
}
