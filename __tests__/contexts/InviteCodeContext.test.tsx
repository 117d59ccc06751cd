import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { InviteCodeProvider, useInviteCode } from '../../src/contexts/InviteCodeContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { createFakeServices } from '../support/fakeServices';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

async function launchApp({ url, referrer }: { url?: string; referrer?: string } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
  const services = createFakeServices({ getInstallReferrer: async () => referrer ?? null });
  const { result } = renderHook(useInviteCode, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <InviteCodeProvider>{children}</InviteCodeProvider>
      </ServicesContext>
    ),
  });
  await act(async () => {});
  return result;
}

beforeEach(() => AsyncStorage.clear());

test('keeps the code of the launch link across a restart', async () => {
  await launchApp({ url: 'rozkaam://invite/K7M2QX9D' });
  expect((await launchApp()).current.inviteCode).toBe('K7M2QX9D');
});

test('takes the code of a link opened while the app runs', async () => {
  const app = await launchApp();
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url: 'https://rozkaam.example/invite/K7M2QX9D' }));
  expect(app.current.inviteCode).toBe('K7M2QX9D');
});

test('takes the code of the install referrer', async () => {
  expect((await launchApp({ referrer: 'invite=K7M2QX9D' })).current.inviteCode).toBe('K7M2QX9D');
});

test('does not read the install referrer again after the code was used', async () => {
  const app = await launchApp({ referrer: 'invite=K7M2QX9D' });
  await act(async () => app.current.clearInviteCode());
  expect((await launchApp({ referrer: 'invite=K7M2QX9D' })).current.inviteCode).toBe('');
});
