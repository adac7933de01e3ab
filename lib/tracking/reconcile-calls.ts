import { MIN_CALL_DURATION_SEC } from '@/lib/calls/call';
import type { Call, DurationAccuracy } from '@/lib/calls/call';
import { isDurationUncertain } from '@/lib/calls/call-transitions';
import { normalizePhoneNumber } from '@/lib/calls/phone-number';
import type { CallNumber } from '@/lib/calls/phone-number';
import type { CallLogEntry } from '@/lib/services';
import { SECOND_MS } from '@/lib/time/local-time';
import { createEntryKey, createIntervalKey } from '@/lib/tracking/call-import';
import type { CallImport } from '@/lib/tracking/call-import';
import { getEntryDirection, isOffhookEntry } from '@/lib/tracking/call-log-entry';
import {
  isDatedInWindow,
  matchPrimaryEntries,
  removePrimaryEntries,
} from '@/lib/tracking/entry-window';
import type { EntryWindow } from '@/lib/tracking/entry-window';
import { createManualCallMatcher } from '@/lib/tracking/manual-call-matcher';
import type { ManualCall } from '@/lib/tracking/manual-call-matcher';
import { isEarlierCall, isReportedLate } from '@/lib/tracking/preceding-entry';
import type { CallInterval } from '@/lib/tracking/reduce-phone-events';

/** What the phone reports. */
export interface CallSources {
  intervals: CallInterval[];
  entries: CallLogEntry[];
  /** The windows of intervals that a later sync stores, together with their primary entries. */
  deferredWindows: EntryWindow[];
  /** An entry with no interval is a call only if it is dated in this range, ends included. */
  entryRange: { fromMs: number; toMs: number };
}

/** What the database holds for the same period. */
export interface ImportHistory {
  importedKeys: ReadonlySet<string>;
  /** The windows of the calls that were tracked from events alone. */
  importedWindows: EntryWindow[];
  manualCalls: ManualCall[];
}

export type DetectedCall = CallNumber &
  Pick<Call, 'direction' | 'startedAt' | 'durationSec' | 'durationAccuracy'> &
  Pick<CallImport, 'sourceKey' | 'entryWindow'>;

export interface Reconciliation {
  detectedCalls: DetectedCall[];
  /** The source keys of the entries that the user has already entered by hand. */
  manualCallKeys: string[];
}

function getIntervalAccuracy(interval: CallInterval): DurationAccuracy {
  if (interval.isUncertain) return 'uncertain';
  // An outgoing call goes off hook when it is dialed, not when it is answered.
  return interval.direction === 'outgoing' ? 'includes_ringing' : 'exact';
}

function convertInterval(interval: CallInterval, region: string | null): DetectedCall {
  return {
    ...normalizePhoneNumber(interval.number, region),
    sourceKey: createIntervalKey(interval.entryWindow),
    entryWindow: interval.entryWindow,
    direction: interval.direction,
    startedAt: interval.startedAt,
    durationSec: interval.durationSec,
    durationAccuracy: getIntervalAccuracy(interval),
  };
}

function convertEntry(entry: CallLogEntry, region: string | null): DetectedCall {
  return {
    ...normalizePhoneNumber(entry.number, region),
    sourceKey: createEntryKey(entry),
    entryWindow: null,
    direction: getEntryDirection(entry),
    startedAt: entry.at,
    durationSec: entry.durationSec,
    durationAccuracy: 'exact',
  };
}

function mergePrimaryEntry(
  interval: CallInterval,
  entry: CallLogEntry,
  region: string | null,
): DetectedCall {
  const call = convertEntry(entry, region);
  // The entry's date precedes the ringing, so the talk time is counted back from the idle event.
  const answeredAt = interval.lastEventAt - entry.durationSec * SECOND_MS;
  return {
    ...call,
    ...(call.rawNumber === '' && normalizePhoneNumber(interval.number, region)),
    startedAt: interval.isUncertain ? entry.at : answeredAt,
  };
}

function matchIntervals(
  intervals: CallInterval[],
  entries: CallLogEntry[],
  region: string | null,
): Map<EntryWindow, CallLogEntry> {
  const entryWindows = intervals.map((interval) => interval.entryWindow);
  const primaryEntries = matchPrimaryEntries(entryWindows, entries);
  for (const interval of intervals) {
    const entry = primaryEntries.get(interval.entryWindow);
    if (entry && isEarlierCall(entry, interval, region))
      primaryEntries.delete(interval.entryWindow);
  }
  return primaryEntries;
}

function meetsMinDuration(call: DetectedCall): boolean {
  return call.durationSec >= MIN_CALL_DURATION_SEC || isDurationUncertain(call);
}

/** Keeps the last call with each source key. */
function deduplicateCalls(calls: DetectedCall[]): DetectedCall[] {
  return [...new Map(calls.map((call) => [call.sourceKey, call])).values()];
}

/** Merges intervals with call log entries, and returns the calls that `history` does not have. */
export function reconcileCalls(
  { intervals, entries, deferredWindows, entryRange }: CallSources,
  { importedKeys, importedWindows, manualCalls }: ImportHistory,
  region: string | null,
): Reconciliation {
  const offhookEntries = entries.filter(isOffhookEntry);
  const importedEntries = offhookEntries.filter((entry) => importedKeys.has(createEntryKey(entry)));
  const newEntries = removePrimaryEntries(
    offhookEntries.filter((entry) => !importedKeys.has(createEntryKey(entry))),
    [...importedWindows, ...deferredWindows],
  );

  const newPrimaryEntries = matchIntervals(intervals, newEntries, region);
  const importedPrimaryEntries = matchIntervals(intervals, importedEntries, region);

  function isIntervalDuplicate(interval: CallInterval): boolean {
    const { entryWindow } = interval;
    // When broadcasts are late, a sync can store a call from its entry before its events arrive.
    const importedEntry = importedPrimaryEntries.get(entryWindow);
    if (importedEntry && isDatedInWindow(importedEntry, entryWindow)) return true;
    if (offhookEntries.some((entry) => isReportedLate(entry, interval, region))) return true;
    return importedKeys.has(createIntervalKey(entryWindow));
  }

  const intervalCalls = intervals.flatMap((interval) => {
    const primaryEntry = newPrimaryEntries.get(interval.entryWindow);
    if (primaryEntry) return mergePrimaryEntry(interval, primaryEntry, region);
    return isIntervalDuplicate(interval) ? [] : convertInterval(interval, region);
  });
  const primaryDates = new Set([...newPrimaryEntries.values()].map((entry) => entry.at));
  const entryCalls = newEntries
    .filter((entry) => !primaryDates.has(entry.at))
    .filter((entry) => entryRange.fromMs <= entry.at && entry.at <= entryRange.toMs)
    .map((entry) => convertEntry(entry, region));

  const overlapsManualCall = createManualCallMatcher(manualCalls);
  const manualCallKeys = new Set(
    entryCalls.filter(overlapsManualCall).map((call) => call.sourceKey),
  );
  const detectedCalls = [...intervalCalls, ...entryCalls]
    .filter((call) => meetsMinDuration(call) && !manualCallKeys.has(call.sourceKey))
    .sort((first, second) => first.startedAt - second.startedAt);
  return { detectedCalls: deduplicateCalls(detectedCalls), manualCallKeys: [...manualCallKeys] };
}
