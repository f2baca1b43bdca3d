import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { CameraPermission, CameraViewProps, ScannerService } from '@/lib/services/types';

export const FAKE_CAMERA_MODES = ['normal', 'denied', 'none', 'crash'] as const;

/** A scanner whose "camera" is a text field: whatever is typed or pasted into it is the code. */
export function createFakeScannerService(
  mode: (typeof FAKE_CAMERA_MODES)[number] = 'normal',
): ScannerService {
  let permission: CameraPermission = mode === 'denied' ? 'denied' : 'undetermined';

  function CameraView({ isActive, onCode, onUnavailable }: CameraViewProps) {
    useEffect(() => {
      if (mode === 'none') onUnavailable();
    }, [onUnavailable]);
    if (mode === 'crash') throw new Error('Simulated render error');
    return (
      <View style={styles.camera}>
        <TextField
          label="Simulated QR code"
          placeholder="Simulate a code"
          editable={isActive}
          onChangeText={onCode}
        />
      </View>
    );
  }

  return {
    CameraView,
    getPermission: () => permission,
    requestPermission: () => {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission);
    },
    openSystemSettings: () => {
      permission = 'granted';
      return Promise.resolve();
    },
  };
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: '20%',
    backgroundColor: '#26262B',
  },
});
