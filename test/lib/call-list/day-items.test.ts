import { buildCall, buildTag } from '@/dev/data/builders';
import { readDayItems } from '@/lib/call-list/day-items';
import { createTestPhone } from '@/test/support/create-test-phone';

const acme = buildTag();
const newestCall = buildCall({ id: 'third', start: '2027-03-09T15:00:00-05:00', durationSec: 600 });
const calls = [
  buildCall({ id: 'first', start: '2027-03-08T09:00:00-05:00', tags: [acme] }),
  buildCall({
    id: 'second',
    start: '2027-03-09T09:00:00-05:00',
    durationSec: 45,
    status: 'billable',
  }),
  newestCall,
];

test.each([
  [
    'every call under its day, newest first',
    {},
    undefined,
    ['heading:2027-03-09', 'call:third', 'call:second', 'heading:2027-03-08', 'call:first'],
  ],
  [
    'no second heading for a day that spans pages',
    {},
    newestCall,
    ['call:second', 'heading:2027-03-08', 'call:first'],
  ],
  [
    'only the calls of a tag',
    { tagIds: [acme.id] },
    undefined,
    ['heading:2027-03-08', 'call:first'],
  ],
])('lists %s', async (_, filter, after, expectedKeys) => {
  const { runtime } = await createTestPhone({ calls });

  const items = await readDayItems(runtime, filter, { limit: 10, after });

  expect(items.map((item) => item.key)).toEqual(expectedKeys);
});

test('totals the whole of a day that spans pages', async () => {
  const { runtime } = await createTestPhone({ calls });

  const [firstItem] = await readDayItems(runtime, {}, { limit: 1 });

  expect(firstItem).toMatchObject({ heading: { callCount: 2, durationSec: 645 } });
});

test('totals only the calls that match the filter', async () => {
  const { runtime } = await createTestPhone({ calls });

  const [firstItem] = await readDayItems(runtime, { statuses: ['billable'] }, { limit: 10 });

  expect(firstItem).toMatchObject({ heading: { callCount: 1, durationSec: 45 } });
});
