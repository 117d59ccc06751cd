import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '../../src/contexts/ServicesContext';
import { useOwnReadAloudPlayer } from '../../src/speech/useOwnReadAloudPlayer';
import { createFakeServices } from '../support/fakeServices';

async function startPlayer() {
  const services = createFakeServices();
  const { result, unmount } = renderHook(useOwnReadAloudPlayer, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(async () => void result.current.play([{ text: 'Mason work' }], 'en'));
  return { speech: services.speech, unmount };
}

test('stops when the app goes to the background', async () => {
  const { speech } = await startPlayer();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  expect(speech.stop).toHaveBeenCalledTimes(1);
});

test('stops when its screen unmounts', async () => {
  const { speech, unmount } = await startPlayer();
  unmount();
  expect(speech.stop).toHaveBeenCalledTimes(1);
});
