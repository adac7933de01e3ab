import * as z from 'zod';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { contactNameSchema, createCallNumberSchema } from '@/lib/call-editing/call-schemas';
import { CALL_DIRECTIONS } from '@/lib/calls/call';
import type { Call, CallDirection } from '@/lib/calls/call';
import { formatPhoneNumber, normalizePhoneNumber } from '@/lib/calls/phone-number';
import type { CallNumber } from '@/lib/calls/phone-number';
import type { Contact } from '@/lib/services';

/** A stored call's name, number and direction, as the user edits them. */
export interface CallerInput {
  contactName: string;
  number: string;
  direction: CallDirection;
}

function formatNumberInput(
  { phoneNumberE164, rawNumber }: CallNumber,
  region: string | null,
): string {
  return phoneNumberE164 === null ? rawNumber : formatPhoneNumber(phoneNumberE164, region);
}

export function getCallerInput(call: Call, region: string | null): CallerInput {
  return {
    contactName: call.contactName ?? '',
    number: formatNumberInput(call, region),
    direction: call.direction,
  };
}

/** Returns the contact's distinct numbers as text for the number field, extensions included. */
export function listNumberChoices(contact: Contact, region: string | null): string[] {
  const numbers = contact.numbers
    .map((number) => formatNumberInput(normalizePhoneNumber(number, region), region))
    .filter((number) => number !== '');
  return [...new Set(numbers)];
}

/** An untouched number is left out of the draft: `region` may differ from that of the call. */
export function createCallerSchema(
  call: Call,
  region: string | null,
): z.ZodType<CallDraft, CallerInput> {
  const initialNumber = getCallerInput(call, region).number;
  const changedNumberSchema = z
    .string()
    .transform((number) => (number === initialNumber ? null : number))
    .pipe(createCallNumberSchema(region).nullable());
  return z
    .object({
      contactName: contactNameSchema,
      number: changedNumberSchema,
      direction: z.enum(CALL_DIRECTIONS),
    })
    .transform(({ number, ...fields }) => ({ ...fields, ...number }));
}
