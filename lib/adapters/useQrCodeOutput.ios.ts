// Reads QR codes with AVFoundation, so the iOS app links no ML Kit.
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A module constant, because a new array reconfigures the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrCodeOutput(onCode: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) onCode(value);
      }
    },
  });
}
