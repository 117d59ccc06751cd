import { useTranslation } from 'react-i18next';

import type { Trade } from '../../api/types';
import { getTradeSpeech } from '../../speech/profileSpeech';
import { Chip, SpokenSheet, TradePicker, type SheetProps } from '../common';

interface TradeFilterSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  selectedTrade: Trade | undefined;
  /** Called after onClose. Undefined means all trades. */
  onSelect: (trade: Trade | undefined) => void;
}

export function TradeFilterSheet({ selectedTrade, onSelect, ...sheet }: TradeFilterSheetProps) {
  const { t } = useTranslation();
  const title = t('jobs.filters.tradeTitle');
  const getSpeech = () => [{ text: title }, ...getTradeSpeech(t)];

  function selectTrade(trade: Trade | undefined) {
    sheet.onClose();
    onSelect(trade);
  }

  return (
    <SpokenSheet {...sheet} title={title} getSpeech={getSpeech}>
      <Chip
        label={t('jobs.filters.allTrades')}
        icon="apps"
        selected={selectedTrade === undefined}
        onPress={() => selectTrade(undefined)}
      />
      <TradePicker value={selectedTrade} onChange={selectTrade} />
    </SpokenSheet>
  );
}
