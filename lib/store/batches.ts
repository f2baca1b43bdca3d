const BATCH_SIZE = 20;

/** Passes `items` to `processBatch` in batches, and yields to the event loop between them. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: readonly Item[], startIndex: number) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}
