import { buildCall, buildTag } from '@/dev/data/builders';
import { listSelectAllIds } from '@/lib/review/review-selection';
import { createTestPhone } from '@/test/support/create-test-phone';

const calls = [
  buildCall({ id: 'pending' }),
  buildCall({ id: 'billable', status: 'billable' }),
  buildCall({ id: 'evening', status: 'suppressed', tags: [buildTag()] }),
];

test.each([
  ['pending', ['pending', 'billable']],
  ['evening', ['pending', 'billable', 'evening']],
])('with the %s call selected, "Select all" selects %j', async (selectedId, expectedIds) => {
  const { runtime } = await createTestPhone({ calls });

  expect(await listSelectAllIds(runtime, new Set([selectedId]))).toEqual(expectedIds);
});
