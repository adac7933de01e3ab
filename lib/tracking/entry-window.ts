import type { CallLogEntry } from '@/lib/services';
import { SECOND_MS } from '@/lib/time/local-time';
import { getEntryEndMs } from '@/lib/tracking/call-log-entry';

/** Identifies an interval's primary entry: the call log entry of the call that opened it. */
export interface EntryWindow {
  firstEventAt: number;
  /** The range of the primary entry's date, including both ends. */
  earliestEntryAt: number;
  latestEntryAt: number;
}

/** Android can deliver a broadcast this long after it creates the call. */
export const MAX_ENTRY_LEAD_MS = 60 * SECOND_MS;
export const MAX_ENTRY_LAG_MS = 10 * SECOND_MS;

/** `timeUntilIdleMs` counts from the first event, and is null for an interval with no idle event. */
export function createEntryWindow(
  firstEventAt: number,
  previousIdleAt: number | null,
  timeUntilIdleMs: number | null,
): EntryWindow {
  // A previous idle after the first event was timed by a clock that has since been set back.
  const hasPreviousIdle = previousIdleAt !== null && previousIdleAt <= firstEventAt;
  return {
    firstEventAt,
    earliestEntryAt: Math.max(
      firstEventAt - MAX_ENTRY_LEAD_MS,
      hasPreviousIdle ? previousIdleAt + 1 : -Infinity,
    ),
    latestEntryAt: firstEventAt + Math.min(MAX_ENTRY_LAG_MS, timeUntilIdleMs ?? Infinity),
  };
}

export function isDatedInWindow(entry: CallLogEntry, entryWindow: EntryWindow): boolean {
  return entryWindow.earliestEntryAt <= entry.at && entry.at <= entryWindow.latestEntryAt;
}

/** Prefers an entry that is in progress at the first event, then the one dated closest to it. */
export function findPrimaryEntry(
  entryWindow: EntryWindow,
  entries: CallLogEntry[],
): CallLogEntry | undefined {
  const { firstEventAt } = entryWindow;
  const closestFirst = [...entries].sort(
    (first, second) => Math.abs(first.at - firstEventAt) - Math.abs(second.at - firstEventAt),
  );
  return (
    closestFirst.find((entry) => entry.at <= firstEventAt && firstEventAt < getEntryEndMs(entry)) ??
    closestFirst.find((entry) => isDatedInWindow(entry, entryWindow))
  );
}

/** Maps each window to its primary entry, if it has one, in a single pass over both lists. */
export function matchPrimaryEntries(
  entryWindows: EntryWindow[],
  entries: CallLogEntry[],
): Map<EntryWindow, CallLogEntry> {
  const sortedWindows = [...entryWindows].sort(
    (first, second) => first.firstEventAt - second.firstEventAt,
  );
  const entryStack = [...entries].sort((first, second) => second.at - first.at);
  const primaryEntries = new Map<EntryWindow, CallLogEntry>();
  let nearbyEntries: CallLogEntry[] = [];
  let nextEntry = entryStack.pop();

  for (const entryWindow of sortedWindows) {
    while (nextEntry && nextEntry.at <= entryWindow.firstEventAt + MAX_ENTRY_LAG_MS) {
      nearbyEntries.push(nextEntry);
      nextEntry = entryStack.pop();
    }
    nearbyEntries = nearbyEntries.filter(
      (entry) => getEntryEndMs(entry) >= entryWindow.firstEventAt - MAX_ENTRY_LEAD_MS,
    );
    const primaryEntry = findPrimaryEntry(entryWindow, nearbyEntries);
    if (primaryEntry) primaryEntries.set(entryWindow, primaryEntry);
  }
  return primaryEntries;
}

export function removePrimaryEntries(
  entries: CallLogEntry[],
  entryWindows: EntryWindow[],
): CallLogEntry[] {
  const primaryEntries = [...matchPrimaryEntries(entryWindows, entries).values()];
  const primaryDates = new Set(primaryEntries.map((entry) => entry.at));
  return entries.filter((entry) => !primaryDates.has(entry.at));
}
