import { useTranslation } from 'react-i18next';

import { EXPERIENCE_RANGE } from '../../utils/profileForm';
import { NumberField } from './NumberField';

const PRESETS = [0, 2, 5, 10];

export function ExperienceField() {
  const { t } = useTranslation();
  return (
    <NumberField
      name="experienceYears"
      label={t('onboarding.fields.experience')}
      icon="ribbon"
      range={EXPERIENCE_RANGE}
      rangeMessage={t('onboarding.fields.experienceRange', EXPERIENCE_RANGE)}
      step={1}
      presets={PRESETS}
      formatPreset={(years) =>
        years === 0 ? t('onboarding.fields.experienceNone') : String(years)
      }
    />
  );
}
