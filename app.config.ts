import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import type { BuildSettings } from './src/services/native';

const APPLICATION_ID = 'in.rozkaam.app';
const NAVY = '#0D1B3D';

const API_URL = process.env.API_URL;
const PUBLIC_BASE_URL = process.env.PUBLIC_BASE_URL;
const EAS_PROJECT_ID = process.env.EAS_PROJECT_ID;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST;

if (!API_URL?.startsWith('https://')) {
  throw new Error('API_URL must be the https address of the server. See docs/phone-build.md.');
}

const inviteHost = new URL(PUBLIC_BASE_URL || API_URL).host;

const settings: BuildSettings = {
  apiUrl: API_URL.replace(/\/$/, ''),
  hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  hasFirebase: { android: Boolean(GOOGLE_SERVICES_JSON), ios: Boolean(GOOGLE_SERVICE_INFO_PLIST) },
};

const firebasePlugins: NonNullable<ExpoConfig['plugins']> =
  settings.hasFirebase.android || settings.hasFirebase.ios
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
    : [];

const config: ExpoConfig = {
  name: 'RozKaam',
  slug: 'rozkaam',
  scheme: 'rozkaam',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A backup would copy cached personal data to whichever Google account owns a shared phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: inviteHost, pathPrefix: '/invite/' }],
      },
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    associatedDomains: [`applinks:${inviteHost}`],
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'RozKaam uses your location to show work near you. आपके पास के काम दिखाने के लिए।',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: NAVY, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-build-properties',
      {
        android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true },
        // Firebase needs frameworks and Google Maps is a static library. That excludes SPM.
        ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
      },
    ],
    ...firebasePlugins,
  ],
  extra: { ...settings, eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
