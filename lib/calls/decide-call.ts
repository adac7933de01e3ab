import type { Call, Decision } from '@/lib/calls/call';
import { markUserModified, needsDurationCheck, setCallStatus } from '@/lib/calls/call-transitions';
import type { Runtime } from '@/lib/runtime';

/**
 * Applies a one-tap decision to a call as the user saw it. Returns false, and changes nothing, if
 * the call is deleted, has another status by now, or needs its duration checked.
 */
export function decideCall(
  { repositories, writeQueue, clock }: Runtime,
  shownCall: Pick<Call, 'id' | 'status'>,
  decision: Decision,
): Promise<boolean> {
  return writeQueue.runTask(async () => {
    const call = await repositories.calls.findCall(shownCall.id);
    if (call?.status !== shownCall.status || needsDurationCheck(call, decision)) return false;

    const decidedCall = markUserModified(setCallStatus(call, decision), clock.getTimeMs());
    await repositories.calls.saveCalls([decidedCall]);
    return true;
  });
}
