import { findContactName } from '@/lib/calls/contact-name';
import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';

export interface NumberExclusion {
  phoneNumbersE164: string[];
  contactName: string | null;
}

/** Returns how many numbers were added. Rejects if every number is already excluded. */
export function excludeNumbers(
  runtime: Runtime,
  { phoneNumbersE164, contactName }: NumberExclusion,
): Promise<number> {
  const { repositories } = runtime;

  return runtime.writeQueue.runTask(async () => {
    const storedContacts = await repositories.settings.listExcludedContacts();
    const storedNumbers = new Set(storedContacts.map((contact) => contact.phoneNumberE164));
    const newNumbers = phoneNumbersE164.filter((number) => !storedNumbers.has(number));
    if (newNumbers.length === 0) {
      throw new UserFacingError(
        'phoneNumbersE164 must contain a number that is not excluded',
        `That ${phoneNumbersE164.length > 1 ? 'contact' : 'number'} is already excluded`,
      );
    }

    const newContacts = await Promise.all(
      newNumbers.map(async (phoneNumberE164) => ({
        id: runtime.createId(),
        phoneNumberE164,
        label: contactName ?? (await findContactName(runtime, phoneNumberE164)) ?? '',
      })),
    );
    await repositories.settings.addExcludedContacts(newContacts);
    return newContacts.length;
  });
}
