import { buildCall } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import type { Call } from '@/lib/calls/call';
import { decideCall } from '@/lib/calls/decide-call';
import { undoStatusChange } from '@/lib/calls/undo-status-change';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const pendingCall = buildCall();
const suppressedCall = buildCall({ status: 'suppressed' });

test.each([pendingCall, suppressedCall])(
  'ignores a decision on an outdated $status row',
  async (call) => {
    const { phone, runtime } = await createTestPhone({
      calls: [buildCall({ id: call.id, status: 'not_billable' })],
    });

    await decideCall(runtime, call, 'billable');

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'not_billable' }]);
  },
);

test('does not bill a suppressed call with an uncertain duration', async () => {
  const call = buildCall({ status: 'suppressed', durationAccuracy: 'uncertain' });
  const { runtime } = await createTestPhone({ calls: [call] });

  expect(await decideCall(runtime, call, 'billable')).toBe(false);
});

test('Undo returns a suppressed call to suppressed, with its reason', async () => {
  const { phone, runtime } = await createTestPhone({ calls: [suppressedCall] });
  await decideCall(runtime, suppressedCall, 'billable');

  await undoStatusChange(runtime, { previousCalls: [suppressedCall], appliedStatus: 'billable' });

  expect(await listStoredCalls(phone)).toMatchObject([
    { status: 'suppressed', suppressReason: 'outside_hours' },
  ]);
});

test('Undo keeps a note that was written after the decision', async () => {
  const editedCall: Call = { ...pendingCall, status: 'billable', note: 'Lease' };
  const { phone, runtime } = await createTestPhone({ calls: [editedCall] });

  await undoStatusChange(runtime, { previousCalls: [pendingCall], appliedStatus: 'billable' });

  expect(await listStoredCalls(phone)).toMatchObject([{ status: 'pending', note: 'Lease' }]);
});

test.each<[string, CallOverrides]>([
  ['completed', { status: 'billable', completed: true }],
  ['decided differently', { status: 'not_billable' }],
])('Undo refuses a call that has since been %s', async (_, overrides) => {
  const editedCall = buildCall({ id: pendingCall.id, ...overrides });
  const { phone, runtime } = await createTestPhone({ calls: [editedCall] });

  const undoResult = undoStatusChange(runtime, {
    previousCalls: [pendingCall],
    appliedStatus: 'billable',
  });

  await expect(undoResult).rejects.toMatchObject({
    userMessage: 'Couldn’t undo — this call has changed since',
  });
  expect(await listStoredCalls(phone)).toEqual([editedCall]);
});

test('Undo leaves a call with no other edit unmodified', async () => {
  const { phone, runtime } = await createTestPhone({ calls: [pendingCall] });
  await decideCall(runtime, pendingCall, 'billable');

  await undoStatusChange(runtime, { previousCalls: [pendingCall], appliedStatus: 'billable' });

  expect(await listStoredCalls(phone)).toMatchObject([{ isUserModified: false }]);
});
