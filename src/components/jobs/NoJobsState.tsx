import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useJobCount, type JobFilters } from '../../hooks/useJobs';
import { spacing } from '../../theme';
import { chooseWiderRadius } from '../../utils/searchRadius';
import { Button, EmptyState, HaloIcon, TradeTile } from '../common';

interface NoJobsStateProps {
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}

export function hasNarrowingFilter({ trade, minWage }: JobFilters): boolean {
  return trade !== undefined || minWage !== undefined;
}

export function NoJobsState({ filters, onChange }: NoJobsStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobCounts = {
    5: undefined,
    10: useJobCount({ ...filters, radius: 10 }),
    25: useJobCount({ ...filters, radius: 25 }),
    50: useJobCount({ ...filters, radius: 50 }),
  };
  const radius = chooseWiderRadius(filters.radius, (wider) => Boolean(jobCounts[wider]?.count));
  const jobCount = radius && jobCounts[radius];
  const isFiltered = hasNarrowingFilter(filters);

  const message =
    radius && jobCount?.count
      ? t(jobCount.capped ? 'jobs.empty.cappedWiderCount' : 'jobs.empty.widerCount', {
          count: jobCount.count,
          distance: radius,
        })
      : t('jobs.empty.checkLater');
  const action = radius
    ? {
        label: t('jobs.empty.widen', { distance: radius }),
        onPress: () => onChange({ ...filters, radius }),
      }
    : { label: t('jobs.changeLocation'), onPress: () => navigation.navigate('ChangeLocation') };

  return (
    <EmptyState
      picture={<SearchAreaPicture />}
      title={t(isFiltered ? 'jobs.empty.filteredTitle' : 'jobs.empty.title')}
      message={message}
      action={action}
    >
      {isFiltered && (
        <Button
          label={t('jobs.filters.clear')}
          variant="link"
          onPress={() => onChange({ radius: filters.radius })}
        />
      )}
    </EmptyState>
  );
}

function SearchAreaPicture() {
  return (
    <View>
      <HaloIcon icon="location" />
      <View style={styles.topRight}>
        <TradeTile trade="mason" size="sm" />
      </View>
      <View style={styles.bottomLeft}>
        <TradeTile trade="painter" size="sm" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topRight: { position: 'absolute', top: spacing.xs, right: -spacing.md },
  bottomLeft: { position: 'absolute', bottom: spacing.sm, left: -spacing.md },
});
