import Constants from 'expo-constants';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { version } from '../package.json';
import { location } from '../src/services/native/location';
import { sessionStorage } from '../src/services/native/sessionStorage';
import { speech } from '../src/services/native/speech';
import type { Services } from '../src/services/types';
import { browserSessionStorage } from './standIns/browserSessionStorage';
import { fakePush } from './standIns/fakePush';
import { SketchMap } from './standIns/SketchMap';

const DEV_SERVER_PORT = 8080;
const isBrowser = Platform.OS === 'web';

/** In a browser, `?api=` selects another server and `?referrer=` is the install referrer. */
function getQueryParameter(name: string): string | null {
  return isBrowser ? new URLSearchParams(window.location.search).get(name) : null;
}

/** By default the dev server runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const host = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return (
    getQueryParameter('api') ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${host}:${DEV_SERVER_PORT}`
  );
}

// Only Expo Go for Android includes Google Maps, and the module throws on import in a browser.
const GoogleMap = lazy(async () => {
  const { JobMap } = await import('../src/services/native/JobMap');
  return { default: JobMap };
});

export const devServices: Services = {
  apiUrl: getApiUrl(),
  appVersion: version,
  sessionStorage: isBrowser ? browserSessionStorage : sessionStorage,
  location,
  speech,
  push: fakePush,
  getInstallReferrer: async () => getQueryParameter('referrer'),
  reportCrash: console.error,
  JobMap: Platform.OS === 'android' ? GoogleMap : SketchMap,
};
