import type { FakePhone } from '@/dev/fakes/fake-phone';
import type { FakeCallLogEntry } from '@/dev/fakes/phone-state';
import type { CallLogEntry, PhoneEvent } from '@/lib/services';
import { ENTRY_TYPES, getEntryEndMs } from '@/lib/tracking/call-log-entry';

/** A state, its time as `parseTime` reads it, and any other fields. */
export type EventTuple = [PhoneEvent['state'], string, Partial<PhoneEvent>?];

export const NUMBER = '2025550143';
export const OTHER_NUMBER = '4155550112';

/** Rings for 5 s and lasts 2 minutes, like the default entry of `buildEntry`. */
export const INCOMING_CALL: EventTuple[] = [
  ['ringing', '10:00:00', { number: NUMBER }],
  ['offhook', '10:00:05'],
  ['idle', '10:02:05'],
];

/** Reads `HH:mm:ss` on the day of the test phone, whose clock starts at 10:00. */
export function parseTime(time: string) {
  return Date.parse(`2027-03-09T${time}-05:00`);
}

export function buildEvents(eventTuples: EventTuple[]): PhoneEvent[] {
  return eventTuples.map(([state, time, overrides], index) => ({
    sequenceNumber: index + 1,
    state,
    at: parseTime(time),
    elapsedRealtimeMs: parseTime(time),
    bootCount: 1,
    ...overrides,
  }));
}

export function buildEntry(overrides: Partial<FakeCallLogEntry> = {}): FakeCallLogEntry {
  const entry: CallLogEntry = {
    type: ENTRY_TYPES.incoming,
    at: parseTime('10:00:00'),
    durationSec: 120,
    number: NUMBER,
    ...overrides,
  };
  return { visibleAt: getEntryEndMs(entry), ...entry };
}

export function setTime(phone: FakePhone, time: string) {
  phone.store.setState({ timeMs: parseTime(time) });
}

/** Adds the events to the journal without a sync, and leaves the clock at the last one. */
export function receiveEvents(phone: FakePhone, eventTuples: EventTuple[]) {
  for (const [state, time, overrides] of eventTuples) {
    setTime(phone, time);
    phone.services.phoneEvents.receiveBroadcast({ state, ...overrides });
  }
}
