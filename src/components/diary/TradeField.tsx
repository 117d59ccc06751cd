import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trade } from '../../api/types';
import { ListGroup, ListRow, Sheet, TradePicker, TradeTile } from '../common';

export function TradeField({
  value,
  onChange,
}: {
  value: Trade;
  onChange: (trade: Trade) => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('diary.form.trade');
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<TradeTile trade={value} />}
          label={t(`trades.${value}`)}
          description={label}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <TradePicker
          value={value}
          onChange={(trade) => {
            onChange(trade);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
