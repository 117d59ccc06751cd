import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DataProvider } from '../../src/contexts/DataProvider';
import { LanguageProvider } from '../../src/contexts/LanguageContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { ToastProvider } from '../../src/contexts/ToastContext';
import type { PushService, SecureStorage } from '../../src/services/types';
import type { Session } from '../../src/session/storedSession';
import { FakeApi } from './FakeApi';
import { createFakeServices } from './fakeServices';
import { FakeSocket } from './FakeSocket';
import { createFakeSpeech } from './fakeSpeech';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

export const SESSION_A: Session = { userId: 'user-a', token: 'token-a', hasProfile: true };
export const SESSION_B: Session = { userId: 'user-b', token: 'token-b', hasProfile: true };

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const RENDER_ROUND_COUNT = 6;

beforeEach(async () => {
  jest.useFakeTimers();
  FakeSocket.install();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
  await AsyncStorage.setItem('language', 'en');
});
afterEach(() => jest.useRealTimers());

/** Advances the fake timers, and lets the resulting renders and requests complete. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < RENDER_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Runs a user action, and lets the resulting renders and requests complete. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return runAction(() => void fireEvent.press(screen.getByRole('button', { name })));
}

/** A phone that runs the real DataProvider against a FakeApi. User A is signed in. */
export class TestDevice {
  readonly api = new FakeApi();
  storedSession: string | null = JSON.stringify(SESSION_A);

  readonly sessionStorage: jest.Mocked<SecureStorage> = {
    read: jest.fn(async () => this.storedSession),
    write: jest.fn(async (value) => void (this.storedSession = value)),
    clear: jest.fn(async () => void (this.storedSession = null)),
  };

  readonly push = {
    requestPermission: jest.fn<Promise<boolean>, [string]>().mockResolvedValue(false),
    getToken: jest.fn<ReturnType<PushService['getToken']>, []>().mockResolvedValue(null),
    unregister: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps: () => () => {},
  };

  readonly speech = createFakeSpeech();

  readonly services = createFakeServices({
    apiUrl: 'http://api.test',
    sessionStorage: this.sessionStorage,
    push: this.push,
    speech: this.speech,
  });

  readonly Providers = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={this.services}>
      <SafeAreaInsetsContext value={INSETS}>
        <LanguageProvider>
          <ToastProvider>
            <DataProvider>{children}</DataProvider>
          </ToastProvider>
        </LanguageProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>
  );

  /** Starts the app, and returns a reference to the latest result of `useHook`. */
  async launch<Result>(useHook: () => Result) {
    const { result } = renderHook(useHook, { wrapper: this.Providers });
    await advanceTime();
    return result;
  }

  /** Starts the app with `element` as its only screen. */
  async renderScreen(element: ReactElement): Promise<void> {
    render(<NavigationContainer>{element}</NavigationContainer>, { wrapper: this.Providers });
    await advanceTime(1_000);
  }

  /** Ends the app at once. A throttled cache write is lost. */
  kill(): void {
    screen.unmount();
  }

  /** Ends the app after the throttled cache write. */
  async exit(): Promise<void> {
    await advanceTime(2_000);
    this.kill();
  }

  emitNetInfo(isConnected: boolean, isInternetReachable: boolean | null): Promise<void> {
    const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];
    return runAction(() => listener({ isConnected, isInternetReachable } as NetInfoState));
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.api.connection = isOnline ? 'online' : 'offline';
    return this.emitNetInfo(isOnline, isOnline);
  }
}
