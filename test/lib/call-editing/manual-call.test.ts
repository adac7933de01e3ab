import { buildCall, buildTag } from '@/dev/data/builders';
import { listEntryOverlaps, saveManualCall } from '@/lib/call-editing/manual-call';
import type { ManualEntry } from '@/lib/call-editing/manual-call';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const ACME = buildTag();
const ACME_SCENARIO = {
  tags: [ACME],
  clientNumbers: [{ phoneNumberE164: '+12025550143', tagId: ACME.id }],
};

/** Returns a call from 09:00 to 09:30 on the fake phone's current day. */
function buildEntry(overrides: Partial<ManualEntry> = {}): ManualEntry {
  return {
    number: '202 555 0143',
    duration: '30',
    startedAt: Date.parse('2027-03-09T09:00:00-05:00'),
    ...overrides,
  };
}

describe('saveManualCall', () => {
  test('stores a pending manual call that raises no prompt', async () => {
    const { phone, runtime } = await createTestPhone();

    await saveManualCall(runtime, { entry: buildEntry(), draft: {} });

    expect(await listStoredCalls(phone)).toMatchObject([
      {
        phoneNumberE164: '+12025550143',
        durationSec: 1800,
        status: 'pending',
        source: 'manual',
        isPromptPending: false,
      },
    ]);
  });

  test('stores a call outside work hours as pending', async () => {
    const { runtime } = await createTestPhone();
    const entry = buildEntry({ startedAt: Date.parse('2027-03-06T23:00:00-05:00') });

    const call = await saveManualCall(runtime, { entry, draft: {} });

    expect(call.status).toBe('pending');
  });

  test('stores a call with an excluded number as pending', async () => {
    const { runtime } = await createTestPhone({
      excludedContacts: [{ id: 'mom', phoneNumberE164: '+12025550143', label: 'Mom' }],
    });

    const call = await saveManualCall(runtime, { entry: buildEntry(), draft: {} });

    expect(call.status).toBe('pending');
  });

  test('stores the UTC offset of the start, not the current one', async () => {
    const { runtime } = await createTestPhone({
      phoneState: { timeZone: 'Europe/Berlin', timeMs: Date.parse('2027-11-02T12:00:00+01:00') },
    });
    const entry = buildEntry({ startedAt: Date.parse('2027-10-31T00:20:00+02:00') });

    const call = await saveManualCall(runtime, { entry, draft: {} });

    expect(call).toMatchObject({ localDate: '2027-10-31', utcOffsetMinutes: 120 });
  });

  test('gives the call the client that its number remembers', async () => {
    const { runtime } = await createTestPhone(ACME_SCENARIO);

    const call = await saveManualCall(runtime, { entry: buildEntry(), draft: {} });

    expect(call.tags).toEqual([ACME]);
  });

  test('leaves out a remembered client that the user removed', async () => {
    const { runtime } = await createTestPhone(ACME_SCENARIO);

    const call = await saveManualCall(runtime, { entry: buildEntry(), draft: { client: null } });

    expect(call.tags).toEqual([]);
  });

  test.each([
    ['Enter a phone number', { number: ' ' }],
    ['Enter 1 to 1,440 minutes', { duration: '' }],
    ['A call can’t start in the future', { startedAt: Date.parse('2027-03-09T10:01:00-05:00') }],
  ])('saves nothing and reports "%s"', async (userMessage, overrides) => {
    const { phone, runtime } = await createTestPhone();

    const result = saveManualCall(runtime, { entry: buildEntry(overrides), draft: {} });

    await expect(result).rejects.toMatchObject({ userMessage });
    expect(await listStoredCalls(phone)).toEqual([]);
  });
});

describe('listEntryOverlaps', () => {
  test.each([
    ['lies inside the entry', '2027-03-09T09:10:00-05:00', 120],
    ['ends a second into the entry', '2027-03-09T08:50:00-05:00', 601],
    ['started on the previous day', '2027-03-08T23:00:00-05:00', 37_000],
    ['has the next date in another time zone', '2027-03-10T03:10:00+13:00', 120],
  ])('returns a call that %s', async (_description, start, durationSec) => {
    const call = buildCall({ start, durationSec });
    const { runtime } = await createTestPhone({ calls: [call] });

    expect(await listEntryOverlaps(runtime, buildEntry())).toEqual([call]);
  });

  test.each([
    ['ends as the entry starts', '2027-03-09T08:58:00-05:00'],
    ['starts as the entry ends', '2027-03-09T09:30:00-05:00'],
  ])('omits a call that %s', async (_description, start) => {
    const { runtime } = await createTestPhone({ calls: [buildCall({ start, durationSec: 120 })] });

    expect(await listEntryOverlaps(runtime, buildEntry())).toEqual([]);
  });
});
