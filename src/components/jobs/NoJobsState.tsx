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
  const title = t(isFiltered ? 'jobs.empty.filteredTitle' : 'jobs.empty.title');
  const picture = <SearchAreaPicture />;

  const clearAction = {
    label: t('jobs.filters.clear'),
    onPress: () => onChange({ radius: filters.radius }),
  };
  const widenAction = radius
    ? {
        label: t('jobs.empty.widen', { distance: radius }),
        onPress: () => onChange({ ...filters, radius }),
      }
    : { label: t('jobs.changeLocation'), onPress: () => navigation.navigate('ChangeLocation') };

  if (radius && jobCount?.count) {
    const messageKey = jobCount.capped ? 'jobs.empty.cappedWiderCount' : 'jobs.empty.widerCount';
    const message = t(messageKey, { count: jobCount.count, distance: radius });
    return (
      <EmptyState picture={picture} title={title} message={message} action={widenAction}>
        {isFiltered && <Button {...clearAction} variant="link" />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      picture={picture}
      title={title}
      message={t(isFiltered ? 'jobs.empty.relaxFilters' : 'jobs.empty.checkLater')}
      action={isFiltered ? clearAction : widenAction}
    >
      {isFiltered && radius && <Button {...widenAction} variant="link" />}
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
