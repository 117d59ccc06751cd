import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Trade } from '../../api/types';
import { spacing } from '../../theme';
import { TRADES } from '../../utils/trades';
import { ChoiceCard } from './ChoiceCard';
import { Text } from './Text';
import { TradeTile } from './TradeTile';

const MAX_FONT_SCALE_FOR_THREE_COLUMNS = 1.2;

interface TradePickerProps {
  value: Trade | null | undefined;
  onChange: (trade: Trade) => void;
}

/** The grid of all trades. A card is highlighted while the speech item with its trade as ID is read. */
export function TradePicker({ value, onChange }: TradePickerProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const columnStyle = fontScale > MAX_FONT_SCALE_FOR_THREE_COLUMNS ? styles.half : styles.third;
  return (
    <View role="radiogroup" style={styles.grid}>
      {TRADES.map((trade) => (
        <ChoiceCard
          key={trade}
          label={t(`trades.${trade}`)}
          selected={trade === value}
          speechId={trade}
          onPress={() => onChange(trade)}
          style={[styles.card, columnStyle]}
        >
          <TradeTile trade={trade} size="lg" />
          <Text
            variant="small"
            align="center"
            bold
            maxFontSizeMultiplier={1.6}
            style={styles.label}
          >
            {t(`trades.${trade}`)}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxs },
  third: { flexBasis: '30%' },
  half: { flexBasis: '45%' },
  label: { alignSelf: 'stretch' },
});
