import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { CountryCode } from 'libphonenumber-js/min';
import type { Call } from '@/lib/calls/call';

export type CallNumber = Pick<Call, 'phoneNumberE164' | 'rawNumber'>;

/** Android's values for an unknown, private or payphone number. */
const WITHHELD_NUMBERS = new Set(['', '-1', '-2', '-3']);
const CALLER_ID_PREFIX = /^(\*67|\*82|[#*]31#)/;
/** Digits that the dialer sends after a pause (`,`) or a wait (`;`). */
const POST_DIAL_DIGITS = /[,;].*$/;
/** Invisible direction marks, which surround a number copied from a contacts app. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export function getCountryCode(region: string | null): CountryCode | undefined {
  return region !== null && isSupportedCountry(region) ? region : undefined;
}

/** Reads a dialed, received or typed number. `region` applies when it has no country prefix. */
export function normalizePhoneNumber(number: string, region: string | null): CallNumber {
  const rawNumber = number.replace(DIRECTION_MARKS, '').trim();
  if (WITHHELD_NUMBERS.has(rawNumber)) return { phoneNumberE164: null, rawNumber: '' };

  const dialedNumber = rawNumber.replace(CALLER_ID_PREFIX, '').replace(POST_DIAL_DIGITS, '');
  // A service code can contain a valid number, as call forwarding does: *21*2025550143#.
  if (/^[*#]/.test(dialedNumber)) return { phoneNumberE164: null, rawNumber };

  const parsedNumber = parsePhoneNumberFromString(dialedNumber, getCountryCode(region));
  return { phoneNumberE164: parsedNumber?.isPossible() ? parsedNumber.number : null, rawNumber };
}

/** Uses the national format for a number of `region`, and the international format otherwise. */
export function formatPhoneNumber(phoneNumberE164: string, region: string | null): string {
  const parsedNumber = parsePhoneNumberFromString(phoneNumberE164);
  if (!parsedNumber) return phoneNumberE164;
  const isDomestic = parsedNumber.getPossibleCountries().some((country) => country === region);
  return isDomestic ? parsedNumber.formatNational() : parsedNumber.formatInternational();
}

/** Returns the form in which a number is compared and looked up; empty if it is withheld. */
export function getNumberKey({ phoneNumberE164, rawNumber }: CallNumber): string {
  return phoneNumberE164 ?? rawNumber;
}
