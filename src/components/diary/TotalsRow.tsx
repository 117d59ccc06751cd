import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiaryEntry } from '../../api/types';
import { getTotals } from '../../diary/totals';
import { colors, radius, spacing, tones, type Tone } from '../../theme';
import { formatRupees } from '../../utils/rupees';
import { Text } from '../common';

function Total({ label, amount, tone }: { label: string; amount: number; tone?: Tone }) {
  return (
    <View
      accessible
      aria-label={`${label} ${formatRupees(amount)}`}
      style={[styles.total, tone && { backgroundColor: tones[tone].background }]}
    >
      <Text variant="amountSmall" tone={tone} maxFontSizeMultiplier={1.7}>
        {formatRupees(amount)}
      </Text>
      <Text variant="small" tone={tone ?? 'muted'}>
        {label}
      </Text>
    </View>
  );
}

export function TotalsRow({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  const { earned, received, due } = getTotals([entry]);
  return (
    <View style={styles.row}>
      <Total label={t('diary.earned')} amount={earned} />
      <Total label={t('diary.received')} amount={received} />
      {due < 0 ? (
        <Total label={t('diary.inAdvance')} amount={-due} tone="info" />
      ) : (
        <Total label={t('diary.remaining')} amount={due} tone={due > 0 ? 'waiting' : 'success'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  total: {
    flexGrow: 1,
    minWidth: '30%',
    padding: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.page,
  },
});
