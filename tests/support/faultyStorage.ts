import { createMemoryStorage } from '@/dev/memoryStorage';

/**
 * A memory storage whose writes can go wrong. `getFault(writeIndex)` returns "fail" to reject the
 * write, "stop" to leave it pending for ever, as when the process is killed, or null to apply it.
 */
export function createFaultyStorage(getFault, entries = []) {
  const storage = createMemoryStorage(entries);
  let writeCount = 0;

  function attemptWrite(applyWrite) {
    const writeIndex = writeCount++;
    const fault = getFault(writeIndex);
    if (fault === 'fail') return Promise.reject(new Error(`writeIndex ${writeIndex} failed`));
    return fault === 'stop' ? new Promise(() => {}) : applyWrite();
  }

  return {
    ...storage,
    setItem: (key, value) => attemptWrite(() => storage.setItem(key, value)),
    removeItem: (key) => attemptWrite(() => storage.removeItem(key)),
    getWriteCount: () => writeCount,
  };
}
