import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WAGE_RANGE } from '../../utils/profileForm';
import { formatRupees } from '../../utils/rupees';
import { NumberField } from './NumberField';

const PRESETS = [600, 800, 1000];
const STEP_RUPEES = 50;

export function WageField({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <NumberField
      name="expectedWage"
      label={t('onboarding.fields.wage')}
      icon="cash"
      range={WAGE_RANGE}
      rangeMessage={t('onboarding.fields.wageRange', {
        min: formatRupees(WAGE_RANGE.min),
        max: formatRupees(WAGE_RANGE.max),
      })}
      step={STEP_RUPEES}
      presets={PRESETS}
      formatPreset={formatRupees}
      prefix="₹"
    >
      {children}
    </NumberField>
  );
}
