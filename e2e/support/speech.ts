import type { Page } from '@playwright/test';

declare global {
  var speechRecording: { texts: string[]; finishUtterance(): void };
}

/**
 * Replaces the browser's speech engine with a recorder. Call it before the app opens.
 * With `holdUtterances`, an utterance lasts until `finishUtterance` is called.
 */
export async function recordSpeech(
  page: Page,
  { voiceLanguages = ['en-IN', 'hi-IN'], holdUtterances = false } = {},
) {
  await page.addInitScript(
    ([languages, hold]) => {
      let current: SpeechSynthesisUtterance | undefined;
      const finishUtterance = () => {
        const finished = current;
        current = undefined;
        finished?.dispatchEvent(new Event('end'));
      };
      globalThis.speechRecording = { texts: [], finishUtterance };
      Object.assign(window.speechSynthesis, {
        getVoices: () => languages.map((lang) => ({ lang, name: lang, voiceURI: lang })),
        cancel: finishUtterance,
        speak(utterance: SpeechSynthesisUtterance) {
          globalThis.speechRecording.texts.push(utterance.text);
          current = utterance;
          if (!hold) setTimeout(finishUtterance);
        },
      });
    },
    [voiceLanguages, holdUtterances] as const,
  );
  return {
    getSpokenTexts: () => page.evaluate(() => globalThis.speechRecording.texts),
    finishUtterance: () => page.evaluate(() => globalThis.speechRecording.finishUtterance()),
  };
}
