import { useTranslation } from 'react-i18next';

import { Notice, Text } from '../common';

export function NotGovernmentNotice() {
  const { t } = useTranslation();
  return (
    <Notice>
      <Text bold>{t('schemes.noticeTitle')}</Text> {t('schemes.noticeMessage')}
    </Notice>
  );
}
