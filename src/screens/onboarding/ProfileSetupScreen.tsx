import { CommonActions, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { SETUP_STEPS, type SetupParamList } from '../../components/onboarding/SetupStep';
import { useInviteCode } from '../../contexts/InviteCodeContext';
import { useProfileDraft, type ProfileDraft } from '../../hooks/useProfileDraft';
import { ExperienceStep } from './setup/ExperienceStep';
import { LocationStep } from './setup/LocationStep';
import { NameStep } from './setup/NameStep';
import { TradeStep } from './setup/TradeStep';

const Stack = createNativeStackNavigator<SetupParamList>();

export function ProfileSetupScreen() {
  const { initialDraft, ...draftActions } = useProfileDraft();
  return initialDraft ? <SetupForm initialDraft={initialDraft} {...draftActions} /> : null;
}

interface SetupFormProps {
  initialDraft: ProfileDraft;
  saveDraft: (draft: ProfileDraft) => void;
  clearDraft: () => void;
}

/** One form over a stack of steps, so that Android's back button and iOS's swipe go a step back. */
function SetupForm({ initialDraft, saveDraft, clearDraft }: SetupFormProps) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: initialDraft.values, mode: 'onChange' });
  const { getValues, setValue, subscribe } = form;
  const { inviteCode } = useInviteCode();
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);

  // The state parameter resets the nested stack to the steps that the draft had reached.
  useEffect(() => {
    if (initialDraft.stepIndex === 0) return;
    const routes = SETUP_STEPS.slice(0, initialDraft.stepIndex + 1).map((name) => ({ name }));
    navigation.dispatch(CommonActions.setParams({ state: { routes } }));
  }, [navigation, initialDraft]);

  useEffect(() => {
    if (inviteCode && !getValues('referralCode')) setValue('referralCode', inviteCode);
  }, [inviteCode, getValues, setValue]);

  useEffect(() => {
    const save = () => saveDraft({ stepIndex, values: getValues() });
    save();
    return subscribe({ formState: { values: true }, callback: save });
  }, [stepIndex, saveDraft, getValues, subscribe]);

  return (
    <FormProvider {...form}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={({ route }) => ({
          focus: () => setStepIndex(SETUP_STEPS.indexOf(route.name)),
        })}
      >
        <Stack.Screen name="Name">
          {() => <NameStep autoFocus={initialDraft.stepIndex === 0} />}
        </Stack.Screen>
        <Stack.Screen name="Trade" component={TradeStep} />
        <Stack.Screen name="Experience" component={ExperienceStep} />
        <Stack.Screen name="Location">{() => <LocationStep onSaved={clearDraft} />}</Stack.Screen>
      </Stack.Navigator>
    </FormProvider>
  );
}
