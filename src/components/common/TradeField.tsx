import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trade } from '../../api/types';
import { getTradeSpeech } from '../../speech/profileSpeech';
import { spacing } from '../../theme';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SpokenSheet } from './SpokenSheet';
import { Text } from './Text';
import { TradePicker } from './TradePicker';
import { TradeTile } from './TradeTile';

interface TradeFieldProps {
  label: string;
  value: Trade;
  onChange: (trade: Trade) => void;
}

/** The chosen trade as one row, which opens the grid in a sheet. */
export function TradeField({ label, value, onChange }: TradeFieldProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseTrade(trade: Trade) {
    onChange(trade);
    setIsChoosing(false);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <ListGroup>
        <ListRow
          label={t(`trades.${value}`)}
          value={t('common.change')}
          leading={<TradeTile trade={value} />}
          onPress={() => setIsChoosing(true)}
        />
      </ListGroup>
      <SpokenSheet
        getSpeech={() => [{ text: label }, ...getTradeSpeech(t)]}
        visible={isChoosing}
        title={label}
        onClose={() => setIsChoosing(false)}
      >
        <TradePicker value={value} onChange={chooseTrade} />
      </SpokenSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
