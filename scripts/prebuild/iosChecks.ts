import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import {
  listExpoModules,
  listNativeLibraries,
  readProjectFile,
  resolveProjectPath,
} from './temporaryProject';

const INFO_PLIST_PATH = 'ios/LowNine/Info.plist';
const PRIVACY_MANIFEST_PATH = 'ios/LowNine/PrivacyInfo.xcprivacy';
const WIDGET_IMAGE_NAMES = ['logo', ...[...'123456789P'].map((holeLabel) => `hole-${holeLabel}`)];
const MAX_WIDGET_IMAGE_BYTES = 4096;

function readPlist(filePath: string) {
  return plist.parse(readProjectFile(filePath));
}

export function defineIosChecks(): void {
  test('the camera is the only permission of a release build', () => {
    const usageKeys = Object.keys(readPlist(INFO_PLIST_PATH)).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(usageKeys, ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
    // expo-dev-client adds the second key, and a build phase that deletes it outside debug builds.
    assert.match(
      readProjectFile('ios/LowNine.xcodeproj/project.pbxproj'),
      /Delete :NSLocalNetworkUsageDescription/,
    );
  });

  test('the app has no entitlement', () => {
    assert.deepEqual(Object.keys(readPlist('ios/LowNine/LowNine.entitlements')), []);
  });

  test('the orientation is portrait', () => {
    assert.deepEqual(readPlist(INFO_PLIST_PATH).UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('the app opens lownine links', () => {
    assert.equal(readPlist(INFO_PLIST_PATH).CFBundleURLTypes[0].CFBundleURLSchemes[0], 'lownine');
  });

  test('the privacy manifest declares no tracking', () => {
    assert.equal(readPlist(PRIVACY_MANIFEST_PATH).NSPrivacyTracking, false);
  });

  test('the privacy manifest declares no collected data', () => {
    assert.deepEqual(readPlist(PRIVACY_MANIFEST_PATH).NSPrivacyCollectedDataTypes, []);
  });

  test('the splash screen has a background for each theme', () => {
    const colorSetPath =
      'ios/LowNine/Images.xcassets/SplashScreenBackground.colorset/Contents.json';
    assert.equal(JSON.parse(readProjectFile(colorSetPath)).colors.length, 2);
  });

  test('the app supports Live Activities', () => {
    assert.equal(readPlist(INFO_PLIST_PATH).NSSupportsLiveActivities, true);
  });

  test('the Xcode project has the widget target', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(resolveProjectPath('.'));
    const targetNames = IOSConfig.Target.getNativeTargets(project).map(([, target]) => target.name);
    assert.deepEqual(targetNames, ['LowNine', 'LiveActivity']);
  });

  test('the widget has the URL scheme for its deep link', () => {
    const urlTypes = readPlist('ios/LiveActivity/Info.plist').CFBundleURLTypes;
    assert.deepEqual(urlTypes?.[0].CFBundleURLSchemes, ['lownine']);
  });

  test('the widget has the logo and every hole image, each within 4 KB', () => {
    for (const name of WIDGET_IMAGE_NAMES) {
      const imagePath = `ios/LiveActivity/Assets.xcassets/${name}.imageset/${name}.png`;
      const byteCount = statSync(resolveProjectPath(imagePath)).size;
      assert.ok(byteCount <= MAX_WIDGET_IMAGE_BYTES, `${name}.png has ${byteCount} bytes`);
    }
  });

  test('autolinking finds the billing module', () => {
    const billing = listExpoModules('apple').find(
      ({ packageName }) => packageName === 'store-billing',
    );
    assert.equal(billing?.modules?.[0]?.class, 'StoreBillingModule');
  });

  test('no linked library depends on ML Kit', () => {
    const podspecPaths = listNativeLibraries('ios').flatMap(
      ({ platforms }) => platforms.ios?.podspecPath ?? [],
    );
    assert.notEqual(podspecPaths.length, 0, 'autolinking found no podspec');
    assert.deepEqual(
      podspecPaths.filter((podspecPath) => readProjectFile(podspecPath).includes('MLKit')),
      [],
    );
  });
}
