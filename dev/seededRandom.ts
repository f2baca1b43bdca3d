import { mersenne } from 'pure-rand';

import type { RandomSource } from '@/lib/services/types';

/** A random source that repeats its values and ids for the same `seed`. */
export function createSeededRandom(seed: number): RandomSource {
  const generator = mersenne(seed);
  const getUint32 = () => generator.unsafeNext() >>> 0;
  const createId = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () => (getUint32() % 16).toString(16));
  return { getUint32, createId };
}
