import type { Call, CallStatus } from '@/lib/calls/call';
import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';

export interface StatusChange {
  /** The calls as they were before the change. */
  previousCalls: Call[];
  appliedStatus: CallStatus;
}

/** A call with no other edit also stops counting as modified, so a restore may still replace it. */
function restoreStatus(storedCall: Call, previousCall: Call): Call {
  const { status, suppressReason, isUserModified, updatedAt } = previousCall;
  const revertedCall = { ...storedCall, status, suppressReason, isUserModified, updatedAt };
  const uneditedCall = { ...revertedCall, ...previousCall, isPromptPending: false };
  return JSON.stringify(revertedCall) === JSON.stringify(uneditedCall)
    ? revertedCall
    : { ...storedCall, status, suppressReason };
}

/** Restores only the status, and only while a call still has `appliedStatus`, so no later edit is lost. */
export function undoStatusChange(
  { repositories, writeQueue }: Runtime,
  { previousCalls, appliedStatus }: StatusChange,
): Promise<void> {
  const previousCallsById = new Map(previousCalls.map((call) => [call.id, call]));

  return writeQueue.runTask(async () => {
    const storedCalls = await repositories.calls.listCallsById([...previousCallsById.keys()]);
    const restoredCalls = storedCalls.flatMap((storedCall) => {
      const previousCall = previousCallsById.get(storedCall.id);
      const canUndo = storedCall.status === appliedStatus && !storedCall.completed;
      return previousCall && canUndo ? restoreStatus(storedCall, previousCall) : [];
    });
    if (restoredCalls.length === 0) {
      throw new UserFacingError(
        `each of previousCalls is deleted, completed or no longer ${appliedStatus}`,
        `Couldn’t undo — ${previousCalls.length > 1 ? 'these calls have' : 'this call has'} changed since`,
      );
    }
    await repositories.calls.saveCalls(restoredCalls);
  });
}
