import { buildCall, buildTag } from '@/dev/data/builders';
import { completeCall, setCallStatus } from '@/lib/calls/call-transitions';
import { addTag } from '@/lib/tags/tag-selection';

test.each(['pending', 'suppressed'])('refuses to complete a %s call', (status) => {
  expect(() => completeCall(buildCall({ status }), 0)).toThrow(`received ${status}`);
});

test('clears completed when a call returns to pending', () => {
  const call = buildCall({ status: 'billable', completed: true });

  expect(setCallStatus(call, 'pending')).toMatchObject({
    completed: false,
    completedRoundingMinutes: null,
  });
});

test('clears suppressReason when a suppressed call becomes billable', () => {
  const call = buildCall({ status: 'suppressed' });

  expect(setCallStatus(call, 'billable').suppressReason).toBeNull();
});

test('replaces the client and keeps the other tags when a client is added', () => {
  const tags = [buildTag({ name: 'Acme' }), buildTag({ name: 'Advice', kind: 'service' })];

  const updatedTags = addTag(tags, buildTag({ name: 'Northwind' }));

  expect(updatedTags.map((tag) => tag.name)).toEqual(['Northwind', 'Advice']);
});
