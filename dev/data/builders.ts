import { createCall, createCallTimes } from '@/lib/calls/call';
import type { Call } from '@/lib/calls/call';
import type { Tag } from '@/lib/tags/tag';

export interface CallOverrides extends Partial<Call> {
  /** ISO 8601 with a numeric offset. Sets `startedAt`, `utcOffsetMinutes` and `localDate`. */
  start?: string;
}

const DEFAULT_START = '2027-03-09T09:00:00-05:00';
let lastId = 0;

function createSequentialId(prefix: string): string {
  lastId += 1;
  return `${prefix}-${String(lastId).padStart(6, '0')}`;
}

function parseUtcOffsetMinutes(timestamp: string): number {
  return (Date.parse(`${timestamp.slice(0, -6)}Z`) - Date.parse(timestamp)) / 60_000;
}

/** Returns a pending 2-minute incoming call, with the fields that `overrides` implies filled in. */
export function buildCall({ start = DEFAULT_START, ...overrides }: CallOverrides = {}): Call {
  const times = createCallTimes(
    overrides.startedAt ?? Date.parse(start),
    overrides.durationSec ?? 120,
    overrides.utcOffsetMinutes ?? parseUtcOffsetMinutes(start),
  );
  const { phoneNumberE164 = '+12025550143' } = overrides;

  return createCall({
    ...times,
    id: createSequentialId('call'),
    phoneNumberE164,
    rawNumber: phoneNumberE164 ?? '',
    direction: 'incoming',
    source: 'auto',
    suppressReason: overrides.status === 'suppressed' ? 'outside_hours' : null,
    completedRoundingMinutes: overrides.completed ? 0 : null,
    createdAt: times.endedAt,
    ...overrides,
  });
}

/** Returns the client "Acme" with no rate. A rate is in USD unless `overrides` has a currency. */
export function buildTag(overrides: Partial<Tag> = {}): Tag {
  const timeMs = Date.parse(DEFAULT_START);
  return {
    id: createSequentialId('tag'),
    name: 'Acme',
    kind: 'client',
    colour: '#1565C0',
    hourlyRateMinor: null,
    currency: typeof overrides.hourlyRateMinor === 'number' ? 'USD' : null,
    roundingMinutes: null,
    createdAt: timeMs,
    updatedAt: timeMs,
    ...overrides,
  };
}
