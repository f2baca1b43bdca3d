import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import {
  listExpoModules,
  listNativeLibraries,
  readProjectFile,
  resolveProjectPath,
} from './temporaryProject';

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

function readManifest(filePath = MAIN_MANIFEST_PATH) {
  return readAndroidManifestAsync(resolveProjectPath(filePath));
}

function listGradleProjects() {
  return listExpoModules('android').flatMap((expoModule) => expoModule.projects ?? []);
}

function listLibraryManifestPaths(): string[] {
  const libraries = listNativeLibraries('android').flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  return [...listGradleProjects(), ...libraries]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(filePath));
}

/** Covers the app and its autolinked libraries. Maven dependencies are merged by Gradle alone. */
async function listPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const pathsByAscendingPriority = [
    ...listLibraryManifestPaths(),
    MAIN_MANIFEST_PATH,
    `android/app/src/${buildType}/AndroidManifest.xml`,
  ];
  const permissions = new Set<string>();
  for (const filePath of pathsByAscendingPriority) {
    const { manifest } = await readManifest(filePath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

export function defineAndroidChecks(): void {
  test('a release build has only the permissions that the app uses', async () => {
    assert.deepEqual(await listPermissions('release'), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ]);
  });

  test('a debug build keeps the INTERNET permission', async () => {
    const permissions = await listPermissions('debug');
    assert.ok(permissions.includes('android.permission.INTERNET'), `found ${permissions}`);
  });

  test('cloud backup is disabled', async () => {
    const application = getMainApplicationOrThrow(await readManifest());
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  test('the orientation is portrait', async () => {
    const activity = getMainActivityOrThrow(await readManifest());
    assert.equal(activity.$['android:screenOrientation'], 'portrait');
  });

  test('lownine is the only URL scheme', async () => {
    assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest()), [
      'lownine',
    ]);
  });

  test('the camera hardware is optional', async () => {
    const { manifest } = await readManifest();
    const camera = manifest['uses-feature']?.find(
      (feature) => feature.$['android:name'] === 'android.hardware.camera',
    );
    assert.equal(camera?.$['android:required'], 'false');
  });

  test('the AsyncStorage database may grow to 256 MB', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('the adaptive icon has a monochrome layer', () => {
    const icon = readProjectFile(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`);
    assert.match(icon, /<monochrome /);
  });

  test('the splash screen has a background for each theme', () => {
    const lightColors = readProjectFile(`${RESOURCE_DIRECTORY}/values/colors.xml`);
    const darkColors = readProjectFile(`${RESOURCE_DIRECTORY}/values-night/colors.xml`);
    assert.match(lightColors, /"splashscreen_background">#F5F1E6</);
    assert.match(darkColors, /"splashscreen_background">#000000</);
  });

  test('autolinking finds both local modules', () => {
    const classNames = listGradleProjects()
      .flatMap((project) => project.modules.map(({ classifier }) => classifier))
      .filter((className) => className.startsWith('com.lownine.'));
    assert.deepEqual(classNames.sort(), [
      'com.lownine.gamenotification.GameNotificationModule',
      'com.lownine.storebilling.StoreBillingModule',
    ]);
  });

  test('autolinking finds the barcode scanner', () => {
    const names = listNativeLibraries('android').map(({ name }) => name);
    assert.ok(names.includes('react-native-vision-camera-barcode-scanner'), `found ${names}`);
  });
}
