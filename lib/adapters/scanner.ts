import { Linking } from 'react-native';
import { type PermissionStatus, VisionCamera } from 'react-native-vision-camera';

import type { CameraPermission, ScannerService } from '@/lib/services/types';

import { CameraView } from './CameraView';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const scanner: ScannerService = {
  getPermission: () => PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],
  async requestPermission() {
    const isGranted = await VisionCamera.requestCameraPermission();
    return isGranted ? 'granted' : 'denied';
  },
  openSystemSettings: () => Linking.openSettings(),
  CameraView,
};
