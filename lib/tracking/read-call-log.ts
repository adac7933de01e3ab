import type { Runtime } from '@/lib/runtime';
import type { CallLogEntry } from '@/lib/services';
import { DAY_MS, SECOND_MS } from '@/lib/time/local-time';
import { createEntryKey } from '@/lib/tracking/call-import';
import { isOffhookEntry } from '@/lib/tracking/call-log-entry';
import { findPrimaryEntry } from '@/lib/tracking/entry-window';
import type { CallInterval } from '@/lib/tracking/reduce-phone-events';
import { waitUntil } from '@/lib/tracking/wait-until';

interface CallLogPosition {
  trackingStartedAt: number;
  callLogReadAt: number | null;
}

/** Counts from the hang-up, so that the waits of several intervals and syncs do not add up. */
const ENTRY_TIMEOUT_MS = 5 * SECOND_MS;
/** An entry is written after its call ends, but is dated when the call began. */
const READ_OVERLAP_MS = DAY_MS;

function getReadStartMs(
  { trackingStartedAt, callLogReadAt }: CallLogPosition,
  intervals: CallInterval[],
  timeMs: number,
): number {
  // After the clock is set back, the stored times can be later than `timeMs` and than an interval.
  const previousReadAt = Math.min(callLogReadAt ?? trackingStartedAt, timeMs);
  const startMs = Math.max(previousReadAt - READ_OVERLAP_MS, trackingStartedAt);
  const earlierStarts = intervals
    .filter(({ entryWindow }) => entryWindow.firstEventAt < startMs)
    .map(({ entryWindow }) => entryWindow.earliestEntryAt);
  return Math.min(startMs, ...earlierStarts);
}

async function waitForEntries(
  { callLog, clock, repositories }: Runtime,
  interval: CallInterval,
  sinceMs: number,
): Promise<void> {
  const timeSinceHangUpMs = clock.getTimeMs() - interval.lastEventAt;
  if (timeSinceHangUpMs < 0 || timeSinceHangUpMs >= ENTRY_TIMEOUT_MS) return;
  const timeoutMs = ENTRY_TIMEOUT_MS - timeSinceHangUpMs;

  // The events do not show how many entries a second call adds.
  if (interval.hasSecondCall) return clock.waitForDuration(timeoutMs);

  await waitUntil(clock, timeoutMs, async () => {
    const entries = (await callLog.listEntries(sinceMs)).filter(isOffhookEntry);
    const importedKeys = await repositories.tracking.findImportedKeys(entries.map(createEntryKey));
    const newEntries = entries.filter((entry) => !importedKeys.has(createEntryKey(entry)));
    return findPrimaryEntry(interval.entryWindow, newEntries) !== undefined;
  });
}

/** Returns the recent entries, once Android has had time to write those of `intervals`. */
export async function readCallLog(
  runtime: Runtime,
  position: CallLogPosition,
  intervals: CallInterval[],
): Promise<CallLogEntry[]> {
  const sinceMs = getReadStartMs(position, intervals, runtime.clock.getTimeMs());
  for (const interval of intervals) await waitForEntries(runtime, interval, sinceMs);
  return runtime.callLog.listEntries(sinceMs);
}
