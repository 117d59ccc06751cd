import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/types';
import { Button, ConfirmSheet, DiscardChangesSheet, Notice, Screen } from '../../components/common';
import { ExperienceField } from '../../components/profileForm/ExperienceField';
import { LocationField } from '../../components/profileForm/LocationField';
import { NameField } from '../../components/profileForm/NameField';
import { ProfileLoader } from '../../components/profileForm/ProfileLoader';
import { TradeSheetField } from '../../components/profileForm/TradeSheetField';
import { WageField } from '../../components/profileForm/WageField';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { useWageGuide } from '../../hooks/useWageGuide';
import { getNumberFieldSpeech } from '../../speech/profileSpeech';
import {
  collapseSpaces,
  toProfileFormValues,
  type ProfileFormValues,
} from '../../utils/profileForm';
import { formatRupees } from '../../utils/rupees';

export function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t('onboarding.edit.title')}>
      {(profile) => <ProfileForm profile={profile} />}
    </ProfileLoader>
  );
}

function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingRename, setIsConfirmingRename] = useState(false);
  const { form, save, isSaving, hasUnsavedChanges } = useProfileEditor(
    toProfileFormValues(profile),
    () => t('onboarding.edit.saved'),
  );
  const trade = useWatch({ control: form.control, name: 'trade' }) ?? profile.trade;
  const medianWage = useWageGuide(trade);

  function confirmOrSave({ name }: ProfileFormValues) {
    if (profile.aadhaarVerified && collapseSpaces(name).normalize() !== profile.name)
      setIsConfirmingRename(true);
    else void save();
  }

  function confirmRename() {
    setIsConfirmingRename(false);
    void save();
  }

  function getSpeech() {
    const values = form.getValues();
    const guide =
      medianWage &&
      t('onboarding.fields.wageGuide', { wage: t('common.spokenRupees', { count: medianWage }) });
    return [
      { text: t('onboarding.edit.speech', { name: values.name, trade: t(`trades.${trade}`) }) },
      ...getNumberFieldSpeech(values, t),
      { id: 'expectedWage', text: guide || '' },
    ];
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t('onboarding.edit.title')}
        onBack={navigation.goBack}
        getSpeech={getSpeech}
        footer={
          <Button
            label={t('common.save')}
            loading={isSaving}
            onPress={form.handleSubmit(confirmOrSave)}
          />
        }
      >
        <NameField />
        <TradeSheetField />
        <ExperienceField />
        <WageField>
          {medianWage !== null && (
            <Notice icon="stats-chart">
              {t('onboarding.fields.wageGuide', { wage: formatRupees(medianWage) })}
            </Notice>
          )}
        </WageField>
        <LocationField />
      </Screen>
      <ConfirmSheet
        visible={isConfirmingRename}
        title={t('onboarding.edit.renameTitle')}
        message={t('onboarding.edit.renameMessage')}
        confirmLabel={t('onboarding.edit.renameConfirm')}
        onConfirm={confirmRename}
        onClose={() => setIsConfirmingRename(false)}
      />
      <DiscardChangesSheet hasUnsavedChanges={hasUnsavedChanges} />
    </FormProvider>
  );
}
