import { useTranslation } from 'react-i18next';

import { SetupStep } from '../../../components/onboarding/SetupStep';
import { TradeGridField } from '../../../components/profileForm/TradeGridField';
import { TRADES } from '../../../utils/trades';

export function TradeStep() {
  const { t } = useTranslation();
  return (
    <SetupStep
      step="Trade"
      getSpeech={() => TRADES.map((trade) => ({ id: trade, text: t(`trades.${trade}`) }))}
    >
      <TradeGridField />
    </SetupStep>
  );
}
