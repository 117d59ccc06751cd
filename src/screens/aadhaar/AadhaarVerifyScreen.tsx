import { useTranslation } from 'react-i18next';

import { AadhaarCodeStep } from '../../components/aadhaar/AadhaarCodeStep';
import { AadhaarNumberStep } from '../../components/aadhaar/AadhaarNumberStep';
import { AadhaarOutcome } from '../../components/aadhaar/AadhaarOutcome';
import { VerifiedBadge } from '../../components/aadhaar/VerifiedBadge';
import { RateLimitNotice } from '../../components/onboarding/RateLimitNotice';
import { useAadhaarVerification } from '../../hooks/useAadhaarVerification';
import { useProfile } from '../../hooks/useProfile';
import { useServiceInfo } from '../../hooks/useServiceInfo';
import type { RootScreenProps } from '../../navigation/types';

export function AadhaarVerifyScreen({ navigation }: RootScreenProps<'AadhaarVerify'>) {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const hasProvider = useServiceInfo().data?.aadhaarAvailable !== false;
  const verification = useAadhaarVerification();
  const { step, showNumberStep } = verification;
  const goBack = () => navigation.goBack();
  const closeAction = { label: t('common.ok'), onPress: goBack };

  function editName() {
    showNumberStep();
    navigation.navigate('EditProfile');
  }

  if (profile?.aadhaarVerified) {
    return (
      <AadhaarOutcome
        icon="shield-checkmark"
        tone="success"
        title={t('aadhaar.verified.title')}
        message={t('aadhaar.verified.message')}
        action={{ label: t('common.done'), onPress: goBack }}
        onBack={goBack}
      >
        <VerifiedBadge last4={profile.aadhaarLast4} />
      </AadhaarOutcome>
    );
  }
  if (!hasProvider || step.name === 'unavailable') {
    return (
      <AadhaarOutcome
        icon="construct"
        tone="info"
        title={t('aadhaar.unavailable.title')}
        message={t('errors.aadhaar_unavailable')}
        action={hasProvider ? { label: t('common.retry'), onPress: showNumberStep } : closeAction}
        onBack={goBack}
      />
    );
  }
  switch (step.name) {
    case 'number':
      return <AadhaarNumberStep verification={verification} onBack={goBack} />;
    case 'code':
      return <AadhaarCodeStep verification={verification} errorMessage={step.errorMessage} />;
    case 'locked':
      return (
        <AadhaarOutcome
          icon="time"
          tone="waiting"
          title={t('aadhaar.locked.title')}
          message={t('aadhaar.locked.message')}
          action={closeAction}
          onBack={goBack}
        >
          <RateLimitNotice retryAfterSeconds={step.retryAfterSeconds} />
        </AadhaarOutcome>
      );
    case 'nameMismatch':
      return (
        <AadhaarOutcome
          icon="person"
          tone="error"
          title={t('aadhaar.nameMismatch.title')}
          message={t('aadhaar.nameMismatch.message', { name: profile?.name ?? '' })}
          action={{ label: t('aadhaar.nameMismatch.action'), onPress: editName }}
          onBack={goBack}
        />
      );
  }
}
