import { useTranslation } from 'react-i18next';

import type { Trade } from '../../api/types';
import { TRADES } from '../../utils/trades';
import { Chip, Sheet, SheetReadAloudButton, TradePicker, type SheetProps } from '../common';

interface TradeFilterSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  selectedTrade: Trade | undefined;
  /** Called after onClose. Undefined means all trades. */
  onSelect: (trade: Trade | undefined) => void;
}

export function TradeFilterSheet({ selectedTrade, onSelect, ...sheet }: TradeFilterSheetProps) {
  const { t } = useTranslation();
  const title = t('jobs.filters.tradeTitle');
  const getSpeech = () => [
    { text: title },
    ...TRADES.map((trade) => ({ id: trade, text: t(`trades.${trade}`) })),
  ];

  function selectTrade(trade: Trade | undefined) {
    sheet.onClose();
    onSelect(trade);
  }

  return (
    <Sheet {...sheet} title={title} headerRight={<SheetReadAloudButton getSpeech={getSpeech} />}>
      <Chip
        label={t('jobs.filters.allTrades')}
        icon="apps"
        selected={selectedTrade === undefined}
        onPress={() => selectTrade(undefined)}
      />
      <TradePicker value={selectedTrade} onChange={selectTrade} />
    </Sheet>
  );
}
