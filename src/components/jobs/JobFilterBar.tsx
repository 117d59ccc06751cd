import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JobFilters } from '../../hooks/useJobs';
import { spacing } from '../../theme';
import { formatRupees } from '../../utils/rupees';
import { SEARCH_RADII, type SearchRadius } from '../../utils/searchRadius';
import { Chip, IconTile, OptionSheet, type IconName } from '../common';
import { TradeFilterSheet } from './TradeFilterSheet';

const MIN_WAGES = [500, 700, 900, 1100, 1300];

const radiusIcons: Record<SearchRadius, IconName> = {
  5: 'walk',
  10: 'bicycle',
  25: 'bus',
  50: 'train',
};

interface JobFilterBarProps {
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}

export function JobFilterBar({ filters, onChange }: JobFilterBarProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<keyof JobFilters | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const radiusOptions = SEARCH_RADII.map((radius) => ({
    value: radius,
    label: t('jobs.filters.within', { distance: radius }),
    leading: <IconTile icon={radiusIcons[radius]} tone="info" size="sm" shape="circle" />,
  }));
  const wageOptions = [
    { value: null, label: t('jobs.filters.anyWage') },
    ...MIN_WAGES.map((wage) => ({
      value: wage,
      label: t('jobs.filters.wageOrMore', { wage: formatRupees(wage) }),
    })),
  ];

  return (
    <View>
      <View style={styles.chips}>
        <Chip
          dropdown
          fill
          selected
          label={t('common.kilometres', { distance: filters.radius })}
          onPress={() => setOpenSheet('radius')}
        />
        <Chip
          dropdown
          fill
          selected={filters.trade !== undefined}
          label={filters.trade ? t(`trades.${filters.trade}`) : t('jobs.filters.allTrades')}
          onPress={() => setOpenSheet('trade')}
        />
        <Chip
          dropdown
          fill
          selected={filters.minWage !== undefined}
          label={filters.minWage ? `${formatRupees(filters.minWage)}+` : t('jobs.filters.wage')}
          onPress={() => setOpenSheet('minWage')}
        />
      </View>
      <OptionSheet
        visible={openSheet === 'radius'}
        title={t('jobs.filters.radiusTitle')}
        options={radiusOptions}
        selectedValue={filters.radius}
        onSelect={(radius) => onChange({ ...filters, radius })}
        onClose={closeSheet}
      />
      <TradeFilterSheet
        visible={openSheet === 'trade'}
        selectedTrade={filters.trade}
        onSelect={(trade) => onChange({ ...filters, trade })}
        onClose={closeSheet}
      />
      <OptionSheet<number | null>
        visible={openSheet === 'minWage'}
        title={t('jobs.filters.wageTitle')}
        options={wageOptions}
        selectedValue={filters.minWage ?? null}
        onSelect={(minWage) => onChange({ ...filters, minWage: minWage ?? undefined })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
