import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/types';
import { Button, DiscardChangesSheet, Notice, Screen, Text } from '../../components/common';
import { LocationField } from '../../components/profileForm/LocationField';
import { ProfileLoader } from '../../components/profileForm/ProfileLoader';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { toProfileFormValues } from '../../utils/profileForm';

export function ChangeLocationScreen() {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t('onboarding.location.changeTitle')}>
      {(profile) => <LocationForm profile={profile} />}
    </ProfileLoader>
  );
}

function LocationForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, save, isSaving, hasUnsavedChanges } = useProfileEditor(
    { ...toProfileFormValues(profile), position: null },
    ({ locality }) => t('onboarding.location.saved', { locality }),
  );
  const currentLocation = t('onboarding.location.current', { locality: profile.locality });

  return (
    <FormProvider {...form}>
      <Screen
        title={t('onboarding.location.changeTitle')}
        onBack={navigation.goBack}
        getSpeech={() => [
          { text: currentLocation },
          { text: t('onboarding.setup.Location.speech') },
          { text: t('onboarding.location.privacy') },
        ]}
        footer={<Button label={t('common.save')} loading={isSaving} onPress={save} />}
      >
        <Text tone="secondary">{currentLocation}</Text>
        <LocationField />
        <Notice icon="lock-closed">{t('onboarding.location.privacy')}</Notice>
        <DiscardChangesSheet hasUnsavedChanges={hasUnsavedChanges} />
      </Screen>
    </FormProvider>
  );
}
