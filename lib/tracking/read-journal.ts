import type { Runtime } from '@/lib/runtime';
import { SECOND_MS } from '@/lib/time/local-time';
import { reducePhoneEvents } from '@/lib/tracking/reduce-phone-events';
import type { JournalPosition, ReducedJournal } from '@/lib/tracking/reduce-phone-events';
import { waitUntil } from '@/lib/tracking/wait-until';

const IDLE_EVENT_TIMEOUT_MS = 5 * SECOND_MS;

/** Reduces the events after `position`, and closes an interval whose idle event will not arrive. */
export async function readJournal(
  { clock, phoneEvents }: Runtime,
  position: JournalPosition,
  hasPhoneStatePermission: boolean,
): Promise<ReducedJournal> {
  const events = await phoneEvents.listEvents();
  const journal = reducePhoneEvents(events, position, { isIdleExpected: hasPhoneStatePermission });
  if (!journal.openWindow || (await phoneEvents.isCallActive())) return journal;

  // After a hang-up, the app can reach the foreground before the idle event arrives.
  await waitUntil(
    clock,
    IDLE_EVENT_TIMEOUT_MS,
    async () => (await phoneEvents.listEvents()).length > events.length,
  );
  const latestEvents = await phoneEvents.listEvents();
  // While events still arrive, an idle event can follow and start another sync.
  const hasNewEvents = latestEvents.length > events.length;
  return reducePhoneEvents(latestEvents, position, { isIdleExpected: hasNewEvents });
}
