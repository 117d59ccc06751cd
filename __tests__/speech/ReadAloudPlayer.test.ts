import { ReadAloudPlayer } from '../../src/speech/ReadAloudPlayer';
import { createFakeSpeech } from '../support/fakeSpeech';

const items = [
  { id: 'first', text: 'Mason work' },
  { id: 'second', text: 'Painter work' },
];

function createPlayer(voiceTags?: string[]) {
  const speech = createFakeSpeech(voiceTags);
  return { speech, player: new ReadAloudPlayer(speech) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('speaks the next item when an utterance ends', async () => {
  const { speech, player } = createPlayer();
  void player.play(items, 'en');
  await jest.runAllTimersAsync();
  speech.finishUtterance();
  await jest.runAllTimersAsync();
  expect(speech.speak.mock.calls.map(([text]) => text)).toEqual(['Mason work', 'Painter work']);
  expect(player.getState()).toEqual({ isPlaying: true, spokenId: 'second' });
});

test('speaks nothing more after stop', async () => {
  const { speech, player } = createPlayer();
  const playback = player.play(items, 'en');
  await jest.runAllTimersAsync();
  player.stop();
  await playback;
  expect(speech.speak).toHaveBeenCalledTimes(1);
  expect(player.getState()).toEqual({ isPlaying: false });
});

test('starting one player stops another', async () => {
  const first = createPlayer().player;
  void first.play(items, 'en');
  await jest.runAllTimersAsync();
  void createPlayer().player.play(items, 'en');
  expect(first.getState().isPlaying).toBe(false);
});

test('retries an empty first voice query', async () => {
  const { speech, player } = createPlayer();
  speech.listVoiceLanguages.mockResolvedValueOnce([]);
  void player.play(items, 'hi');
  await jest.runAllTimersAsync();
  expect(speech.speak).toHaveBeenCalledWith('Mason work', 'hi-IN');
});

test.each([[[]], [['en-US']]])('reports no Hindi voice among %j', async (voiceTags) => {
  const playback = createPlayer(voiceTags).player.play(items, 'hi');
  await jest.runAllTimersAsync();
  expect(await playback).toBe('no_voice');
});

test('prefers the Indian voice', async () => {
  const { speech, player } = createPlayer(['en-US', 'en_IN']);
  void player.play(items, 'en');
  await jest.runAllTimersAsync();
  expect(speech.speak).toHaveBeenCalledWith('Mason work', 'en-IN');
});

test('reports a failure of the engine', async () => {
  const { speech, player } = createPlayer();
  speech.speak.mockRejectedValueOnce(new Error('engine failure'));
  expect(await player.play(items, 'en')).toBe('failed');
});

test('never speaks an Aadhaar number', async () => {
  const { speech, player } = createPlayer();
  void player.play([{ text: 'My number is 9999 4105 7058' }], 'en');
  await jest.runAllTimersAsync();
  expect(speech.speak).toHaveBeenCalledWith(expect.not.stringContaining('4105'), 'en-IN');
});
