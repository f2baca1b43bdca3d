// Reads QR codes with the bundled ML Kit model. The scanner package calls native code on import
// and is not linked on iOS, so only this file may import it.
import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A module constant, because a new array reconfigures the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrCodeOutput(onCode: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) onCode(rawValue);
      }
    },
    // The error concerns one frame, and scanning continues with the next.
    onError: (error) => console.warn('The barcode scanner failed to process a frame', error),
  });
}
