import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trade } from '../../api/types';
import { spacing } from '../../theme';
import type { ProfileFormValues } from '../../utils/profileForm';
import { ListGroup, ListRow, Sheet, Text, TradePicker, TradeTile } from '../common';
import { OtherTradeField } from './OtherTradeField';

/** The chosen trade as one row, which opens the grid in a sheet. */
export function TradeSheetField() {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { field } = useController<ProfileFormValues, 'trade'>({ name: 'trade' });
  const trade = field.value ?? 'other';

  function chooseTrade(choice: Trade) {
    field.onChange(choice);
    setIsChoosing(false);
  }

  return (
    <>
      <View style={styles.field}>
        <Text variant="label">{t('onboarding.fields.trade')}</Text>
        <ListGroup>
          <ListRow
            label={t(`trades.${trade}`)}
            value={t('common.change')}
            leading={<TradeTile trade={trade} />}
            onPress={() => setIsChoosing(true)}
          />
        </ListGroup>
      </View>
      <OtherTradeField />
      <Sheet
        visible={isChoosing}
        title={t('onboarding.setup.Trade.title')}
        onClose={() => setIsChoosing(false)}
      >
        <TradePicker value={trade} onChange={chooseTrade} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
