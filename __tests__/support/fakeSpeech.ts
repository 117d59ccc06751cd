/** A speech engine whose utterance lasts until finishUtterance or stop is called. */
export function createFakeSpeech(voiceTags = ['en-IN', 'hi-IN']) {
  let finishUtterance = () => {};
  return {
    listVoiceLanguages: jest.fn(async () => voiceTags),
    speak: jest.fn(
      (_text: string, _languageTag: string) =>
        new Promise<void>((resolve) => (finishUtterance = resolve)),
    ),
    stop: jest.fn(async () => finishUtterance()),
    finishUtterance: () => finishUtterance(),
  };
}
