import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { saveCallDraft } from '@/lib/call-editing/save-call-draft';
import { deleteCall } from '@/lib/call-editing/stored-call';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const ACME = buildTag({ hourlyRateMinor: 30_000 });
const LEASE = buildTag({ name: 'Lease', kind: 'project' });

test('a note edit keeps the times of a call across a clock change', async () => {
  const call = buildCall({ start: '2027-11-07T01:50:00-04:00', durationSec: 1200 });
  const { phone, runtime } = await createTestPhone({ calls: [call] });

  await saveCallDraft(runtime, call.id, { draft: { note: 'Lease' } });

  expect(await listStoredCalls(phone)).toMatchObject([
    {
      startedAt: Date.parse('2027-11-07T01:50:00-04:00'),
      endedAt: Date.parse('2027-11-07T01:10:00-05:00'),
      durationSec: 1200,
    },
  ]);
});

test('an edit in London keeps the date of a call made in New York', async () => {
  const call = buildCall({ start: '2027-03-31T22:00:00-04:00' });
  const { phone, runtime } = await createTestPhone({
    calls: [call],
    phoneState: { timeZone: 'Europe/London', timeMs: Date.parse('2027-04-05T12:00:00Z') },
  });

  await saveCallDraft(runtime, call.id, { draft: { durationSec: 600 } });

  expect(await listStoredCalls(phone)).toMatchObject([
    { localDate: '2027-03-31', utcOffsetMinutes: -240 },
  ]);
});

test('an end moved into April keeps the call in March', async () => {
  const call = buildCall({ start: '2027-03-31T23:55:00-04:00' });
  const { phone, runtime } = await createTestPhone({ calls: [call] });

  await saveCallDraft(runtime, call.id, { draft: { durationSec: 900 } });

  expect(await listStoredCalls(phone)).toMatchObject([
    { localDate: '2027-03-31', endedAt: Date.parse('2027-04-01T00:10:00-04:00') },
  ]);
});

test('marks the call as modified by the user', async () => {
  const call = buildCall();
  const { phone, runtime } = await createTestPhone({ calls: [call] });

  await saveCallDraft(runtime, call.id, { draft: { note: 'Lease' } });

  expect(await listStoredCalls(phone)).toMatchObject([
    { isUserModified: true, updatedAt: Date.parse('2027-03-09T10:00:00-05:00') },
  ]);
});

test('keeps a decision that a notification action made meanwhile', async () => {
  const call = buildCall();
  const { phone, runtime } = await createTestPhone({ calls: [call] });

  await Promise.all([
    phone.pressPromptAction(call.id, 'billable'),
    saveCallDraft(runtime, call.id, { draft: { note: 'Lease' } }),
  ]);

  expect(await listStoredCalls(phone)).toMatchObject([{ status: 'billable', note: 'Lease' }]);
});

test('does not bring a deleted call back', async () => {
  const call = buildCall();
  const { phone, runtime } = await createTestPhone({ calls: [call] });
  await deleteCall(runtime, call.id);

  const result = saveCallDraft(runtime, call.id, { draft: { note: 'Lease' } });

  await expect(result).rejects.toMatchObject({ userMessage: 'This call is gone' });
  expect(await listStoredCalls(phone)).toEqual([]);
});

test('completes a call with the stored rate, not the rate in the draft', async () => {
  const call = buildCall({ status: 'billable' });
  const { phone, runtime } = await createTestPhone({
    calls: [call],
    tags: [{ ...ACME, hourlyRateMinor: 35_000 }],
  });

  await saveCallDraft(runtime, call.id, { draft: { client: ACME, completed: true } });

  expect(await listStoredCalls(phone)).toMatchObject([{ completedRateMinor: 35_000 }]);
});

test('leaves out tags that are no longer stored', async () => {
  const call = buildCall();
  const { phone, runtime } = await createTestPhone({ calls: [call] });

  await saveCallDraft(runtime, call.id, {
    draft: { client: ACME, otherTags: [LEASE], note: 'Lease' },
    shouldRememberClient: true,
  });

  expect(await listStoredCalls(phone)).toMatchObject([{ tags: [], note: 'Lease' }]);
});

test.each([
  ['surrounding whitespace', ' Lease\n', 'Lease'],
  ['500 emoji', '📞'.repeat(500), '📞'.repeat(500)],
  ['SQL', "'); drop table calls; --", "'); drop table calls; --"],
])('stores a note with %s', async (_description, note, expectedNote) => {
  const call = buildCall();
  const { phone, runtime } = await createTestPhone({ calls: [call] });

  await saveCallDraft(runtime, call.id, { draft: { note } });

  expect(await listStoredCalls(phone)).toMatchObject([{ note: expectedNote }]);
});

test.each<[string, CallDraft]>([
  ['End must be after start', { durationSec: 0 }],
  ['A call can last at most 24 hours', { durationSec: 86_401 }],
  ['A call can’t start in the future', { startedAt: Date.parse('2027-03-09T10:01:00-05:00') }],
  ['Use at most 500 characters', { note: 'a'.repeat(501) }],
  ['Use at most 100 characters', { contactName: 'a'.repeat(101) }],
  ['Check the duration before you bill this call', { status: 'billable' }],
])('saves nothing and reports "%s"', async (userMessage, draft) => {
  const call = buildCall({ durationAccuracy: 'uncertain' });
  const { phone, runtime } = await createTestPhone({ calls: [call] });

  const result = saveCallDraft(runtime, call.id, { draft });

  await expect(result).rejects.toMatchObject({ userMessage });
  expect(await listStoredCalls(phone)).toEqual([call]);
});
