import type { Runtime } from '@/lib/runtime';

/** A name is optional everywhere, so a failed lookup gives null instead of failing its caller. */
export function findContactName(
  { contacts, logger }: Runtime,
  number: string,
): Promise<string | null> {
  return contacts.findContactName(number).catch((error: unknown) => {
    logger.logError('findContactName', error);
    return null;
  });
}
