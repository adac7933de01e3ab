import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { readReviewItems } from '@/lib/review/review-items';
import { createTestPhone } from '@/test/support/create-test-phone';

const acme = buildTag({ hourlyRateMinor: 30_000 });
const pendingCall = buildCall({ id: 'a', start: '2027-03-01T09:00:00-05:00', tags: [acme] });
const billableCall = buildCall({ id: 'b', status: 'billable' });
const calls = [
  pendingCall,
  billableCall,
  buildCall({ id: 'c', status: 'suppressed', tags: [acme] }),
];

test.each([
  [
    'pending, billable, then suppressed calls',
    { limit: 10 },
    ['heading:pending', 'call:a', 'heading:billable', 'call:b', 'heading:suppressed', 'call:c'],
  ],
  [
    'the next section once one ends, up to the limit',
    { limit: 1, after: pendingCall },
    ['heading:billable', 'call:b'],
  ],
  [
    'no section above the cursor',
    { limit: 10, after: billableCall },
    ['heading:suppressed', 'call:c'],
  ],
])('lists %s', async (_, request, expectedKeys) => {
  const { runtime } = await createTestPhone({ calls });

  const items = await readReviewItems(runtime, request);

  expect(items.map((item) => item.key)).toEqual(expectedKeys);
});

test.each<[string, CallOverrides]>([
  ['a completed call', { status: 'billable', completed: true }],
  ['a not billable call', { status: 'not_billable' }],
  ['a call outside hours without a client', { status: 'suppressed' }],
  [
    'a call of an excluded contact',
    { status: 'suppressed', suppressReason: 'excluded_contact', tags: [acme] },
  ],
  [
    'a call outside hours from over 60 days ago',
    { status: 'suppressed', tags: [acme], start: '2027-01-01T20:00:00-05:00' },
  ],
])('leaves out %s', async (_, overrides) => {
  const { runtime } = await createTestPhone({ calls: [buildCall(overrides)] });

  expect(await readReviewItems(runtime, { limit: 10 })).toEqual([]);
});

test('previews what the pending calls are worth', async () => {
  const { runtime } = await createTestPhone({ calls, settings: { roundingMinutes: 6 } });

  const [firstItem] = await readReviewItems(runtime, { limit: 1 });

  expect(firstItem).toMatchObject({
    heading: { totals: { billedSec: 360, amounts: [{ amountMinor: 3000, currency: 'USD' }] } },
  });
});

test('counts a section of over 500 calls without totaling it', async () => {
  const { runtime } = await createTestPhone({
    calls: Array.from({ length: 501 }, () => buildCall()),
  });

  const [firstItem] = await readReviewItems(runtime, { limit: 1 });

  expect(firstItem).toMatchObject({ heading: { callCount: 501, totals: null } });
});
