import { buildCall } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { applyRowDecision, undoRowDecision } from '@/lib/call-list/row-decision';
import type { Call } from '@/lib/calls/call';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const pendingCall = buildCall();
const suppressedCall = buildCall({ status: 'suppressed' });

test.each([pendingCall, suppressedCall])(
  'ignores a decision on an outdated $status row',
  async (call) => {
    const { phone, runtime } = await createTestPhone({
      calls: [buildCall({ id: call.id, status: 'not_billable' })],
    });

    await applyRowDecision(runtime, { call, decision: 'billable' });

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'not_billable' }]);
  },
);

test('does not bill a suppressed call with an uncertain duration', async () => {
  const call = buildCall({ status: 'suppressed', durationAccuracy: 'uncertain' });
  const { runtime } = await createTestPhone({ calls: [call] });

  expect(await applyRowDecision(runtime, { call, decision: 'billable' })).toBe(false);
});

test('Undo returns a suppressed call to suppressed, with its reason', async () => {
  const { phone, runtime } = await createTestPhone({ calls: [suppressedCall] });
  await applyRowDecision(runtime, { call: suppressedCall, decision: 'billable' });

  await undoRowDecision(runtime, { call: suppressedCall, decision: 'billable' });

  expect(await listStoredCalls(phone)).toMatchObject([
    { status: 'suppressed', suppressReason: 'outside_hours' },
  ]);
});

test('Undo keeps a note that was written after the decision', async () => {
  const editedCall: Call = { ...pendingCall, status: 'billable', note: 'Lease' };
  const { phone, runtime } = await createTestPhone({ calls: [editedCall] });

  await undoRowDecision(runtime, { call: pendingCall, decision: 'billable' });

  expect(await listStoredCalls(phone)).toMatchObject([{ status: 'pending', note: 'Lease' }]);
});

test.each<[string, CallOverrides]>([
  ['completed', { status: 'billable', completed: true }],
  ['decided differently', { status: 'not_billable' }],
])('Undo refuses a call that has since been %s', async (_, overrides) => {
  const editedCall = buildCall({ id: pendingCall.id, ...overrides });
  const { phone, runtime } = await createTestPhone({ calls: [editedCall] });

  const undoResult = undoRowDecision(runtime, { call: pendingCall, decision: 'billable' });

  await expect(undoResult).rejects.toMatchObject({
    userMessage: 'Couldn’t undo — this call has changed since',
  });
  expect(await listStoredCalls(phone)).toEqual([editedCall]);
});
