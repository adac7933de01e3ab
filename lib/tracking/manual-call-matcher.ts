import type { Call } from '@/lib/calls/call';
import type { CallNumber } from '@/lib/calls/phone-number';
import { SECOND_MS } from '@/lib/time/local-time';
import { getNumberKey } from '@/lib/tracking/number-key';

export type ManualCall = CallNumber & Pick<Call, 'startedAt' | 'endedAt'>;
type TrackedCall = CallNumber & Pick<Call, 'startedAt' | 'durationSec'>;

/**
 * Returns a predicate for whether a call overlaps one of `manualCalls` that has the same number.
 * A withheld number matches none.
 */
export function createManualCallMatcher(manualCalls: ManualCall[]): (call: TrackedCall) => boolean {
  const callsByNumber = new Map<string, ManualCall[]>();
  for (const manualCall of manualCalls) {
    const numberKey = getNumberKey(manualCall);
    if (numberKey === '') continue;
    const sameNumberCalls = callsByNumber.get(numberKey) ?? [];
    sameNumberCalls.push(manualCall);
    callsByNumber.set(numberKey, sameNumberCalls);
  }

  return (call) => {
    const endedAt = call.startedAt + call.durationSec * SECOND_MS;
    return (callsByNumber.get(getNumberKey(call)) ?? []).some(
      (manualCall) => manualCall.startedAt < endedAt && call.startedAt < manualCall.endedAt,
    );
  };
}
