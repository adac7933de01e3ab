import { buildCall, buildTag } from '@/dev/data/builders';
import type { BulkAction, BulkResult } from '@/lib/calls/bulk-action';
import { formatBulkResult } from '@/lib/calls/bulk-message';

test.each<[string, BulkAction, BulkResult]>([
  [
    '2 calls deleted',
    { type: 'delete' },
    { previousCalls: [buildCall(), buildCall()], skipCounts: {} },
  ],
  [
    '1 call marked billable. Skipped 2 calls with an uncertain duration.',
    { type: 'set_status', status: 'billable' },
    { previousCalls: [buildCall()], skipCounts: { uncertain: 2 } },
  ],
  [
    'Nothing changed. Skipped 1 call with another client and 3 calls already tagged Acme.',
    { type: 'add_tag', tag: buildTag() },
    { previousCalls: [], skipCounts: { unchanged: 3, other_client: 1 } },
  ],
])('formats "%s"', (expectedMessage, action, result) => {
  expect(formatBulkResult(action, result)).toBe(expectedMessage);
});
