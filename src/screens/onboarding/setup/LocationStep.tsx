import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components/common';
import { InviteCodeField } from '../../../components/onboarding/InviteCodeField';
import { PrivacyLink } from '../../../components/onboarding/PrivacyLink';
import { SetupStep } from '../../../components/onboarding/SetupStep';
import { LocationField } from '../../../components/profileForm/LocationField';
import { useInviteCode } from '../../../contexts/InviteCodeContext';
import { useToast } from '../../../contexts/ToastContext';
import { useShowWelcome } from '../../../contexts/WelcomeContext';
import { useSaveProfile } from '../../../hooks/useProfile';
import { toProfileInput, type ProfileFormValues } from '../../../utils/profileForm';

export function LocationStep({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const { handleSubmit, getValues } = useFormContext<ProfileFormValues>();
  const { mutateAsync: saveProfile, isPending } = useSaveProfile();
  const { showErrorToast, hideToast } = useToast();
  const { clearInviteCode } = useInviteCode();
  const showWelcome = useShowWelcome();

  // A successful save unmounts this screen, and mutate's own callbacks would not run.
  async function finishSetup(values: ProfileFormValues) {
    const input = toProfileInput(values);
    hideToast();
    try {
      const profile = await saveProfile(input);
      onSaved();
      clearInviteCode();
      showWelcome({ profile, hadInviteCode: input.referralCode !== undefined });
    } catch (error) {
      showErrorToast(error, handleSubmit(finishSetup));
    }
  }

  return (
    <SetupStep
      step="Location"
      message={t('onboarding.location.privacy')}
      getSpeech={() => [
        {
          text: getValues('position')
            ? `${t('onboarding.location.chosen')}: ${getValues('locality')}`
            : '',
        },
        { text: t('onboarding.location.privacy') },
        { text: t('onboarding.setup.adultStatement') },
      ]}
      footer={
        <>
          <Button
            label={t('onboarding.setup.submit')}
            loading={isPending}
            onPress={handleSubmit(finishSetup)}
          />
          <Text variant="small" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
            {t('onboarding.setup.adultStatement')}
          </Text>
        </>
      }
    >
      <LocationField />
      <InviteCodeField />
      <PrivacyLink />
    </SetupStep>
  );
}
