import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiaryEntry } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { getMonth, listMonths } from '../../diary/calendar';
import { getMonthTotals } from '../../diary/totals';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors, radius, sizes, spacing } from '../../theme';
import { formatDatePattern, getIndiaDate } from '../../utils/dates';
import { formatRupees } from '../../utils/rupees';
import { Card, Text } from '../common';

const MONTH_COUNT = 4;
const SERIES = [
  { name: 'earned', color: colors.primary },
  { name: 'received', color: colors.accent },
] as const;

/** Bars of the amounts earned and received in recent months, with the earned amount on top. */
export function MonthChart({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useCurrentTime();
  const months = getMonthTotals(entries, listMonths(getMonth(getIndiaDate(now)), MONTH_COUNT));
  const maxAmount = Math.max(...months.flatMap(({ earned, received }) => [earned, received]));
  if (maxAmount === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="subtitle">
        {t('diary.byMonth')}
      </Text>
      <View style={styles.months}>
        {months.map((totals) => (
          <View
            key={totals.month}
            role="img"
            accessible
            aria-label={t('diary.monthSummary', {
              month: formatDatePattern(totals.month, 'MMMM', language),
              earned: formatRupees(totals.earned),
              received: formatRupees(totals.received),
            })}
            style={styles.month}
          >
            <Text variant="pill" maxFontSizeMultiplier={1.15}>
              {formatRupees(totals.earned)}
            </Text>
            <View style={styles.bars}>
              {SERIES.map(({ name, color }) => (
                <View
                  key={name}
                  style={[
                    styles.bar,
                    { height: (sizes.tile.lg * totals[name]) / maxAmount, backgroundColor: color },
                  ]}
                />
              ))}
            </View>
            <Text variant="small" tone="muted" maxFontSizeMultiplier={1.15}>
              {formatDatePattern(totals.month, language === 'hi' ? 'MMMM' : 'MMM', language)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {SERIES.map(({ name, color }) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="small" tone="secondary">
              {t(`diary.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', alignItems: 'flex-end' },
  month: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: {
    width: spacing.xl,
    minHeight: spacing.xxs,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radius.full },
});
