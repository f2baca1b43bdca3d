import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import {
  type ConfigPlugin,
  type InfoPlist,
  IOSConfig,
  withFinalizedMod,
} from 'expo/config-plugins';

/**
 * Adds the app's URL scheme to the Info.plist of the live activity widget. The widget builds its
 * deep link from that entry, and expo-live-activity's plugin does not write it. The mod is
 * finalized because that plugin overwrites the file while it edits the Xcode project.
 */
const withLiveActivityScheme: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const plistPath = path.join(platformProjectRoot, 'LiveActivity/Info.plist');
      const infoPlist = plist.parse(await readFile(plistPath, 'utf8')) as InfoPlist;
      infoPlist.CFBundleURLTypes = [{ CFBundleURLSchemes: IOSConfig.Scheme.getScheme(config) }];
      await writeFile(plistPath, plist.build(infoPlist));
      return modConfig;
    },
  ]);

export default withLiveActivityScheme;
