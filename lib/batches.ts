import { yieldToEventLoop } from '@/lib/task-queue';

/** Receives the finished fraction of the work, between 0 and 1. */
export type ProgressListener = (fraction: number) => void;

/** The number of rows that long work processes between two screen updates. */
export const BATCH_SIZE = 1000;

/** Returns the listener for a step that covers `start` to `end` of the whole work. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

/** Passes `items` to `processBatch` in slices, and yields to the event loop between them. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[], offset: number) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    if (offset > 0) await yieldToEventLoop();
    const batch = items.slice(offset, offset + BATCH_SIZE);
    await processBatch(batch, offset);
    onProgress?.((offset + batch.length) / items.length);
  }
}

/** Like `processInBatches`, and concatenates the results of `mapBatch`. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapBatch: (batch: Item[], offset: number) => Promise<Result[]> | Result[],
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  async function appendResults(batch: Item[], offset: number): Promise<void> {
    results.push(...(await mapBatch(batch, offset)));
  }
  await processInBatches(items, appendResults, onProgress);
  return results;
}
