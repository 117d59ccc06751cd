import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService } from '../types';

const SPEECH_RATE = 0.9;

/**
 * On Android, expo-speech passes the tag to Locale(language), which does not parse "hi-IN". For an
 * unrecognised language it uses the phone's default voice.
 */
function toEngineLanguage(languageTag: string): string {
  return Platform.OS === 'android' ? languageTag.replace(/-.*/, '') : languageTag;
}

export const speech: SpeechService = {
  async listVoiceLanguages() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map((voice) => voice.language);
  },
  speak: (text, languageTag) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language: toEngineLanguage(languageTag),
        rate: SPEECH_RATE,
        // The app's own audio session is muted by the iPhone's silent switch.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stop: () => Speech.stop(),
};
