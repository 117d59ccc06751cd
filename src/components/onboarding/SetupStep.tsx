import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useFormContext, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { SpeechItem } from '../../speech/ReadAloudPlayer';
import type { ProfileFormValues } from '../../utils/profileForm';
import { Button, HeaderPill, Intro, ProgressSegments, Screen, type IconName } from '../common';

export const SETUP_STEPS = ['Name', 'Trade', 'Experience', 'Location'] as const;

type SetupStepName = (typeof SETUP_STEPS)[number];
export type SetupParamList = Record<SetupStepName, undefined>;
type SetupNavigation = NativeStackNavigationProp<SetupParamList>;

const stepFields: Record<SetupStepName, FieldPath<ProfileFormValues>[]> = {
  Name: ['name'],
  Trade: ['trade', 'tradeOther'],
  Experience: ['experienceYears', 'expectedWage'],
  Location: ['position', 'locality', 'referralCode'],
};

/** Returns a function that opens the step after step if the fields of step are valid. */
export function useContinueSetup(step: SetupStepName) {
  const navigation = useNavigation<SetupNavigation>();
  const { trigger } = useFormContext<ProfileFormValues>();
  const nextStep = SETUP_STEPS[SETUP_STEPS.indexOf(step) + 1];
  return async () => {
    const isValid = await trigger(stepFields[step], { shouldFocus: true });
    if (!isValid || !nextStep) return;
    Keyboard.dismiss();
    navigation.navigate(nextStep);
  };
}

interface SetupStepProps {
  step: SetupStepName;
  icon?: IconName;
  message?: string;
  /** Spoken after the step's question and instruction. */
  getSpeech?: () => SpeechItem[];
  /** Replaces the Continue button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SetupStep({ step, icon, message, getSpeech, footer, children }: SetupStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const continueSetup = useContinueSetup(step);
  const { getFieldState } = useFormContext<ProfileFormValues>();
  const progress = { step: SETUP_STEPS.indexOf(step) + 1, total: SETUP_STEPS.length };
  const title = t(`onboarding.setup.${step}.title`);

  return (
    <Screen
      onBack={progress.step > 1 ? navigation.goBack : undefined}
      headerCenter={<HeaderPill label={t('onboarding.setup.progress', progress)} />}
      subheader={<ProgressSegments total={progress.total} completed={progress.step} />}
      getSpeech={() => [
        ...stepFields[step].map((name) => ({ text: getFieldState(name).error?.message ?? '' })),
        { text: t('onboarding.setup.spokenProgress', progress) },
        { text: title },
        { text: t(`onboarding.setup.${step}.speech`) },
        ...(getSpeech?.() ?? []),
      ]}
      footer={footer ?? <Button label={t('common.continue')} onPress={continueSetup} />}
    >
      <Intro icon={icon} title={title} message={message} />
      {children}
    </Screen>
  );
}
