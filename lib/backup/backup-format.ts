// The contract of a backup file, which docs/data.md describes. It repeats the app's enum values
// and limits on purpose: a change to an internal type must not change which files are valid.
import * as z from 'zod';

export const BACKUP_FORMAT = 'callworth-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

/** Measures as SQLite's `length()` does: in code points, up to the first NUL. */
function countCharacters(text: string): number {
  return [...text.replace(/\0.*/s, '')].length;
}

const idSchema = z.string().regex(/^[ -~]+$/);
/** At any UTC offset, the local date keeps a four-digit year. */
const timeMsSchema = z.int().min(Date.parse('0001-01-02')).max(Date.parse('9999-12-30'));
const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const phoneNumberSchema = z.string().regex(/^\+\d+$/);
const roundingMinutesSchema = z.literal([0, 1, 6, 15]);
const hourlyRateSchema = z.object({
  amountMinor: z.int().nonnegative(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});

const settingsRecordSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderTime: localTimeSchema,
  roundingMinutes: roundingMinutesSchema,
});

// The message of a record's refinement completes a sentence such as "call 3 …".
export const workHoursRecordSchema = z
  .object({
    weekday: z.literal([0, 1, 2, 3, 4, 5, 6]),
    enabled: z.boolean(),
    start: localTimeSchema,
    end: localTimeSchema,
  })
  .refine((day) => !day.enabled || day.end > day.start, 'doesn’t end after it starts');

export const tagRecordSchema = z
  .object({
    id: idSchema,
    name: z
      .string()
      .refine((name) => countCharacters(name.trim()) > 0 && countCharacters(name) <= 40),
    kind: z.enum(['client', 'project', 'service']),
    colour: z.string().regex(/^#[0-9A-F]{6}$/i),
    hourlyRate: hourlyRateSchema.nullable(),
    roundingMinutes: roundingMinutesSchema.nullable(),
    createdAt: timeMsSchema,
    updatedAt: timeMsSchema,
  })
  .refine(
    (tag) => tag.kind === 'client' || (tag.hourlyRate === null && tag.roundingMinutes === null),
    'has a rate or increment but isn’t a client',
  );

export const clientNumberRecordSchema = z.object({
  phoneNumberE164: phoneNumberSchema,
  tagId: idSchema,
});

export const excludedContactRecordSchema = z.object({
  id: idSchema,
  phoneNumberE164: phoneNumberSchema,
  label: z.string(),
});

export const callRecordSchema = z
  .object({
    id: idSchema,
    phoneNumberE164: phoneNumberSchema.nullable(),
    rawNumber: z.string(),
    contactName: z.string().nullable(),
    direction: z.enum(['incoming', 'outgoing', 'unknown']),
    startedAt: timeMsSchema,
    endedAt: timeMsSchema,
    utcOffsetMinutes: z.int().min(-1080).max(1080),
    durationSec: z.int().nonnegative(),
    durationAccuracy: z.enum(['exact', 'includes_ringing', 'uncertain']),
    billedDurationSec: z.int().nonnegative().nullable(),
    status: z.enum(['pending', 'billable', 'not_billable', 'suppressed']),
    suppressReason: z.enum(['outside_hours', 'excluded_contact']).nullable(),
    completedTerms: z
      .object({ roundingMinutes: roundingMinutesSchema, hourlyRate: hourlyRateSchema.nullable() })
      .nullable(),
    source: z.enum(['auto', 'manual']),
    note: z.string().refine((note) => note.length <= 500 || countCharacters(note) <= 500),
    tagIds: z.array(idSchema),
    isUserModified: z.boolean(),
    createdAt: timeMsSchema,
    updatedAt: timeMsSchema,
  })
  .refine((call) => call.endedAt >= call.startedAt, 'ends before it starts')
  .refine(
    (call) => (call.status === 'suppressed') === (call.suppressReason !== null),
    'has a “suppressReason” that doesn’t fit its status',
  )
  .refine(
    (call) => !call.completedTerms || call.status === 'billable' || call.status === 'not_billable',
    'is completed but neither billable nor not billable',
  );

export const callImportRecordSchema = z.object({
  sourceKey: idSchema,
  callId: idSchema.nullable(),
  entryWindow: z
    .object({
      firstEventAt: timeMsSchema,
      earliestEntryAt: timeMsSchema,
      latestEntryAt: timeMsSchema,
    })
    .nullable(),
});

export type SettingsRecord = z.infer<typeof settingsRecordSchema>;
export type WorkHoursRecord = z.infer<typeof workHoursRecordSchema>;
export type TagRecord = z.infer<typeof tagRecordSchema>;
export type ClientNumberRecord = z.infer<typeof clientNumberRecordSchema>;
export type ExcludedContactRecord = z.infer<typeof excludedContactRecordSchema>;
export type CallRecord = z.infer<typeof callRecordSchema>;
export type CallImportRecord = z.infer<typeof callImportRecordSchema>;

/** The members of a backup file after `format` and `version`. */
export interface Backup {
  createdAt: number;
  settings: SettingsRecord;
  workHours: WorkHoursRecord[];
  tags: TagRecord[];
  clientNumbers: ClientNumberRecord[];
  excludedContacts: ExcludedContactRecord[];
  calls: CallRecord[];
  callImports: CallImportRecord[];
}

const listSchema = z.array(z.unknown());

/** Leaves the records of each list unchecked, so that they can be parsed in batches. */
export const backupEnvelopeSchema = z.object({
  createdAt: timeMsSchema,
  settings: settingsRecordSchema,
  workHours: listSchema.length(7),
  tags: listSchema,
  clientNumbers: listSchema,
  excludedContacts: listSchema,
  calls: listSchema,
  callImports: listSchema,
});
