import type { CallNumber } from '@/lib/calls/phone-number';

/** Returns the form in which a number is compared and looked up; empty if it is withheld. */
export function getNumberKey({ phoneNumberE164, rawNumber }: CallNumber): string {
  return phoneNumberE164 ?? rawNumber;
}
