import { isSupportedCountry } from 'libphonenumber-js/min';
import * as z from 'zod';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import { createTypedNumberSchema } from '@/lib/calls/typed-number';
import { tagNameSchema } from '@/lib/tags/tag-name';
import { createNameKey } from '@/lib/text';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function areDistinct(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const timestampSchema = z.iso
  .datetime({
    offset: true,
    error: 'Expected an ISO 8601 time with an offset, such as 2027-03-02T10:00:00-05:00',
  })
  .transform((timestamp) => Date.parse(timestamp));

const phoneSchema = z.object({
  timeZone: z
    .string()
    .refine(isTimeZone, 'Expected an IANA time zone, such as Europe/London')
    .default('America/New_York'),
  simRegion: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'Expected an ISO 3166 region, such as GB')
    .nullable()
    .default('US'),
});

const eventSchema = z.strictObject({
  state: z.enum(['ringing', 'offhook', 'idle']),
  at: timestampSchema,
  number: z.string().optional(),
  elapsedRealtimeMs: z.int().nonnegative().optional(),
  bootCount: z.int().nonnegative().optional(),
});

const entrySchema = z.strictObject({
  type: z.int(),
  at: timestampSchema,
  durationSec: z.int().nonnegative(),
  number: z.string(),
  visibleAt: timestampSchema.optional(),
});

const clientSchema = z.strictObject({
  name: tagNameSchema,
  numbers: z.array(z.string()),
  hourlyRateMinor: z.int().nonnegative().optional(),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code, such as EUR')
    .optional(),
  roundingMinutes: z.literal(ROUNDING_OPTIONS).optional(),
});

const scriptSchema = phoneSchema.extend({
  description: z.string().optional(),
  events: z.array(eventSchema).default([]),
  callLog: z.array(entrySchema).optional(),
  excludedNumbers: z.array(z.string()).default([]),
  roundingMinutes: z.literal(ROUNDING_OPTIONS).default(0),
  clients: z.array(clientSchema).default([]),
  promptAction: z.enum(['billable', 'not_billable', 'later']).default('later'),
  expectedCalls: z.unknown().optional(),
});

/** Times are in epoch milliseconds. `excludedNumbers` and the clients' numbers are in E.164. */
export type CallScript = z.infer<typeof scriptSchema>;

/** Adds the rules for typed numbers, whose meaning depends on `region`. */
function createScriptSchema(region: string | null): z.ZodType<CallScript> {
  const numbersSchema = z.array(createTypedNumberSchema(region));
  return scriptSchema.extend({
    excludedNumbers: numbersSchema.default([]),
    clients: z
      .array(clientSchema.extend({ numbers: numbersSchema }))
      .refine(
        (clients) => areDistinct(clients.map((client) => createNameKey(client.name))),
        'Expected each client to have a different name',
      )
      .refine(
        (clients) => areDistinct(clients.flatMap((client) => [...new Set(client.numbers)])),
        'Expected each number to belong to one client',
      )
      .default([]),
  });
}

function parseWithSchema<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (!result.success) throw new Error(`script is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Validates a script and fills in its defaults. The error names each invalid field. */
export function parseCallScript(json: unknown): CallScript {
  const { simRegion } = parseWithSchema(phoneSchema, json);
  return parseWithSchema(createScriptSchema(simRegion), json);
}

/** Returns the top-level fields that `parseCallScript` ignores, such as a misspelled one. */
export function listUnknownFields(json: unknown): string[] {
  return Object.keys(json ?? {}).filter((fieldName) => !(fieldName in scriptSchema.shape));
}
