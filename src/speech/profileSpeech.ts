import type { TFunction } from 'i18next';

import { parseWholeNumber } from '../utils/digits';
import { type ProfileFormValues } from '../utils/profileForm';
import { TRADES } from '../utils/trades';
import type { SpeechItem } from './ReadAloudPlayer';

/** Returns one item for each card of TradePicker. */
export function getTradeSpeech(t: TFunction): SpeechItem[] {
  return TRADES.map((trade) => ({ id: trade, text: t(`trades.${trade}`) }));
}

/** Returns one item for each number field of the profile form, with the field's name as its ID. */
export function getNumberFieldSpeech(values: ProfileFormValues, t: TFunction): SpeechItem[] {
  const years = t('common.years', { count: parseWholeNumber(values.experienceYears) || 0 });
  const wage = t('common.spokenRupees', { count: parseWholeNumber(values.expectedWage) || 0 });
  return [
    { id: 'experienceYears', text: `${t('onboarding.fields.experience')}: ${years}` },
    { id: 'expectedWage', text: `${t('onboarding.fields.wage')}: ${wage}` },
  ];
}
