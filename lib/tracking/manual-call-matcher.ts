import type { Call } from '@/lib/calls/call';
import type { CallNumber } from '@/lib/calls/phone-number';
import { getNumberKey } from '@/lib/calls/phone-number';
import { SECOND_MS } from '@/lib/time/local-time';

export type ManualCall = CallNumber & Pick<Call, 'startedAt' | 'endedAt'>;
type TrackedCall = CallNumber & Pick<Call, 'startedAt' | 'durationSec'>;

/**
 * Two records are one call if they have the same number, not withheld, and share at least half of
 * the shorter one. Manual times are whole minutes, so a smaller overlap is an adjacent call.
 */
export function isSameCall(first: ManualCall, second: ManualCall): boolean {
  const overlapMs =
    Math.min(first.endedAt, second.endedAt) - Math.max(first.startedAt, second.startedAt);
  const shorterMs = Math.min(first.endedAt - first.startedAt, second.endedAt - second.startedAt);
  const hasSameNumber = getNumberKey(first) !== '' && getNumberKey(first) === getNumberKey(second);
  return hasSameNumber && overlapMs >= shorterMs / 2;
}

/** Returns a predicate for whether a call is one of `manualCalls`. */
export function createManualCallMatcher(manualCalls: ManualCall[]): (call: TrackedCall) => boolean {
  const callsByNumber = new Map<string, ManualCall[]>();
  for (const manualCall of manualCalls) {
    const numberKey = getNumberKey(manualCall);
    const sameNumberCalls = callsByNumber.get(numberKey) ?? [];
    sameNumberCalls.push(manualCall);
    callsByNumber.set(numberKey, sameNumberCalls);
  }

  return (call) => {
    const endedAt = call.startedAt + call.durationSec * SECOND_MS;
    return (callsByNumber.get(getNumberKey(call)) ?? []).some((manualCall) =>
      isSameCall(manualCall, { ...call, endedAt }),
    );
  };
}
