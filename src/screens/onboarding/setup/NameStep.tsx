import { SetupSignOutButton } from '../../../components/onboarding/SetupSignOutButton';
import { SetupStep, useContinueSetup } from '../../../components/onboarding/SetupStep';
import { NameField } from '../../../components/profileForm/NameField';

export function NameStep({ autoFocus }: { autoFocus: boolean }) {
  const continueSetup = useContinueSetup('Name');
  return (
    <SetupStep step="Name" icon="person">
      <NameField autoFocus={autoFocus} onSubmitEditing={continueSetup} />
      <SetupSignOutButton />
    </SetupStep>
  );
}
