import type { Call, Decision } from '@/lib/calls/call';
import { isDurationUncertain, setCallStatus } from '@/lib/calls/call-transitions';
import type { Runtime } from '@/lib/runtime';
import type { Settings } from '@/lib/settings/settings';

/** Returns the changed call, or `call` itself to leave it as it is. */
export type CallUpdate = (call: Call, settings: Settings) => Call;

/** Every change that the user makes to a call passes through here before it is saved. */
export function markUserModified(call: Call, timeMs: number): Call {
  return { ...call, isUserModified: true, updatedAt: timeMs };
}

/** Applies `updateCall` to the stored calls in one transaction. Returns those that changed. */
export function updateCalls(
  runtime: Runtime,
  callIds: string[],
  updateCall: CallUpdate,
): Promise<Call[]> {
  const { repositories, clock } = runtime;

  return runtime.writeQueue.runTask(async () => {
    const settings = await repositories.settings.getSettings();
    const storedCalls = await repositories.calls.listCallsById(callIds);
    const changedCalls = storedCalls.flatMap((storedCall) => {
      const call = updateCall(storedCall, settings);
      return call === storedCall ? [] : [markUserModified(call, clock.getTimeMs())];
    });
    await repositories.calls.saveCalls(changedCalls);
    return changedCalls;
  });
}

/**
 * Applies a one-tap decision. Returns false, and changes nothing, if the call is deleted, is no
 * longer pending, or would be billed with an uncertain duration.
 */
export async function decidePendingCall(
  runtime: Runtime,
  callId: string,
  decision: Decision,
): Promise<boolean> {
  const changedCalls = await updateCalls(runtime, [callId], (call) => {
    const needsConfirmation = decision === 'billable' && isDurationUncertain(call);
    return call.status === 'pending' && !needsConfirmation ? setCallStatus(call, decision) : call;
  });
  return changedCalls.length > 0;
}
