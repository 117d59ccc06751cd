import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'RozKaam',
  slug: 'rozkaam',
  scheme: 'rozkaam',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: '../assets/icon.png',
};

export default config;
