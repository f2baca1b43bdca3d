import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/lib/services/types';

import { appearance } from './appearance';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { filePicker } from './filePicker';
import { liveActivity } from './liveActivity';
import { purchase } from './purchase';
import { random } from './random';
import { scanner } from './scanner';
import { shareSheet } from './shareSheet';

export function createProductionServices(): Services {
  return {
    storage: AsyncStorage,
    clock,
    random,
    purchase,
    liveActivity,
    scanner,
    shareSheet,
    clipboard,
    filePicker,
    appearance,
  };
}
