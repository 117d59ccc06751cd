import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '../types';
import { createCrashReporter } from './crashReporter';
import { getInstallReferrer } from './installReferrer';
import { JobMap } from './JobMap';
import { location } from './location';
import { createPushService } from './push';
import { sessionStorage } from './sessionStorage';
import { speech } from './speech';

/** The `extra` field of app.config.ts. */
export interface BuildSettings {
  apiUrl: string;
  hasMapsKey: Record<'android' | 'ios', boolean>;
  hasFirebase: Record<'android' | 'ios', boolean>;
}

const settings = Constants.expoConfig?.extra as BuildSettings;
const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export const nativeServices: Services = {
  apiUrl: settings.apiUrl,
  appVersion: nativeApplicationVersion ?? '',
  sessionStorage,
  location,
  speech,
  // iOS gets its token from APNs and needs no Firebase project.
  push: createPushService(platform === 'ios' || settings.hasFirebase.android),
  getInstallReferrer,
  reportCrash: settings.hasFirebase[platform] ? createCrashReporter() : console.error,
  JobMap: settings.hasMapsKey[platform] ? JobMap : null,
};
