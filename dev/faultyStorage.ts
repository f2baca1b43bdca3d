import type { KeyValueStorage } from '@/lib/services/types';

const rejectCall = () => Promise.reject(new Error('Simulated storage failure'));
const neverResolve = () => new Promise<never>(() => undefined);

/** The storage methods that each simulated fault replaces. */
export const STORAGE_FAULTS: Record<string, Partial<KeyValueStorage>> = {
  'read-error': { getItem: rejectCall },
  'write-error': { setItem: rejectCall },
  'write-pending': { setItem: neverResolve },
  'history-error': { getAllKeys: rejectCall },
  'history-pending': { getAllKeys: neverResolve },
};
