import { buildCall } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { createTestPhone } from '@/test/support/create-test-phone';

test.each<[string, CallOverrides]>([
  ['false and null', { completed: false, contactName: null }],
  ['true', { status: 'billable', completed: true, isUserModified: true }],
  ['text that is valid JSON', { contactName: 'null', rawNumber: '007', note: '{"a":[1]}' }],
  ['text that JSON escapes', { note: '"quoted" \\ line\nbreak\t\u0001 😀' }],
  ['the largest safe integer', { billedDurationSec: Number.MAX_SAFE_INTEGER }],
])('a call with %s is read as it was stored', async (_description, overrides) => {
  const call = buildCall(overrides);
  const { repositories } = await createTestPhone({ calls: [call] });

  expect(await repositories.calls.findCall(call.id)).toEqual(call);
});
