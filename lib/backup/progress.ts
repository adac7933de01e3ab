import { yieldToEventLoop } from '@/lib/task-queue';

/** Receives the finished fraction of the work, between 0 and 1. */
export type ProgressListener = (fraction: number) => void;

/** The number of rows that are processed between two screen updates. */
export const CHUNK_SIZE = 1000;

/** Returns the listener for a step that covers `start` to `end` of the whole work. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

/** Concatenates the results of `mapChunk`, and yields to the event loop between chunks. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  mapChunk: (chunk: Item[], offset: number) => Result[] | Promise<Result[]>,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let offset = 0; offset < items.length; offset += CHUNK_SIZE) {
    if (offset > 0) await yieldToEventLoop();
    const chunk = items.slice(offset, offset + CHUNK_SIZE);
    results.push(...(await mapChunk(chunk, offset)));
    onProgress?.((offset + chunk.length) / items.length);
  }
  return results;
}
