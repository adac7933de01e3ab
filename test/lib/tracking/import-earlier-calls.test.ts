import { buildCall, buildTag } from '@/dev/data/builders';
import { placeCall } from '@/dev/fakes/place-call';
import { skipSetup } from '@/dev/fakes/skip-setup';
import { importEarlierCalls } from '@/lib/tracking/import-earlier-calls';
import { syncCalls } from '@/lib/tracking/sync-calls';
import {
  buildEntry,
  INCOMING_CALL,
  NUMBER,
  parseTime,
  receiveEvents,
} from '@/test/lib/tracking/builders';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const phoneState = {
  callLogEntries: [
    buildEntry({ at: Date.parse('2027-02-01T10:00:00-05:00') }),
    buildEntry({ at: Date.parse('2027-02-23T10:00:00-05:00') }),
    buildEntry({ at: Date.parse('2027-03-06T10:00:00-05:00') }),
    buildEntry({ at: parseTime('09:50:00') }),
  ],
};

test.each([
  [7, 2],
  [30, 3],
] as const)('imports the last %i days, which have %i calls', async (dayCount, importedCount) => {
  const { runtime } = await createTestPhone({ phoneState });

  expect(await importEarlierCalls(runtime, dayCount)).toEqual({ importedCount });
});

test('applies work hours and clients as a sync does', async () => {
  const client = buildTag();
  const clientNumbers = [{ phoneNumberE164: '+12025550143', tagId: client.id }];
  const { phone, runtime } = await createTestPhone({ phoneState, tags: [client], clientNumbers });

  await importEarlierCalls(runtime, 7);

  expect(await listStoredCalls(phone)).toMatchObject([
    { status: 'suppressed', tags: [{ name: 'Acme' }] },
    { status: 'pending', tags: [{ name: 'Acme' }] },
  ]);
});

test('leads to no prompt for a call that ended minutes ago', async () => {
  const { phone, runtime } = await createTestPhone({ phoneState });

  await importEarlierCalls(runtime, 7);
  await syncCalls(runtime);

  expect(phone.store.getState().visiblePrompts).toEqual([]);
});

test('adds nothing when it is repeated', async () => {
  const { runtime } = await createTestPhone({ phoneState });
  await importEarlierCalls(runtime, 30);

  expect(await importEarlierCalls(runtime, 30)).toEqual({ importedCount: 0 });
});

test('works during setup', async () => {
  const permissions = { callLog: 'granted' } as const;
  const { phone, runtime } = await createTestPhone({ isFirstRun: true, permissions, phoneState });

  await importEarlierCalls(runtime, 7);
  await skipSetup(phone);

  expect(await listStoredCalls(phone)).toHaveLength(2);
});

test('skips a deleted call that was tracked from events alone', async () => {
  const { phone, runtime, repositories } = await createTestPhone({
    permissions: { callLog: 'denied' },
  });
  await placeCall(phone, { number: NUMBER, durationSec: 120 });
  const [call] = await listStoredCalls(phone);
  await repositories.calls.deleteCalls([call.id]);
  phone.services.permissions.setStatus('callLog', 'granted');

  expect(await importEarlierCalls(runtime, 7)).toEqual({ importedCount: 0 });
});

test('leaves a call that is still in the journal to the sync, which prompts for it', async () => {
  const { phone, runtime } = await createTestPhone({
    phoneState: { callLogEntries: [buildEntry()] },
  });
  receiveEvents(phone, INCOMING_CALL);

  await importEarlierCalls(runtime, 7);
  await syncCalls(runtime);

  expect(phone.store.getState().visiblePrompts).toHaveLength(1);
});

test('asks for the call log permission when it is missing', async () => {
  const { runtime } = await createTestPhone({ permissions: { callLog: 'denied' } });

  await expect(importEarlierCalls(runtime, 7)).rejects.toMatchObject({
    userMessage: 'Allow call log access to import earlier calls',
  });
});

test('imports a long call that overlaps a manual call by only 20 s', async () => {
  const manualCall = buildCall({
    source: 'manual',
    start: '2027-03-08T10:00:00-05:00',
    durationSec: 600,
  });
  const entry = buildEntry({ at: Date.parse('2027-03-08T10:09:40-05:00'), durationSec: 3600 });
  const { runtime } = await createTestPhone({
    calls: [manualCall],
    phoneState: { callLogEntries: [entry] },
  });

  expect(await importEarlierCalls(runtime, 7)).toEqual({ importedCount: 1 });
});
