import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';
import type { ClientNumber, Tag } from '@/lib/tags/tag';
import { getTagUsage } from '@/lib/tags/update-tag';

export interface NewClientNumbers {
  tagId: string;
  phoneNumbersE164: string[];
}

export interface NumberConflict {
  phoneNumberE164: string;
  /** The client that has the number now. */
  client: Tag;
}

/** Returns the numbers that `addClientNumbers` would take from other clients. */
export async function listNumberConflicts(
  { repositories }: Runtime,
  { tagId, phoneNumbersE164 }: NewClientNumbers,
): Promise<NumberConflict[]> {
  const clientsByNumber = await repositories.tags.findClientsByNumber(phoneNumbersE164);
  return [...clientsByNumber]
    .map(([phoneNumberE164, client]) => ({ phoneNumberE164, client }))
    .filter(({ client }) => client.id !== tagId);
}

/** Replaces each number's previous client. Stored calls keep their tags. */
export function addClientNumbers(
  runtime: Runtime,
  { tagId, phoneNumbersE164 }: NewClientNumbers,
): Promise<void> {
  const { tags } = runtime.repositories;

  return runtime.writeQueue.runTask(async () => {
    const { tag } = await getTagUsage(runtime, tagId);
    if (tag.kind !== 'client') {
      throw new Error(`kind of tag ${tagId} must be client, received ${tag.kind}`);
    }

    const storedNumbers = await tags.listClientNumbers(tagId);
    const newNumbers = phoneNumbersE164.filter((number) => !storedNumbers.includes(number));
    if (newNumbers.length === 0) {
      throw new UserFacingError(
        `phoneNumbersE164 must include a number that is not linked to tag ${tagId}`,
        `${tag.name} already has ${phoneNumbersE164.length === 1 ? 'this number' : 'these numbers'}`,
      );
    }
    await tags.saveClientNumbers(newNumbers.map((phoneNumberE164) => ({ phoneNumberE164, tagId })));
  });
}

export function removeClientNumber(
  { repositories, writeQueue }: Runtime,
  clientNumber: ClientNumber,
): Promise<void> {
  return writeQueue.runTask(() => repositories.tags.deleteClientNumber(clientNumber));
}
