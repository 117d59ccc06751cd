import { useTranslation } from 'react-i18next';

import { Notice } from '../common';

export function RateLimitNotice({ retryAfterSeconds }: { retryAfterSeconds: number }) {
  const { t } = useTranslation();
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return (
    <Notice tone="error" icon="time">
      {minutes <= 60
        ? t('onboarding.signIn.retryInMinutes', { count: minutes })
        : t('onboarding.signIn.retryInHours', { count: Math.ceil(minutes / 60) })}
    </Notice>
  );
}
