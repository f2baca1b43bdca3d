// The type of useQrCodeOutput.ios.ts and useQrCodeOutput.android.ts; Metro resolves one of them.
import type { CameraOutput } from 'react-native-vision-camera';

export function useQrCodeOutput(onCode: (text: string) => void): CameraOutput;
