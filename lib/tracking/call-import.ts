import type { CallLogEntry } from '@/lib/services';
import type { EntryWindow } from '@/lib/tracking/entry-window';

/** Records that a call log entry or an interval was processed, so that it is processed once. */
export interface CallImport {
  sourceKey: string;
  /** Null if the call is deleted, or if the user had already entered it by hand. */
  callId: string | null;
  /** Set for a call tracked from events alone, to recognize its entry if that appears later. */
  entryWindow: EntryWindow | null;
}

// Source keys are stored in the database and in backups, so their format must not change.

/** Uses the date, because Android renumbers `_ID` when it restores the call log. */
export function createEntryKey(entry: Pick<CallLogEntry, 'at'>): string {
  return `entry:${entry.at}`;
}

export function createIntervalKey(entryWindow: EntryWindow): string {
  return `interval:${entryWindow.firstEventAt}`;
}

/** Marks a deleted call that has no other key: one entered by hand, or a later part of a split. */
export function createDeletionKey(callId: string): string {
  return `deleted:${callId}`;
}
