import { useTranslation } from 'react-i18next';

import { getErrorKey, isRetryable } from '../../api/errors';
import { describeError } from '../../utils/errorText';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  /** Offered only when repeating the request can succeed. */
  onRetry?: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = getErrorKey(error) === 'offline';
  const canRetry = onRetry !== undefined && isRetryable(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert'}
      tone={isOffline ? 'info' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={describeError(error, t)}
      action={
        canRetry
          ? { label: t('common.retry'), icon: 'refresh', onPress: () => void onRetry() }
          : undefined
      }
    />
  );
}
