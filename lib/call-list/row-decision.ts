import type { Call, Decision } from '@/lib/calls/call';
import { isDurationUncertain, setCallStatus } from '@/lib/calls/call-transitions';
import { decidePendingCall, updateCalls } from '@/lib/calls/update-calls';
import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';

export interface RowDecision {
  /** The call as its row showed it: pending, or suppressed in Review. */
  call: Call;
  decision: Decision;
}

export function needsConfirmation({ call, decision }: RowDecision): boolean {
  return decision === 'billable' && isDurationUncertain(call);
}

/** Returns false, and changes nothing, if the call was decided or deleted since its row was read. */
export async function applyRowDecision(
  runtime: Runtime,
  { call, decision }: RowDecision,
): Promise<boolean> {
  if (call.status === 'pending') return decidePendingCall(runtime, call.id, decision);

  const changedCalls = await updateCalls(runtime, [call.id], (storedCall) =>
    storedCall.status === 'suppressed' && !needsConfirmation({ call: storedCall, decision })
      ? setCallStatus(storedCall, decision)
      : storedCall,
  );
  return changedCalls.length > 0;
}

/** Restores only the status, and only while the decision stands, so that no later edit is lost. */
export async function undoRowDecision(
  runtime: Runtime,
  { call, decision }: RowDecision,
): Promise<void> {
  const changedCalls = await updateCalls(runtime, [call.id], (storedCall) =>
    storedCall.status === decision && !storedCall.completed
      ? { ...storedCall, status: call.status, suppressReason: call.suppressReason }
      : storedCall,
  );
  if (changedCalls.length === 0) {
    throw new UserFacingError(
      `call ${call.id} is deleted, completed or no longer ${decision}`,
      'Couldn’t undo — this call has changed since',
    );
  }
}
