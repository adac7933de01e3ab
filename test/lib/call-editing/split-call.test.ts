import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { splitCall } from '@/lib/call-editing/split-call';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const ACME = buildTag({ name: 'Acme' });
const NORTHWIND = buildTag({ name: 'Northwind' });
const LEASE = buildTag({ name: 'Lease', kind: 'project' });
const REQUEST = { firstPartDuration: '15', secondPartTagIds: [NORTHWIND.id] };

async function storeCall(overrides: CallOverrides = {}) {
  const call = buildCall({ status: 'billable', durationSec: 2490, ...overrides });
  return { call, ...(await createTestPhone({ calls: [call], tags: [NORTHWIND] })) };
}

test('stores two consecutive parts whose durations add up to the original', async () => {
  const { phone, runtime, call } = await storeCall();

  await splitCall(runtime, call.id, REQUEST);

  expect(await listStoredCalls(phone)).toMatchObject([
    { startedAt: Date.parse('2027-03-09T09:00:00-05:00'), durationSec: 900, status: 'billable' },
    { startedAt: Date.parse('2027-03-09T09:15:00-05:00'), durationSec: 1590, status: 'billable' },
  ]);
});

test('clears the override', async () => {
  const { phone, runtime, call } = await storeCall({ billedDurationSec: 3600 });

  await splitCall(runtime, call.id, REQUEST);

  expect(await listStoredCalls(phone)).toMatchObject([
    { billedDurationSec: null },
    { billedDurationSec: null },
  ]);
});

test('gives the second part its own client, and none of the tags or note of the first', async () => {
  const { phone, runtime, call } = await storeCall({ tags: [ACME, LEASE], note: 'Break clause' });

  await splitCall(runtime, call.id, REQUEST);

  expect(await listStoredCalls(phone)).toMatchObject([
    { tags: [ACME, LEASE], note: 'Break clause' },
    { tags: [NORTHWIND], note: '' },
  ]);
});

test('links no number to a client', async () => {
  const { repositories, runtime, call } = await storeCall();

  await splitCall(runtime, call.id, REQUEST);

  expect((await repositories.tags.findClientsByNumber(['+12025550143'])).size).toBe(0);
});

test.each<[string, CallOverrides]>([
  ['Reopen this call first', { completed: true }],
  ['Check this call’s duration first', { durationAccuracy: 'uncertain' }],
  ['This call is too short to split', { durationSec: 64 }],
  ['Enter 1 to 14 minutes', { durationSec: 900 }],
])('changes nothing and reports "%s"', async (userMessage, overrides) => {
  const { phone, runtime, call } = await storeCall(overrides);

  const result = splitCall(runtime, call.id, REQUEST);

  await expect(result).rejects.toMatchObject({ userMessage });
  expect(await listStoredCalls(phone)).toEqual([call]);
});
