import type { KeyValueStorage } from '@/lib/services/types';

export interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
}

export function createMemoryStorage(
  entries: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  const values = new Map(entries);
  return {
    values,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, values.get(key) ?? null] as const)),
    getAllKeys: () => Promise.resolve([...values.keys()]),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      values.delete(key);
      return Promise.resolve();
    },
  };
}
