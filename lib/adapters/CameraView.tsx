import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import type { CameraViewProps } from '@/lib/services/types';

import { useQrCodeOutput } from './useQrCodeOutput';

export function CameraView({ isActive, onCode, onUnavailable }: CameraViewProps) {
  const qrCodeOutput = useQrCodeOutput(onCode);

  // Given a position as `device`, the session reports a missing camera through `onError`.
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[qrCodeOutput]}
      orientationSource="interface"
      onError={() => onUnavailable()}
    />
  );
}
