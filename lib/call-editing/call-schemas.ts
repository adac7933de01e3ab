import * as z from 'zod';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { MAX_NOTE_LENGTH, MIN_CALL_DURATION_SEC } from '@/lib/calls/call';
import { normalizePhoneNumber } from '@/lib/calls/phone-number';
import type { CallNumber } from '@/lib/calls/phone-number';
import { formatCount } from '@/lib/format/count';
import { collapseWhitespace } from '@/lib/text';
import type { FieldErrors } from '@/lib/validation';

const MAX_DURATION_MINUTES = 1440;
export const MAX_DURATION_SEC = MAX_DURATION_MINUTES * 60;
const MAX_NAME_LENGTH = 100;

/** Digits, or a number written like the `1,440` of the range error. */
const WHOLE_NUMBER = /^(-?\d+|[1-9],\d{3})$/;
/** An extension or a service code: dial pad characters, with at least one digit. */
const DIALABLE_NUMBER = /^(?=.*\d)[\d\s+*#().,;/-]{1,40}$/;

/** Parses typed whole minutes to seconds. */
export function createMinutesSchema(
  minMinutes: number,
  maxMinutes: number,
): z.ZodType<number, string> {
  const rangeMessage = `Enter ${minMinutes} to ${formatCount(maxMinutes, 'minute')}`;
  return z
    .string()
    .trim()
    .min(1, { error: rangeMessage, abort: true })
    .regex(WHOLE_NUMBER, 'Enter whole minutes, using digits only')
    .transform((text) => Number(text.replace(',', '')))
    .pipe(z.number(rangeMessage).min(minMinutes, rangeMessage).max(maxMinutes, rangeMessage))
    .transform((minutes) => minutes * 60);
}

export const durationMinutesSchema = createMinutesSchema(1, MAX_DURATION_MINUTES);
export const billedMinutesSchema = createMinutesSchema(0, MAX_DURATION_MINUTES);

/** An uncertain duration outside this range must be corrected instead of confirmed. */
export function isDurationConfirmable(durationSec: number): boolean {
  return durationSec >= MIN_CALL_DURATION_SEC && durationSec <= MAX_DURATION_SEC;
}

/** A number with no E.164 form, such as an extension, is kept as typed. An empty one is unknown. */
export function createCallNumberSchema(region: string | null): z.ZodType<CallNumber, string> {
  return z
    .string()
    .transform((number) => normalizePhoneNumber(number, region))
    .refine(
      ({ phoneNumberE164, rawNumber }) =>
        phoneNumberE164 !== null || rawNumber === '' || DIALABLE_NUMBER.test(rawNumber),
      'Enter one phone number, using digits',
    );
}

export const contactNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters`,
  )
  .transform((name) => name || null);

/** Counts code points, as the database's length constraint does. */
export function countNoteCharacters(note: string): number {
  return [...note.trim()].length;
}

const noteSchema = z
  .string()
  .trim()
  .refine(
    (note) => countNoteCharacters(note) <= MAX_NOTE_LENGTH,
    `Use at most ${MAX_NOTE_LENGTH} characters`,
  );

const durationSecSchema = z
  .int()
  .positive('End must be after start')
  .max(MAX_DURATION_SEC, 'A call can last at most 24 hours');

export function createStartSchema(currentTimeMs: number): z.ZodType<number, number> {
  return z.number().max(currentTimeMs, 'A call can’t start in the future');
}

type ValidatedFields = Pick<CallDraft, 'contactName' | 'startedAt' | 'durationSec' | 'note'>;
export type DraftErrors = FieldErrors<ValidatedFields>;

export function createDraftSchema(
  currentTimeMs: number,
): z.ZodType<ValidatedFields, ValidatedFields> {
  return z.object({
    contactName: contactNameSchema.nullish(),
    startedAt: createStartSchema(currentTimeMs).optional(),
    durationSec: durationSecSchema.optional(),
    note: noteSchema.optional(),
  });
}
