import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';

import { LanguageProvider, useLanguage } from '../../src/contexts/LanguageContext';

async function launchApp() {
  const { result } = renderHook(useLanguage, { wrapper: LanguageProvider });
  await act(async () => {});
  return result;
}

beforeEach(() => AsyncStorage.clear());

test('has no chosen language on first launch', async () => {
  expect((await launchApp()).current.chosenLanguage).toBeNull();
});

test('restores the chosen language', async () => {
  const app = await launchApp();
  await act(() => app.current.setLanguage('en'));
  expect((await launchApp()).current).toMatchObject({ language: 'en', chosenLanguage: 'en' });
});

test('asks again when the stored language is not supported', async () => {
  await AsyncStorage.setItem('language', 'xx');
  expect((await launchApp()).current.chosenLanguage).toBeNull();
});

test('applies a choice that cannot be saved', async () => {
  const app = await launchApp();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await act(() => app.current.setLanguage('en'));
  expect(app.current.chosenLanguage).toBe('en');
});
