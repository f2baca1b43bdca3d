// The dev entry: the real app with stand-ins for the store, the camera and the Lock Screen.
import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { appearance } from '@/lib/adapters/appearance';
import { clipboard } from '@/lib/adapters/clipboard';
import { clock } from '@/lib/adapters/clock';
import { filePicker } from '@/lib/adapters/filePicker';
import { random } from '@/lib/adapters/random';
import { shareSheet } from '@/lib/adapters/shareSheet';
import type { Services } from '@/lib/services/types';
import { registerApp } from '@/registerApp';

import { startBrowserPreview } from './browser/preview';
import { createFakeLiveActivityService } from './fakeLiveActivity';
import { createFakePurchaseService } from './fakePurchase';
import { createFakeScannerService } from './fakeScanner';

const services: Services = {
  storage: AsyncStorage,
  clock,
  random,
  appearance,
  clipboard,
  filePicker,
  shareSheet,
  purchase: createFakePurchaseService(),
  liveActivity: createFakeLiveActivityService(),
  scanner: createFakeScannerService(),
};

registerApp(Platform.OS === 'web' ? startBrowserPreview(services) : services);
