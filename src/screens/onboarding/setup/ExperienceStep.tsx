import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SetupStep } from '../../../components/onboarding/SetupStep';
import { ExperienceField } from '../../../components/profileForm/ExperienceField';
import { WageField } from '../../../components/profileForm/WageField';
import { getNumberFieldSpeech } from '../../../speech/profileSpeech';
import type { ProfileFormValues } from '../../../utils/profileForm';

export function ExperienceStep() {
  const { t } = useTranslation();
  const { getValues } = useFormContext<ProfileFormValues>();
  return (
    <SetupStep step="Experience" getSpeech={() => getNumberFieldSpeech(getValues(), t)}>
      <ExperienceField />
      <WageField />
    </SetupStep>
  );
}
