// An answered entry that ends just before an interval begins is either an earlier call, or the same
// call with delayed broadcasts. Times cannot tell which, so these rules use number and duration.
import { MIN_CALL_DURATION_SEC } from '@/lib/calls/call';
import { getNumberKey, normalizePhoneNumber } from '@/lib/calls/phone-number';
import type { CallLogEntry } from '@/lib/services';
import { getEntryDirection, getEntryEndMs } from '@/lib/tracking/call-log-entry';
import { MAX_ENTRY_LEAD_MS } from '@/lib/tracking/entry-window';
import type { CallInterval } from '@/lib/tracking/reduce-phone-events';

/** Ringing and uneven delays can make a call's interval this much longer than its talk time. */
const MAX_EXTRA_DURATION_SEC = 60;

function precedesInterval(entry: CallLogEntry, { entryWindow }: CallInterval): boolean {
  return (
    entry.durationSec >= MIN_CALL_DURATION_SEC &&
    entry.at >= entryWindow.firstEventAt - MAX_ENTRY_LEAD_MS &&
    getEntryEndMs(entry) <= entryWindow.firstEventAt
  );
}

function hasSameNumber(
  entry: CallLogEntry,
  interval: CallInterval,
  region: string | null,
): boolean {
  const entryKey = getNumberKey(normalizePhoneNumber(entry.number, region));
  return (
    entryKey !== '' && entryKey === getNumberKey(normalizePhoneNumber(interval.number, region))
  );
}

function matchesDuration(entry: CallLogEntry, interval: CallInterval): boolean {
  return interval.durationSec <= entry.durationSec + MAX_EXTRA_DURATION_SEC;
}

/** Whether `entry` is another call than `interval`, even if it is dated in the entry window. */
export function isEarlierCall(
  entry: CallLogEntry,
  interval: CallInterval,
  region: string | null,
): boolean {
  return (
    precedesInterval(entry, interval) &&
    !interval.isUncertain &&
    !hasSameNumber(entry, interval, region) &&
    !matchesDuration(entry, interval)
  );
}

/** Whether `interval` is the call of `entry`, even if that is dated before the previous idle. */
export function isReportedLate(
  entry: CallLogEntry,
  interval: CallInterval,
  region: string | null,
): boolean {
  return (
    precedesInterval(entry, interval) &&
    getEntryDirection(entry) === interval.direction &&
    hasSameNumber(entry, interval, region) &&
    matchesDuration(entry, interval)
  );
}
