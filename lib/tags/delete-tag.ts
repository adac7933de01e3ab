import type { Runtime } from '@/lib/runtime';

/** Queued, so that a change to a call never saves a link to a tag that was deleted meanwhile. */
export function deleteTag({ repositories, writeQueue }: Runtime, tagId: string): Promise<void> {
  return writeQueue.runTask(() => repositories.tags.deleteTag(tagId));
}
