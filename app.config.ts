import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'com.lownine.app';

const config: ExpoConfig = {
  name: 'Low Nine',
  slug: 'low-nine',
  scheme: 'lownine',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  plugins: ['expo-router'],
};

export default config;
