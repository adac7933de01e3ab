import * as z from 'zod';
import {
  createCallNumberSchema,
  createStartSchema,
  durationMinutesSchema,
} from '@/lib/call-editing/call-schemas';
import { writeCallDraft } from '@/lib/call-editing/save-call-draft';
import type { DraftSubmission } from '@/lib/call-editing/save-call-draft';
import { createCall, createCallTimes } from '@/lib/calls/call';
import type { Call, CallTimes } from '@/lib/calls/call';
import { findContactName } from '@/lib/calls/contact-name';
import type { CallNumber } from '@/lib/calls/phone-number';
import type { Runtime } from '@/lib/runtime';
import type { Clock } from '@/lib/services';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/local-time';
import { parseInput } from '@/lib/validation';

/** The required fields of a manual call. The optional ones are in its `CallDraft`. */
export interface ManualEntry {
  number: string;
  /** Typed minutes. */
  duration: string;
  startedAt: number;
}

interface ParsedManualEntry {
  number: CallNumber;
  durationSec: number;
  startedAt: number;
}

export interface ManualSubmission extends DraftSubmission {
  entry: ManualEntry;
}

/** What a new call gets from its number. */
export type CallerDetails = Pick<Call, 'contactName' | 'tags'>;

export function createManualEntrySchema(
  region: string | null,
  currentTimeMs: number,
): z.ZodType<ParsedManualEntry, ManualEntry> {
  return z
    .object({
      number: createCallNumberSchema(region).refine(
        ({ rawNumber }) => rawNumber !== '',
        'Enter a phone number',
      ),
      duration: durationMinutesSchema,
      startedAt: createStartSchema(currentTimeMs),
    })
    .transform(({ duration, ...fields }) => ({ ...fields, durationSec: duration }));
}

function parseManualEntry({ clock, locale }: Runtime, entry: ManualEntry): ParsedManualEntry {
  const schema = createManualEntrySchema(locale.getPhoneRegion(), clock.getTimeMs());
  return parseInput(schema, entry, 'entry');
}

/** Until the user picks a start, the call is taken to have ended in the minute of `timeMs`. */
export function suggestStartedAt(timeMs: number, durationSec: number): number {
  return timeMs - (timeMs % MINUTE_MS) - durationSec * SECOND_MS;
}

function createEntryTimes({ startedAt, durationSec }: ParsedManualEntry, clock: Clock): CallTimes {
  return createCallTimes(startedAt, durationSec, clock.getUtcOffsetMinutes(startedAt));
}

export function createManualCall(
  entry: ParsedManualEntry,
  fields: Pick<Call, 'id' | 'createdAt'> & Partial<CallerDetails>,
  clock: Clock,
): Call {
  return createCall({
    ...entry.number,
    ...createEntryTimes(entry, clock),
    ...fields,
    direction: 'unknown',
    source: 'manual',
  });
}

export async function findCallerDetails(
  runtime: Runtime,
  phoneNumberE164: string | null,
): Promise<CallerDetails> {
  if (phoneNumberE164 === null) return { contactName: null, tags: [] };
  const clientsByNumber = await runtime.repositories.tags.findClientsByNumber([phoneNumberE164]);
  return {
    contactName: await findContactName(runtime, phoneNumberE164),
    tags: [...clientsByNumber.values()],
  };
}

export async function listEntryOverlaps(runtime: Runtime, entry: ManualEntry): Promise<Call[]> {
  const times = createEntryTimes(parseManualEntry(runtime, entry), runtime.clock);
  return runtime.repositories.calls.listOverlappingCalls(times);
}

/** Stores a pending call, whatever the work hours and excluded contacts are, with no prompt. */
export function saveManualCall(
  runtime: Runtime,
  { entry, ...submission }: ManualSubmission,
): Promise<Call> {
  const { clock, writeQueue } = runtime;

  return writeQueue.runTask(async () => {
    const parsedEntry = parseManualEntry(runtime, entry);
    const callerDetails = await findCallerDetails(runtime, parsedEntry.number.phoneNumberE164);
    const fields = { id: runtime.createId(), createdAt: clock.getTimeMs(), ...callerDetails };
    return writeCallDraft(runtime, createManualCall(parsedEntry, fields, clock), submission);
  });
}
