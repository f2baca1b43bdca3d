import type { KeyValueStorage } from '@/lib/services/types';

interface Write {
  readonly key: string;
  /** Null removes the key. */
  readonly value: string | null;
}

/**
 * Applies writes one at a time, in order. A failed write stays at the head of the queue, so no
 * later write overtakes it, and the next flush retries it.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFlushEnd: (hasFailed: boolean) => void,
) {
  const pendingWrites: Write[] = [];
  let lastFlush = Promise.resolve();

  async function applyPendingWrites(): Promise<void> {
    for (let write = pendingWrites[0]; write; write = pendingWrites[0]) {
      if (write.value === null) await storage.removeItem(write.key);
      else await storage.setItem(write.key, write.value);
      pendingWrites.shift();
    }
  }

  /** Resolves when every queued write is stored or one has failed. */
  function flushWrites(): Promise<void> {
    lastFlush = lastFlush.then(applyPendingWrites).then(
      () => onFlushEnd(false),
      () => onFlushEnd(true),
    );
    return lastFlush;
  }

  function enqueueWrite(key: string, value: string | null): void {
    pendingWrites.push({ key, value });
    void flushWrites();
  }

  return { enqueueWrite, flushWrites };
}
