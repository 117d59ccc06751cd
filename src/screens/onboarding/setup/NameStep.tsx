import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { SetupSignOutButton } from '../../../components/onboarding/SetupSignOutButton';
import {
  SETUP_STEPS,
  SetupStep,
  useContinueSetup,
  type SetupNavigation,
} from '../../../components/onboarding/SetupStep';
import { NameField } from '../../../components/profileForm/NameField';

/** As the first route, it also reopens the steps that a draft had reached. */
export function NameStep({ resumeStepIndex }: { resumeStepIndex: number }) {
  const navigation = useNavigation<SetupNavigation>();
  const continueSetup = useContinueSetup('Name');

  useEffect(() => {
    SETUP_STEPS.slice(1, resumeStepIndex + 1).forEach((step) => navigation.navigate(step));
  }, [navigation, resumeStepIndex]);

  return (
    <SetupStep step="Name" icon="person">
      <NameField autoFocus={resumeStepIndex === 0} onSubmitEditing={continueSetup} />
      <SetupSignOutButton />
    </SetupStep>
  );
}
