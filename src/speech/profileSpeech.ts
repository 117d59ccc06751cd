import type { TFunction } from 'i18next';

import { parseWholeNumber, type ProfileFormValues } from '../utils/profileForm';
import type { SpeechItem } from './ReadAloudPlayer';

/** Returns one item for each number field of the profile form, with the field's name as its ID. */
export function getNumberFieldSpeech(values: ProfileFormValues, t: TFunction): SpeechItem[] {
  const years = t('common.years', { count: parseWholeNumber(values.experienceYears) || 0 });
  const wage = t('common.spokenRupees', { count: parseWholeNumber(values.expectedWage) || 0 });
  return [
    { id: 'experienceYears', text: `${t('onboarding.fields.experience')}: ${years}` },
    { id: 'expectedWage', text: `${t('onboarding.fields.wage')}: ${wage}` },
  ];
}
