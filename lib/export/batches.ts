import { yieldToEventLoop } from '@/lib/task-queue';

export const BATCH_SIZE = 500;

/** `fraction` is between 0 and 1. */
export type ProgressListener = (fraction: number) => void;

/** Passes `items` to `processBatch` in slices, and lets the screen update after each. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const batch = items.slice(offset, offset + BATCH_SIZE);
    processBatch(batch);
    onProgress?.((offset + batch.length) / items.length);
    await yieldToEventLoop();
  }
}
