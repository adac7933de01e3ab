import { MAX_TAG_NAME_LENGTH } from '@/lib/tags/tag';
import type { Tag } from '@/lib/tags/tag';
import { createNameKey } from '@/lib/text';

export interface TagRename {
  previousName: string;
  name: string;
}

export interface TagMerge {
  /** Maps each tag id of the file to a distinct tag on this phone, stored or added. */
  tagsByRecordId: Map<string, Tag>;
  addedTags: Tag[];
  /** Stored clients that had no rate, with the terms of the file. */
  updatedClients: Tag[];
  renames: TagRename[];
}

/** `Acme (project)`, then `Acme (project 2)`, shortened to fit the length limit. */
function createAlternativeName({ name, kind }: Tag, attempt: number): string {
  const suffix = attempt === 1 ? ` (${kind})` : ` (${kind} ${attempt})`;
  const prefix = [...name].slice(0, MAX_TAG_NAME_LENGTH - suffix.length).join('');
  return prefix.trimEnd() + suffix;
}

/** Returns `storedTag` with the terms that it lacks, or null if it stays as it is. */
function fillMissingTerms(storedTag: Tag, fileTag: Tag): Tag | null {
  const isEditedSinceBackup =
    storedTag.id === fileTag.id && storedTag.updatedAt > fileTag.updatedAt;
  if (storedTag.hourlyRateMinor !== null || isEditedSinceBackup) return null;

  const { hourlyRateMinor, currency } = fileTag;
  const roundingMinutes = storedTag.roundingMinutes ?? fileTag.roundingMinutes;
  if (hourlyRateMinor === null && roundingMinutes === storedTag.roundingMinutes) return null;
  return { ...storedTag, hourlyRateMinor, currency, roundingMinutes };
}

/** Matches by name and kind, then by id and kind, which finds a tag that has been renamed. */
export function mergeTags(fileTags: Tag[], storedTags: Tag[], createId: () => string): TagMerge {
  const merge: TagMerge = {
    tagsByRecordId: new Map(),
    addedTags: [],
    updatedClients: [],
    renames: [],
  };
  const storedTagsById = new Map(storedTags.map((tag) => [tag.id, tag]));
  const storedTagsByName = new Map(storedTags.map((tag) => [createNameKey(tag.name), tag]));
  const usedNameKeys = new Set([...storedTags, ...fileTags].map((tag) => createNameKey(tag.name)));
  const matchedStoredTags = new Set<Tag>();

  function listUnmatchedTags(): Tag[] {
    return fileTags.filter((tag) => !merge.tagsByRecordId.has(tag.id));
  }

  function matchTag(fileTag: Tag, storedTag: Tag | undefined): boolean {
    if (storedTag?.kind !== fileTag.kind || matchedStoredTags.has(storedTag)) return false;
    matchedStoredTags.add(storedTag);
    merge.tagsByRecordId.set(fileTag.id, storedTag);
    const updatedClient = fillMissingTerms(storedTag, fileTag);
    if (updatedClient) merge.updatedClients.push(updatedClient);
    return true;
  }

  function addTag(fileTag: Tag, name: string): void {
    const tag = { ...fileTag, name, id: storedTagsById.has(fileTag.id) ? createId() : fileTag.id };
    usedNameKeys.add(createNameKey(name));
    merge.tagsByRecordId.set(fileTag.id, tag);
    merge.addedTags.push(tag);
    if (name !== fileTag.name) merge.renames.push({ previousName: fileTag.name, name });
  }

  // An earlier restore of the same file may have stored the tag under an alternative name.
  function resolveNameConflict(fileTag: Tag): void {
    for (let attempt = 1; ; attempt += 1) {
      const name = createAlternativeName(fileTag, attempt);
      const nameKey = createNameKey(name);
      if (matchTag(fileTag, storedTagsByName.get(nameKey))) return;
      if (!usedNameKeys.has(nameKey)) return addTag(fileTag, name);
    }
  }

  for (const tag of fileTags) matchTag(tag, storedTagsByName.get(createNameKey(tag.name)));
  for (const tag of listUnmatchedTags()) matchTag(tag, storedTagsById.get(tag.id));
  for (const tag of listUnmatchedTags()) {
    if (storedTagsByName.has(createNameKey(tag.name))) resolveNameConflict(tag);
    else addTag(tag, tag.name);
  }
  return merge;
}
