import { useTranslation } from 'react-i18next';

import { isRetryable } from '../../api/errors';
import type { Locality } from '../../api/types';
import type { useLocalitySearch } from '../../hooks/useLocalitySearch';
import { describeError } from '../../utils/errorText';
import { Button, ListGroup, ListRow, Notice } from '../common';

interface LocalityResultsProps {
  search: ReturnType<typeof useLocalitySearch>;
  onChoose: (locality: Locality) => void;
}

function describeRegion({ district, state, pincode }: Locality): string {
  return [district, state, pincode].filter(Boolean).join(', ');
}

export function LocalityResults({ search, onChoose }: LocalityResultsProps) {
  const { t } = useTranslation();
  const { localities, error, isFetching, isPinCode, refetch } = search;

  if (error && !localities) {
    const retryButton = (
      <Button
        label={t('common.retry')}
        variant="secondary"
        size="medium"
        onPress={() => void refetch()}
      />
    );
    return (
      <Notice tone="error" action={isRetryable(error) && retryButton}>
        {describeError(error, t)}
      </Notice>
    );
  }
  if (!localities) return null;
  if (localities.length === 0) {
    return isFetching ? null : (
      <Notice icon="search" title={t('onboarding.location.noMatchTitle')}>
        {t(isPinCode ? 'onboarding.location.noMatchPin' : 'onboarding.location.noMatchName')}
      </Notice>
    );
  }
  return (
    <ListGroup>
      {localities.map((locality, index) => (
        <ListRow
          key={index}
          icon="location-outline"
          label={locality.name}
          description={describeRegion(locality)}
          onPress={() => onChoose(locality)}
        />
      ))}
    </ListGroup>
  );
}
