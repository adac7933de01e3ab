import type { FakePhone } from '@/dev/fakes/fake-phone';
import { isGranted } from '@/dev/fakes/phone-state';
import type { CallLogEntry, PhoneEvent } from '@/lib/services';
import { SECOND_MS } from '@/lib/time/local-time';
import { ENTRY_TYPES } from '@/lib/tracking/call-log-entry';

export interface SimulatedCall {
  number: string;
  /** The talk time. */
  durationSec: number;
  direction?: 'incoming' | 'outgoing';
  isAnswered?: boolean;
  /** When the ringing starts; now by default. */
  at?: number;
}

const RINGING_DURATION_MS = 5 * SECOND_MS;
const CALL_LOG_DELAY_MS = 400;

/** An entry's date identifies it, and only a simulator can start two calls in one millisecond. */
function findUnusedEntryDate(entries: CallLogEntry[], timeMs: number): number {
  const isUsed = entries.some((entry) => entry.at === timeMs);
  return isUsed ? findUnusedEntryDate(entries, timeMs + 1) : timeMs;
}

/** Plays one call as Android reports it, and leaves the clock after the sync that follows it. */
export async function placeCall(phone: FakePhone, call: SimulatedCall): Promise<void> {
  const { store, services } = phone;
  const { number, direction = 'incoming', isAnswered = true } = call;
  const at = findUnusedEntryDate(
    store.getState().callLogEntries,
    call.at ?? services.clock.getTimeMs(),
  );
  const durationSec = isAnswered ? call.durationSec : 0;
  const answeredAt = at + RINGING_DURATION_MS;
  const endedAt = answeredAt + durationSec * SECOND_MS;

  // With READ_CALL_LOG, each broadcast arrives a second time, with the number.
  function sendBroadcasts(state: PhoneEvent['state'], timeMs: number): void {
    store.setState({ timeMs });
    services.phoneEvents.receiveBroadcast({ state });
    if (isGranted(store, 'callLog')) services.phoneEvents.receiveBroadcast({ state, number });
  }

  const type = ENTRY_TYPES[direction === 'incoming' && !isAnswered ? 'missed' : direction];
  const entry = { type, at, durationSec, number, visibleAt: endedAt + CALL_LOG_DELAY_MS };
  store.setState(({ callLogEntries }) => ({ callLogEntries: [...callLogEntries, entry] }));

  sendBroadcasts(direction === 'incoming' ? 'ringing' : 'offhook', at);
  if (direction === 'incoming' && isAnswered) sendBroadcasts('offhook', answeredAt);
  sendBroadcasts('idle', endedAt);

  if (isGranted(store, 'phoneState')) await phone.runSyncTask();
  // No call starts at the instant that the previous one ends.
  await services.clock.waitForDuration(SECOND_MS);
}
