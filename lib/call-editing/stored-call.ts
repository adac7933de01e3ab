import type { Call } from '@/lib/calls/call';
import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';

export const DELETED_CALL_MESSAGE = 'This call is gone';

/** Throws if the call is deleted, so that no save brings it back. */
export async function getStoredCall({ repositories }: Runtime, callId: string): Promise<Call> {
  const call = await repositories.calls.findCall(callId);
  if (!call) {
    throw new UserFacingError(
      `callId must identify a stored call, received ${callId}`,
      DELETED_CALL_MESSAGE,
    );
  }
  return call;
}

export function deleteCall({ repositories, writeQueue }: Runtime, callId: string): Promise<void> {
  return writeQueue.runTask(() => repositories.calls.deleteCalls([callId]));
}
