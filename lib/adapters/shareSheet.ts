import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '@/lib/services/types';

// Shared files are left in the cache, because an Android app may read one after the sheet closes.
export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareViewImage(view) {
    const imageUri = await captureRef({ current: view }, { format: 'png', result: 'tmpfile' });
    await shareAsync(imageUri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
