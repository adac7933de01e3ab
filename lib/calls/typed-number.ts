import * as z from 'zod';
import { normalizePhoneNumber } from '@/lib/calls/phone-number';
import type { Contact } from '@/lib/services';

/** Parses a typed phone number to E.164. `region` applies when it has no country prefix. */
export function createTypedNumberSchema(region: string | null): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter a phone number')
    .transform((number) => normalizePhoneNumber(number, region).phoneNumberE164)
    .pipe(z.string('Enter one full number with its area code, or with + and its country code'));
}

/** Returns the contact's distinct numbers in E.164, without those that do not parse. */
export function listContactNumbers(contact: Contact, region: string | null): string[] {
  const numbers = contact.numbers.flatMap(
    (number) => normalizePhoneNumber(number, region).phoneNumberE164 ?? [],
  );
  return [...new Set(numbers)];
}
