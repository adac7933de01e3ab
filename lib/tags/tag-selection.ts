import type { Tag, TagKind, TagUsage } from '@/lib/tags/tag';
import { createNameKey, createSearchKey } from '@/lib/text';

export function includesTag(tags: Tag[], tag: Tag): boolean {
  return tags.some(({ id }) => id === tag.id);
}

/** Returns `tags` with `addedTag`. A client replaces the previous client. */
export function addTag(tags: Tag[], addedTag: Tag): Tag[] {
  if (addedTag.kind === 'client') return [addedTag, ...tags.filter((tag) => tag.kind !== 'client')];
  return [...tags.filter((tag) => tag.id !== addedTag.id), addedTag];
}

/** Adds or removes one of a call's tags. A client replaces the previous client. */
export function toggleCallTag(tags: Tag[], tag: Tag): Tag[] {
  return includesTag(tags, tag) ? tags.filter(({ id }) => id !== tag.id) : addTag(tags, tag);
}

/** `searchText` matches any part of a name, ignoring case and accents. */
export function filterTagUsages(
  usages: TagUsage[],
  kinds: readonly TagKind[],
  searchText = '',
): TagUsage[] {
  const searchKey = createSearchKey(searchText);
  return usages.filter(
    ({ tag }) => kinds.includes(tag.kind) && createSearchKey(tag.name).includes(searchKey),
  );
}

/** Returns the `limit` most used tags, followed by any other tag of `usages` that is selected. */
export function selectSuggestedTags(usages: TagUsage[], selectedTags: Tag[], limit: number): Tag[] {
  return [...usages]
    .sort((first, second) => second.callCount - first.callCount)
    .map(({ tag }) => tag)
    .filter((tag, index) => index < limit || includesTag(selectedTags, tag));
}

export function findTagWithName(usages: TagUsage[], name: string): Tag | null {
  const nameKey = createNameKey(name);
  return usages.find(({ tag }) => createNameKey(tag.name) === nameKey)?.tag ?? null;
}

export function includesRate(usages: TagUsage[]): boolean {
  return usages.some(({ tag }) => tag.hourlyRateMinor !== null);
}
