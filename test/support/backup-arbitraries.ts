// Ids, keys, numbers and most names come from small pools, so that two generated phones collide.
import fc from 'fast-check';
import { buildCall, buildTag } from '@/dev/data/builders';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import {
  CALL_DIRECTIONS,
  CALL_SOURCES,
  DURATION_ACCURACIES,
  SUPPRESS_REASONS,
} from '@/lib/calls/call';
import type { Call } from '@/lib/calls/call';
import { TAG_KINDS } from '@/lib/tags/tag';
import type { Tag } from '@/lib/tags/tag';
import { addTag } from '@/lib/tags/tag-selection';
import { createNameKey } from '@/lib/text';
import { MINUTE_MS, WEEKDAYS } from '@/lib/time/local-time';
import type { BackupScenario } from '@/test/support/backup';

const BASE_TIME_MS = Date.parse('2027-03-09T09:00:00Z');
const SPECIAL_TEXTS = [
  '😀',
  '👩🏽‍⚖️',
  '"',
  "'",
  '\\',
  '\n',
  '\r\n',
  '\t',
  '\u2028',
  '=1+1',
  '"}]',
  '007',
];

function generateText(maxLength: number) {
  const unit = fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  return fc.string({ unit }).map((text) => [...text].slice(0, maxLength).join(''));
}

function generateName(maxLength: number) {
  return generateText(maxLength).filter((name) => name.trim() !== '');
}

function generateId(prefix: string) {
  return fc.nat(7).map((index) => `${prefix}-${index}`);
}

const anyTimeMs = fc.integer({ min: 0, max: Date.parse('2100-01-01') });
const pooledTimeMs = fc.nat(5).map((index) => BASE_TIME_MS + index * MINUTE_MS);
const phoneNumber = fc.nat(3).map((index) => `+1202555014${index}`);
const roundingMinutes = fc.constantFrom(...ROUNDING_OPTIONS);
const currency = fc.constantFrom('USD', 'JPY', 'KWD');

const tag = fc
  .record({
    id: generateId('tag'),
    name: fc.oneof(
      {
        weight: 3,
        arbitrary: fc.constantFrom('Acme', 'ACME', 'Acme (client)', 'x'.repeat(39), 'x'.repeat(40)),
      },
      { weight: 1, arbitrary: generateName(40) },
    ),
    kind: fc.constantFrom(...TAG_KINDS),
    colour: fc.constantFrom('#1565C0', '#7B1FA2'),
    createdAt: anyTimeMs,
    updatedAt: anyTimeMs,
    rate: fc.option(fc.record({ hourlyRateMinor: fc.maxSafeNat(), currency }), { freq: 2 }),
    increment: fc.option(roundingMinutes),
  })
  .map(({ rate, increment, ...fields }) =>
    buildTag(
      fields.kind === 'client' ? { ...fields, ...rate, roundingMinutes: increment } : fields,
    ),
  );

const decision = fc.constantFrom('billable', 'not_billable');
const completion = {
  status: decision,
  completed: fc.constant(true),
  completedRoundingMinutes: roundingMinutes,
};
const statusFields = fc.oneof(
  fc.record({ status: fc.constant('pending') }),
  fc.record({
    status: fc.constant('suppressed'),
    suppressReason: fc.constantFrom(...SUPPRESS_REASONS),
  }),
  fc.record({ status: decision }),
  fc.record(completion),
  fc.record({ ...completion, completedRateMinor: fc.maxSafeNat(), completedCurrency: currency }),
);

function generateCall(tags: Tag[]) {
  const fields = fc.record({
    id: generateId('call'),
    phoneNumberE164: fc.option(phoneNumber),
    rawNumber: fc.oneof(fc.constant('2025550140'), generateText(20)),
    contactName: fc.option(generateName(60)),
    direction: fc.constantFrom(...CALL_DIRECTIONS),
    startedAt: fc.oneof(pooledTimeMs, anyTimeMs),
    durationSec: fc.oneof(fc.constant(60), fc.nat(100_000)),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    durationAccuracy: fc.constantFrom(...DURATION_ACCURACIES),
    billedDurationSec: fc.option(fc.nat()),
    source: fc.constantFrom(...CALL_SOURCES),
    note: generateText(500),
    isUserModified: fc.boolean(),
    createdAt: anyTimeMs,
    updatedAt: anyTimeMs,
    tags: fc.subarray(tags).map((callTags) => callTags.reduce(addTag, [])),
  });
  return fc.tuple(fields, statusFields).map((parts) => buildCall({ ...parts[0], ...parts[1] }));
}

function generateCallImport(calls: Call[]) {
  const callId = fc.constantFrom(null, ...calls.map((call) => call.id));
  return fc.tuple(pooledTimeMs, callId, fc.boolean()).map(([at, callId, isEntry]) => ({
    sourceKey: isEntry ? `entry:${at}` : `interval:${at}`,
    callId,
    entryWindow: isEntry
      ? null
      : { firstEventAt: at, earliestEntryAt: at - 60_000, latestEntryAt: at + 10_000 },
  }));
}

const workHours = fc.tuple(
  ...WEEKDAYS.map((weekday) =>
    fc.record({
      weekday: fc.constant(weekday),
      enabled: fc.boolean(),
      start: fc.constantFrom('00:00', '08:30'),
      end: fc.constantFrom('12:15', '23:59'),
    }),
  ),
);

const settings = fc.record({
  reminderEnabled: fc.boolean(),
  reminderTime: fc.constantFrom('00:00', '17:30', '23:59'),
  roundingMinutes,
});

const excludedContacts = fc
  .uniqueArray(fc.record({ phoneNumberE164: phoneNumber, label: generateText(40) }), {
    selector: (contact) => contact.phoneNumberE164,
  })
  .map((contacts) => contacts.map((contact, index) => ({ ...contact, id: `contact-${index}` })));

function generateClientNumbers(tags: Tag[]) {
  const clientIds = tags.filter(({ kind }) => kind === 'client').map(({ id }) => id);
  if (clientIds.length === 0) return fc.constant([]);
  const link = fc.record({ phoneNumberE164: phoneNumber, tagId: fc.constantFrom(...clientIds) });
  return fc.uniqueArray(link, { selector: ({ phoneNumberE164 }) => phoneNumberE164 });
}

function isSameTag(first: Tag, second: Tag) {
  return first.id === second.id || createNameKey(first.name) === createNameKey(second.name);
}

/** Any user data that a phone can hold. */
export const phoneData: fc.Arbitrary<BackupScenario> = fc
  .uniqueArray(tag, { comparator: isSameTag })
  .chain((tags) =>
    fc.uniqueArray(generateCall(tags), { selector: ({ id }) => id }).chain((calls) =>
      fc.record({
        tags: fc.constant(tags),
        calls: fc.constant(calls),
        callImports: fc.uniqueArray(generateCallImport(calls), {
          selector: ({ sourceKey }) => sourceKey,
        }),
        clientNumbers: generateClientNumbers(tags),
        excludedContacts,
        workHours,
        settings,
      }),
    ),
  );
