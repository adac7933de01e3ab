import type { Call } from '@/lib/calls/call';

/** A call for which the simulated phone went off hook. */
export interface ActualCall {
  /** Unique, and in E.164. */
  number: string;
  ringingStartedAt: number;
}

/** Records what happened on the phone, and checks the database and the prompts against it. */
export function createCallModel() {
  const actualCalls: ActualCall[] = [];
  const actualCallsById = new Map<string, ActualCall | undefined>();
  const userVersionsById = new Map<string, Call>();
  const decidedIds = new Set<string>();
  const promptedDecidedIds: string[] = [];
  let expectedCalls: { actualCall: ActualCall; visibleAt: number }[] = [];

  /** Without the call log permission a call has no number, and only its time identifies it. */
  function findActualCall(call: Call) {
    return (
      actualCalls.find(({ number }) => number === call.phoneNumberE164) ??
      actualCalls.findLast(({ ringingStartedAt }) => ringingStartedAt <= call.startedAt)
    );
  }

  return {
    addActualCall: (actualCall: ActualCall) => actualCalls.push(actualCall),

    /** Requires `actualCall` from the first complete sync that starts at `visibleAt` or later. */
    expectCall: (actualCall: ActualCall, visibleAt: number) =>
      expectedCalls.push({ actualCall, visibleAt }),

    clearExpectedCalls() {
      expectedCalls = [];
    },

    recordUserChange(call: Call) {
      userVersionsById.set(call.id, call);
      if (call.status === 'not_billable') decidedIds.add(call.id);
    },

    recordDeletion: (callId: string) => userVersionsById.delete(callId),

    recordPrompt(callId: string) {
      if (decidedIds.has(callId)) promptedDecidedIds.push(callId);
    },

    /** The ids of deleted calls stay in the map, so a deleted call that returns fails here too. */
    assertNoCallStoredTwice(storedCalls: Call[]) {
      for (const call of storedCalls.filter(({ id }) => !actualCallsById.has(id))) {
        const actualCall = findActualCall(call);
        expect(actualCall).toBeDefined();
        expect([...actualCallsById.values()]).not.toContain(actualCall);
        actualCallsById.set(call.id, actualCall);
      }
    },

    assertExpectedCallsStored(syncStartedAt: number) {
      const storedActualCalls = new Set(actualCallsById.values());
      const missingCalls = expectedCalls.filter(
        ({ actualCall, visibleAt }) =>
          visibleAt <= syncStartedAt && !storedActualCalls.has(actualCall),
      );
      expect(missingCalls).toEqual([]);
    },

    assertUserChangesKept(storedCalls: Call[]) {
      for (const { isPromptPending, ...userVersion } of userVersionsById.values()) {
        expect(storedCalls.find(({ id }) => id === userVersion.id)).toMatchObject(userVersion);
      }
    },

    assertNoDecidedCallPrompted(visiblePromptIds: string[]) {
      const visibleDecidedIds = visiblePromptIds.filter((callId) => decidedIds.has(callId));
      expect([...promptedDecidedIds, ...visibleDecidedIds]).toEqual([]);
    },
  };
}
