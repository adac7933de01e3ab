import { getCurrentTerms } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';
import { UNCERTAIN_DURATION_NOTE } from '@/lib/calls/call';
import type { Call, CallStatus, Decision } from '@/lib/calls/call';
import { UserFacingError } from '@/lib/errors';
import { findClient } from '@/lib/tags/tag';
import type { Tag } from '@/lib/tags/tag';

export function isDecided(call: Pick<Call, 'status'>): boolean {
  return call.status === 'billable' || call.status === 'not_billable';
}

/** These are the calls that show a billed time; a pending call shows it as a preview. */
export function isBillableOrPending(call: Pick<Call, 'status'>): boolean {
  return call.status === 'billable' || call.status === 'pending';
}

export function isDurationUncertain(call: Pick<Call, 'durationAccuracy'>): boolean {
  return call.durationAccuracy === 'uncertain';
}

/** No single tap bills an uncertain call: the user confirms or corrects its duration first. */
export function needsDurationCheck(call: Call, status: CallStatus | undefined): boolean {
  return status === 'billable' && isDurationUncertain(call);
}

export function setCallStatus(call: Call, status: Decision | 'pending'): Call {
  const updatedCall = { ...call, status, suppressReason: null, isPromptPending: false };
  return status === 'pending' ? reopenCall(updatedCall) : updatedCall;
}

function storeCurrentTerms(call: Call, defaultRoundingMinutes: RoundingMinutes): Call {
  const terms = getCurrentTerms(findClient(call.tags), defaultRoundingMinutes);
  return {
    ...call,
    completedRoundingMinutes: terms.roundingMinutes,
    completedRateMinor: terms.hourlyRate?.amountMinor ?? null,
    completedCurrency: terms.hourlyRate?.currency ?? null,
  };
}

/** Stores the billing terms on the call, so that later settings cannot change an invoiced month. */
export function completeCall(call: Call, defaultRoundingMinutes: RoundingMinutes): Call {
  if (!isDecided(call)) {
    throw new UserFacingError(
      `status must be billable or not_billable to complete a call, received ${call.status}`,
      'Choose Billable or Not billable first',
    );
  }
  if (call.completed) return call;
  return storeCurrentTerms({ ...call, completed: true }, defaultRoundingMinutes);
}

export function reopenCall(call: Call): Call {
  return {
    ...call,
    completed: false,
    completedRoundingMinutes: null,
    completedRateMinor: null,
    completedCurrency: null,
  };
}

/** Changing the client of a completed call replaces its stored terms. */
export function setCallTags(
  call: Call,
  tags: Tag[],
  defaultRoundingMinutes: RoundingMinutes,
): Call {
  const updatedCall = { ...call, tags };
  const hasClientChanged = findClient(tags)?.id !== findClient(call.tags)?.id;
  return call.completed && hasClientChanged
    ? storeCurrentTerms(updatedCall, defaultRoundingMinutes)
    : updatedCall;
}

export function markDurationExact(call: Call): Call {
  const note = isDurationUncertain(call)
    ? call.note.replace(UNCERTAIN_DURATION_NOTE, '').trim()
    : call.note;
  return { ...call, durationAccuracy: 'exact', note };
}

/** Every change that the user makes to a call passes through here before it is saved. */
export function markUserModified(call: Call, timeMs: number): Call {
  return { ...call, isUserModified: true, updatedAt: timeMs };
}
