import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';
import type { Tag, TagUsage } from '@/lib/tags/tag';
import { validateTagName } from '@/lib/tags/tag-name';

export type TagFields = Omit<Tag, 'id' | 'createdAt' | 'updatedAt'>;

export interface TagUpdate {
  tagId: string;
  changes: Partial<TagFields>;
  /** Also stores the rate on the client's completed calls that have none. */
  shouldBackfillRate?: boolean;
}

export const NO_TERMS = { hourlyRateMinor: null, currency: null, roundingMinutes: null };

export async function getTagUsage({ repositories }: Runtime, tagId: string): Promise<TagUsage> {
  const usage = await repositories.tags.findTagUsage(tagId);
  if (!usage) {
    throw new UserFacingError(
      `tagId must be the id of a stored tag, received ${tagId}`,
      'This tag has been deleted',
    );
  }
  return usage;
}

/** Returns how many completed calls a first rate can apply to; 0 if the client has a rate. */
export async function countCallsToBackfill(runtime: Runtime, tagId: string): Promise<number> {
  const { tag } = await getTagUsage(runtime, tagId);
  if (tag.hourlyRateMinor !== null) return 0;
  return runtime.repositories.tags.countCompletedCallsWithoutRate(tagId);
}

/** A client that becomes another kind loses its terms and numbers. */
export function updateTag(
  runtime: Runtime,
  { tagId, changes, shouldBackfillRate = false }: TagUpdate,
): Promise<Tag> {
  const { tags } = runtime.repositories;

  return runtime.writeQueue.runTask(async () => {
    const { tag: storedTag, callCount } = await getTagUsage(runtime, tagId);
    const changedTag = { ...storedTag, ...changes };
    if (changedTag.kind !== storedTag.kind && callCount > 0) {
      throw new UserFacingError(
        `kind of tag ${tagId} must stay ${storedTag.kind} while callCount is ${callCount}`,
        `Calls use this tag, so it stays a ${storedTag.kind}`,
      );
    }

    const tag: Tag = {
      ...changedTag,
      ...(changedTag.kind !== 'client' && NO_TERMS),
      name: await validateTagName(tags, changedTag.name, tagId),
      updatedAt: runtime.clock.getTimeMs(),
    };
    await tags.updateTag(tag, { shouldBackfillRate });
    return tag;
  });
}
