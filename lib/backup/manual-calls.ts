import type { Call } from '@/lib/calls/call';
import type { Repositories } from '@/lib/db/repositories';
import { isSameCall } from '@/lib/tracking/manual-call-matcher';

/**
 * Finds a manual call of the file on this phone under another id: tracked from the call log, or
 * written over that tracked call by an earlier restore. It skips `matchedCallIds`.
 */
export async function findStoredEquivalent(
  repositories: Repositories,
  manualCall: Call,
  matchedCallIds: ReadonlySet<string>,
): Promise<Call | undefined> {
  const overlappingCalls = await repositories.calls.listOverlappingCalls(manualCall);
  const candidates = overlappingCalls.filter(
    (call) => !matchedCallIds.has(call.id) && isSameCall(call, manualCall),
  );
  return (
    candidates.find(
      (call) => call.startedAt === manualCall.startedAt && call.createdAt === manualCall.createdAt,
    ) ?? candidates.find((call) => call.source === 'auto')
  );
}
