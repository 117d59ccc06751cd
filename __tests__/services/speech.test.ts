import * as Speech from 'expo-speech';

import { speech } from '../../src/services/native/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test('Android receives the language without its region', () => {
  void speech.speak('नमस्ते', 'hi-IN');
  expect(Speech.speak).toHaveBeenCalledWith('नमस्ते', expect.objectContaining({ language: 'hi' }));
});
