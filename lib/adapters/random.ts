import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/lib/services/types';

export const random: RandomSource = {
  getUint32() {
    const bytes = getRandomValues(new Uint8Array(4));
    return new DataView(bytes.buffer).getUint32(0);
  },
  createId: () => randomUUID(),
};
