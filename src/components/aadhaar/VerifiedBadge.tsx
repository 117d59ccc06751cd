import { useTranslation } from 'react-i18next';

import { Notice } from '../common';

export function VerifiedBadge({ last4 }: { last4?: string }) {
  const { t } = useTranslation();
  return (
    <Notice tone="success" icon="shield-checkmark" title={t('profile.verified')}>
      {last4 && `XXXX XXXX ${last4}`}
    </Notice>
  );
}
