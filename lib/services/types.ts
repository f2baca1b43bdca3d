// Everything that the app needs from the device. Each entry point hands in its own implementations.
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { PurchaseService } from './purchase';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  getAllKeys: () => Promise<readonly string[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
}

export interface RandomSource {
  /** A uniformly distributed integer in [0, 2^32). */
  getUint32: () => number;
  /** A version 4 UUID. */
  createId: () => string;
}

export interface LiveActivityContent {
  title: string;
  subtitle: string;
  /** "1" to "9", or "P" for the playoff hole. */
  holeLabel: string;
  /** The epoch milliseconds from which the system clock counts up. */
  clockStartedAt: number;
  /** The route that a tap opens, with a leading slash. */
  routePath: string;
}

/** No method rejects: a game never depends on its live activity. */
export interface LiveActivityService {
  /** Resolves to the activity id, or to null when the system denies the activity. */
  startActivity: (content: LiveActivityContent) => Promise<string | null>;
  /** Resolves to false when the system no longer has an activity with `activityId`. */
  updateActivity: (activityId: string, content: LiveActivityContent) => Promise<boolean>;
  endActivity: (activityId: string) => Promise<void>;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraViewProps {
  isActive: boolean;
  /** Called for every frame that contains a QR code. */
  onCode: (text: string) => void;
  /** Called when the device has no back camera or the camera session fails. */
  onUnavailable: () => void;
}

export interface ScannerService {
  getPermission: () => CameraPermission;
  requestPermission: () => Promise<CameraPermission>;
  openSystemSettings: () => Promise<void>;
  /** Fills its parent with the camera preview. Requires the `granted` permission. */
  CameraView: ComponentType<CameraViewProps>;
}

/** Each method opens the system share sheet, and resolves whether or not the user sends. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  /** Shares a PNG capture of `view`. */
  shareViewImage: (view: View) => Promise<void>;
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
}

export interface Clipboard {
  getText: () => Promise<string>;
  setText: (text: string) => Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText: () => Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface NativeAppearance {
  /** Applies `preference` to the keyboard, system sheets and other native controls. */
  setThemePreference: (preference: ThemePreference) => void;
}

export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  random: RandomSource;
  purchase: PurchaseService;
  liveActivity: LiveActivityService;
  scanner: ScannerService;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  filePicker: FilePicker;
  appearance: NativeAppearance;
}
