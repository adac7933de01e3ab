import { UNCERTAIN_DURATION_NOTE } from '@/lib/calls/call';
import type { Call, SuppressReason } from '@/lib/calls/call';
import { isWithinWorkHours } from '@/lib/settings/work-hours';
import type { WorkHours } from '@/lib/settings/work-hours';

export const MAX_CERTAIN_DURATION_SEC = 12 * 60 * 60;

export interface ClassificationRules {
  /** In E.164. */
  excludedNumbers: ReadonlySet<string>;
  workHours: WorkHours[];
}

type UnclassifiedCall = Pick<
  Call,
  'phoneNumberE164' | 'startedAt' | 'utcOffsetMinutes' | 'durationSec' | 'durationAccuracy'
>;
type Classification = Pick<Call, 'status' | 'suppressReason' | 'durationAccuracy' | 'note'>;

function exceedsMaxDuration(call: UnclassifiedCall): boolean {
  return call.durationSec > MAX_CERTAIN_DURATION_SEC;
}

function findSuppressReason(
  call: UnclassifiedCall,
  { excludedNumbers, workHours }: ClassificationRules,
): SuppressReason | null {
  if (call.phoneNumberE164 && excludedNumbers.has(call.phoneNumberE164)) return 'excluded_contact';
  if (exceedsMaxDuration(call)) return null;
  if (isWithinWorkHours(workHours, call.startedAt, call.utcOffsetMinutes)) return null;
  return 'outside_hours';
}

/** Decides whether a tracked call is pending or suppressed, and whether it is uncertain. */
export function classifyCall(call: UnclassifiedCall, rules: ClassificationRules): Classification {
  const suppressReason = findSuppressReason(call, rules);
  const durationAccuracy = exceedsMaxDuration(call) ? 'uncertain' : call.durationAccuracy;
  return {
    status: suppressReason ? 'suppressed' : 'pending',
    suppressReason,
    durationAccuracy,
    note: durationAccuracy === 'uncertain' ? UNCERTAIN_DURATION_NOTE : '',
  };
}
