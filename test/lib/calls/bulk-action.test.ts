import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { applyBulkAction } from '@/lib/calls/bulk-action';
import type { BulkAction, SkipReason } from '@/lib/calls/bulk-action';
import type { Call } from '@/lib/calls/call';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const acme = buildTag({ hourlyRateMinor: 30_000, roundingMinutes: 15 });
const northwind = buildTag({ name: 'Northwind' });
const merger = buildTag({ name: 'Merger', kind: 'project' });

const MARK_BILLABLE: BulkAction = { type: 'set_status', status: 'billable' };
const ADD_ACME: BulkAction = { type: 'add_tag', tag: acme };
const COMPLETE: BulkAction = { type: 'complete' };

async function applyToOneCall(overrides: CallOverrides, action: BulkAction) {
  const call = buildCall(overrides);
  const { phone, runtime, repositories } = await createTestPhone({
    calls: [call],
    tags: [acme, merger],
  });
  const result = await applyBulkAction(runtime, { callIds: [call.id], action });
  return { call, result, repositories, storedCalls: await listStoredCalls(phone) };
}

test.each<[string, CallOverrides, BulkAction, Partial<Call>[]]>([
  [
    'marks a suppressed call billable',
    { status: 'suppressed' },
    MARK_BILLABLE,
    [{ status: 'billable', suppressReason: null, isUserModified: true }],
  ],
  [
    'marks an uncertain call not billable',
    { durationAccuracy: 'uncertain' },
    { type: 'set_status', status: 'not_billable' },
    [{ status: 'not_billable' }],
  ],
  ['adds a client beside a project', { tags: [merger] }, ADD_ACME, [{ tags: [acme, merger] }]],
  [
    'adds a project to a completed call and keeps its terms',
    { status: 'billable', completed: true, tags: [acme] },
    { type: 'add_tag', tag: merger },
    [{ tags: [acme, merger], completedRateMinor: null }],
  ],
  [
    'completes a call with its client’s terms',
    { status: 'billable', tags: [acme] },
    COMPLETE,
    [{ completed: true, completedRateMinor: 30_000, completedRoundingMinutes: 15 }],
  ],
  ['deletes a call', {}, { type: 'delete' }, []],
])('%s', async (_, overrides, action, expectedCalls) => {
  const { storedCalls } = await applyToOneCall(overrides, action);

  expect(storedCalls).toMatchObject(expectedCalls);
});

test.each<[string, CallOverrides, BulkAction, SkipReason]>([
  ['billing an uncertain call', { durationAccuracy: 'uncertain' }, MARK_BILLABLE, 'uncertain'],
  ['billing a billable call', { status: 'billable' }, MARK_BILLABLE, 'unchanged'],
  [
    'changing a completed call’s status',
    { status: 'not_billable', completed: true },
    MARK_BILLABLE,
    'completed',
  ],
  ['adding a second client', { tags: [northwind] }, ADD_ACME, 'other_client'],
  [
    'adding a client to a completed call',
    { status: 'billable', completed: true },
    ADD_ACME,
    'completed',
  ],
  ['adding a tag that the call has', { tags: [acme] }, ADD_ACME, 'unchanged'],
  ['completing a pending call', {}, COMPLETE, 'undecided'],
  ['completing a suppressed call', { status: 'suppressed' }, COMPLETE, 'undecided'],
  [
    'completing an uncertain billable call',
    { status: 'billable', durationAccuracy: 'uncertain' },
    COMPLETE,
    'uncertain',
  ],
  ['completing a completed call', { status: 'billable', completed: true }, COMPLETE, 'unchanged'],
])('skips %s', async (_, overrides, action, expectedReason) => {
  const { call, result, storedCalls } = await applyToOneCall(overrides, action);

  expect(result.skipCounts).toEqual({ [expectedReason]: 1 });
  expect(storedCalls).toEqual([call]);
});

test('reports a call that was deleted after it was selected', async () => {
  const { runtime } = await createTestPhone();

  const result = await applyBulkAction(runtime, { callIds: ['missing'], action: COMPLETE });

  expect(result).toEqual({ previousCalls: [], skipCounts: { deleted: 1 } });
});

test('links no number to a client that it adds', async () => {
  const { repositories } = await applyToOneCall({}, ADD_ACME);

  expect(await repositories.tags.findClientsByNumber(['+12025550143'])).toEqual(new Map());
});

describe('with 1,250 calls', () => {
  const calls = Array.from({ length: 1250 }, (_, index) => buildCall({ id: `call-${index}` }));
  const request = { callIds: calls.map((call) => call.id), action: MARK_BILLABLE };

  test('reports its progress', async () => {
    const { runtime } = await createTestPhone({ calls });
    const fractions: number[] = [];

    await applyBulkAction(runtime, request, (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0.4, 0.5]);
  });

  test('changes no call when the write of the last one fails', async () => {
    const { runtime, connection, repositories } = await createTestPhone({ calls });
    await connection.executeStatement(
      `create trigger fail_update before update on calls when new.id = 'call-1249'
       begin select raise(abort, 'disk is full'); end`,
      [],
    );

    await expect(applyBulkAction(runtime, request)).rejects.toThrow('disk is full');

    expect(await repositories.callLists.getCallCounts()).toMatchObject({ pendingCount: 1250 });
  });
});
