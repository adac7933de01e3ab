import { roundUpDurationSec } from '@/lib/billing/billing';
import type { Billing, RoundingMinutes } from '@/lib/billing/billing';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import type { Call } from '@/lib/calls/call';

type BilledTime = Pick<Billing, 'billedSec' | 'roundingMinutes'>;

/** Without an increment, the stepper moves in whole minutes. */
function getStepSec(roundingMinutes: RoundingMinutes): number {
  return Math.max(roundingMinutes, 1) * 60;
}

export function getNextBilledSec({ billedSec, roundingMinutes }: BilledTime): number {
  const stepSec = getStepSec(roundingMinutes);
  return (Math.floor(billedSec / stepSec) + 1) * stepSec;
}

export function getPreviousBilledSec({ billedSec, roundingMinutes }: BilledTime): number {
  const stepSec = getStepSec(roundingMinutes);
  return Math.max(Math.ceil(billedSec / stepSec) - 1, 0) * stepSec;
}

/** A `billedSec` equal to the rounded duration is no override, so the call follows later edits. */
export function changeBilledTime(
  call: Pick<Call, 'durationSec' | 'billedDurationSec'>,
  { billedSec, roundingMinutes }: BilledTime,
): CallDraft {
  if (billedSec === call.billedDurationSec) return {};
  const isRoundedDuration = billedSec === roundUpDurationSec(call.durationSec, roundingMinutes);
  return { billedDurationSec: isRoundedDuration ? null : billedSec };
}
