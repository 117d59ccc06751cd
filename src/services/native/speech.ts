import * as Speech from 'expo-speech';

import type { SpeechService } from '../types';

const SPEECH_RATE = 0.9;

export const speech: SpeechService = {
  async listVoiceLanguages() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map((voice) => voice.language);
  },
  speak: (text, languageTag) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language: languageTag,
        rate: SPEECH_RATE,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stop: () => Speech.stop(),
};
