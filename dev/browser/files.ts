// Downloads and a file input stand in for the system share sheet and file picker.
import { captureRef } from 'react-native-view-shot';

import type { FilePicker, ShareSheet } from '@/lib/services/types';

function downloadUrl(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

function downloadText(fileName: string, text: string): Promise<void> {
  downloadUrl(fileName, URL.createObjectURL(new Blob([text])));
  return Promise.resolve();
}

export const browserShareSheet: ShareSheet = {
  shareText: (text) => downloadText('low-nine-link.txt', text),
  shareJsonFile: downloadText,
  shareViewImage: async (view) =>
    downloadUrl('low-nine.png', await captureRef({ current: view }, { result: 'data-uri' })),
};

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};
