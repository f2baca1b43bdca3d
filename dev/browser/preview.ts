// The browser preview. Query parameters choose its sample data and the state of each stand-in.
import type { KeyValueStorage, Services } from '@/lib/services/types';
import { parseSingletonRecord } from '@/lib/storage/records';

import { createFakeLiveActivityService } from '../fakeLiveActivity';
import { createFakePurchaseService, FAKE_PURCHASE_MODES } from '../fakePurchase';
import { createFakeScannerService, FAKE_CAMERA_MODES } from '../fakeScanner';
import { STORAGE_FAULTS } from '../faultyStorage';
import { createMemoryStorage } from '../memoryStorage';
import { createScenarioEntries } from '../samples/scenarios';
import { createSeededRandom } from '../seededRandom';
import { browserFilePicker, browserShareSheet } from './files';
import { emulatePhoneViewport } from './phoneViewport';

declare global {
  interface Window {
    /** Serialized records that the benchmark provides before the app starts. */
    previewStorageEntries?: [string, string][];
    /** The system text size that the screenshots emulate. */
    previewFontScale?: number;
  }
}

function selectStorage(
  query: URLSearchParams,
  persistentStorage: KeyValueStorage,
): KeyValueStorage {
  const scenario = query.get('scenario');
  const entries =
    scenario === null ? window.previewStorageEntries : createScenarioEntries(scenario);
  const storage = entries ? createMemoryStorage(entries) : persistentStorage;
  return { ...storage, ...STORAGE_FAULTS[query.get('storage') ?? ''] };
}

/** The fake store forgets a purchase on reload, which the app would take for a refund. */
function hasStoredUnlock(): boolean {
  const record = parseSingletonRecord('purchase', localStorage.getItem('purchase') ?? '');
  return record?.data?.entitlementActive ?? false;
}

/** Prepares the page, and returns `services` with the browser's stand-ins. */
export function startBrowserPreview(services: Services): Services {
  const query = new URLSearchParams(window.location.search);
  const purchase = query.get('purchase');
  const camera = query.get('camera');
  const seed = query.get('seed');
  emulatePhoneViewport(window.previewFontScale ?? 1);

  return {
    ...services,
    storage: selectStorage(query, services.storage),
    random: seed === null ? services.random : createSeededRandom(Number(seed)),
    shareSheet: browserShareSheet,
    filePicker: browserFilePicker,
    appearance: {
      setThemePreference: (preference) => {
        document.documentElement.style.colorScheme =
          preference === 'system' ? 'light dark' : preference;
      },
    },
    purchase: createFakePurchaseService({
      mode: FAKE_PURCHASE_MODES.find((mode) => mode === purchase) ?? 'normal',
      isOwned: purchase === 'owned' || (!query.has('scenario') && hasStoredUnlock()),
    }),
    liveActivity: createFakeLiveActivityService({
      isDenied: query.get('liveActivity') === 'denied',
    }),
    scanner: createFakeScannerService(FAKE_CAMERA_MODES.find((mode) => mode === camera)),
  };
}
