import * as z from 'zod';
import type { TagRepository } from '@/lib/db/tag-repository';
import { UserFacingError } from '@/lib/errors';
import { MAX_TAG_NAME_LENGTH } from '@/lib/tags/tag';
import { formatDuplicateNameMessage } from '@/lib/tags/tag-labels';
import { collapseWhitespace } from '@/lib/text';
import { parseInput } from '@/lib/validation';

export const tagNameSchema = z
  .string()
  .transform((name) => collapseWhitespace(name.normalize('NFC')))
  .refine((name) => name !== '', 'Enter a name')
  .refine(
    (name) => [...name].length <= MAX_TAG_NAME_LENGTH,
    `Use at most ${MAX_TAG_NAME_LENGTH} characters`,
  );

/** Returns the name to store for the tag `tagId`. Throws if it is invalid or another tag has it. */
export async function validateTagName(
  tagRepository: TagRepository,
  typedName: string,
  tagId: string,
): Promise<string> {
  const name = parseInput(tagNameSchema, typedName, 'name');
  const existingTag = await tagRepository.findTagByName(name);
  if (existingTag && existingTag.id !== tagId) {
    throw new UserFacingError(
      `name must be unique, but tag ${existingTag.id} has the same name key`,
      formatDuplicateNameMessage(existingTag),
    );
  }
  return name;
}
