import { File } from 'expo-file-system';

import type { FilePicker } from '@/lib/services/types';

export const filePicker: FilePicker = {
  async pickFile() {
    // No MIME filter: it would disable a JSON file that its provider labels as a binary stream.
    const { canceled, result: file } = await File.pickFileAsync();
    if (canceled) return null;
    return { byteCount: file.size, readText: () => file.text() };
  },
};
