import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'com.lownine.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

/** The required-reason APIs that React Native, AsyncStorage and the Expo modules call. */
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Low Nine',
  slug: 'low-nine',
  scheme: 'lownine',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#D4A93F',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    icon: './assets/icon.png',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'Low Nine uses the camera to scan the QR code of a shared game. Nothing is recorded.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    icon: './assets/icon.png',
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F5F1E6',
        dark: { image: './assets/splash.png', backgroundColor: '#000000' },
      },
    ],
    'expo-live-activity',
    './plugins/withAsyncStorageSize',
    './plugins/withLiveActivityScheme',
    './plugins/withOfflineRelease',
    './plugins/withOptionalCamera',
  ],
};

export default config;
