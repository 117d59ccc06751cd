import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '../common';

export function QueuedLabel({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  return <Notice tone="waiting" icon="time" title={t('offline.queued')} style={style} />;
}
