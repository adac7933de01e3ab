import type { CallDirection } from '@/lib/calls/call';
import type { CallLogEntry } from '@/lib/services';
import { SECOND_MS } from '@/lib/time/local-time';

/** The values of Android's `CallLog.Calls.TYPE`. Some manufacturers add their own. */
export const ENTRY_TYPES = {
  incoming: 1,
  outgoing: 2,
  missed: 3,
  voicemail: 4,
  rejected: 5,
  blocked: 6,
  answeredElsewhere: 7,
};

const IGNORED_ENTRY_TYPES = new Set([
  ENTRY_TYPES.missed,
  ENTRY_TYPES.voicemail,
  ENTRY_TYPES.rejected,
  ENTRY_TYPES.blocked,
  ENTRY_TYPES.answeredElsewhere,
]);

/** Whether this phone went off hook for `entry`, as it does for an unanswered outgoing call too. */
export function isOffhookEntry(entry: CallLogEntry): boolean {
  return !IGNORED_ENTRY_TYPES.has(entry.type);
}

export function getEntryDirection(entry: CallLogEntry): CallDirection {
  if (entry.type === ENTRY_TYPES.incoming) return 'incoming';
  return entry.type === ENTRY_TYPES.outgoing ? 'outgoing' : 'unknown';
}

/** Precedes the hang-up by the ringing time, which the call log does not record. */
export function getEntryEndMs(entry: Pick<CallLogEntry, 'at' | 'durationSec'>): number {
  return entry.at + entry.durationSec * SECOND_MS;
}
