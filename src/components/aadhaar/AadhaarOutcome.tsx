import type { ReactNode } from 'react';

import type { Tone } from '../../theme';
import { Button, EmptyState, Screen, type ButtonProps, type IconName } from '../common';

interface AadhaarOutcomeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action: ButtonProps;
  onBack: () => void;
  children?: ReactNode;
}

/** A step with nothing to enter: success, a refusal or an outage. */
export function AadhaarOutcome({ action, onBack, ...state }: AadhaarOutcomeProps) {
  return (
    <Screen
      onBack={onBack}
      getSpeech={() => [{ text: state.title }, { text: state.message }]}
      footer={<Button {...action} />}
    >
      <EmptyState {...state} />
    </Screen>
  );
}
