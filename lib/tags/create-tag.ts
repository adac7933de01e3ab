import { COLORS, TAG_COLOR_TOKENS } from '@/constants/theme';
import type { Runtime } from '@/lib/runtime';
import type { Tag } from '@/lib/tags/tag';
import { validateTagName } from '@/lib/tags/tag-name';

export type NewTag = Pick<Tag, 'name' | 'kind'> &
  Partial<Pick<Tag, 'colour' | 'hourlyRateMinor' | 'currency' | 'roundingMinutes'>>;

/** Cycles through the tag colors, so that consecutive tags differ. */
export function suggestTagColour(existingTagCount: number): string {
  return COLORS.light[TAG_COLOR_TOKENS[existingTagCount % TAG_COLOR_TOKENS.length] ?? 'slate'];
}

export function createTag(runtime: Runtime, newTag: NewTag): Promise<Tag> {
  const { tags } = runtime.repositories;

  return runtime.writeQueue.runTask(async () => {
    const id = runtime.createId();
    const timeMs = runtime.clock.getTimeMs();
    const tag: Tag = {
      id,
      name: await validateTagName(tags, newTag.name, id),
      kind: newTag.kind,
      colour: newTag.colour ?? suggestTagColour(await tags.countTags()),
      hourlyRateMinor: newTag.hourlyRateMinor ?? null,
      currency: newTag.currency ?? null,
      roundingMinutes: newTag.roundingMinutes ?? null,
      createdAt: timeMs,
      updatedAt: timeMs,
    };
    await tags.saveTags([tag]);
    return tag;
  });
}
