import { buildCall } from '@/dev/data/builders';
import { placeCall } from '@/dev/fakes/place-call';
import { skipSetup } from '@/dev/fakes/skip-setup';
import { syncCalls } from '@/lib/tracking/sync-calls';
import {
  buildEntry,
  INCOMING_CALL,
  NUMBER,
  OTHER_NUMBER,
  parseTime,
  receiveEvents,
  setTime,
} from '@/test/lib/tracking/builders';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const CALL = { number: NUMBER, durationSec: 120 };
const OTHER_CALL = { number: OTHER_NUMBER, durationSec: 300 };

describe('contact names', () => {
  test('stores the name of a known caller', async () => {
    const contacts = [{ name: 'Dana Whitfield', numbers: ['(202) 555-0143'] }];
    const { phone } = await createTestPhone({ phoneState: { contacts } });

    await placeCall(phone, CALL);

    expect(await listStoredCalls(phone)).toMatchObject([{ contactName: 'Dana Whitfield' }]);
  });

  test('logs a failed lookup, and stores the call without a name', async () => {
    const { phone, runtime } = await createTestPhone();
    jest.spyOn(runtime.contacts, 'findContactName').mockRejectedValue(new Error('no provider'));

    await placeCall(phone, CALL);

    expect(await listStoredCalls(phone)).toMatchObject([{ contactName: null }]);
    expect(phone.store.getState().loggedErrors).toEqual(['findContactName: Error: no provider']);
  });
});

describe('the tracked period', () => {
  test('excludes a call that ends during setup', async () => {
    const permissions = { phoneState: 'granted', callLog: 'granted' } as const;
    const { phone, runtime } = await createTestPhone({ isFirstRun: true, permissions });
    await placeCall(phone, CALL);
    await syncCalls(runtime);

    await skipSetup(phone);

    expect(await listStoredCalls(phone)).toEqual([]);
  });

  test('excludes a call made while the phone-state permission was revoked', async () => {
    const { phone, runtime } = await createTestPhone();
    phone.services.permissions.setStatus('phoneState', 'denied');
    await placeCall(phone, CALL);
    await syncCalls(runtime);
    phone.services.permissions.setStatus('phoneState', 'granted');

    await syncCalls(runtime);

    expect(await listStoredCalls(phone)).toEqual([]);
  });

  test('includes the first call after a grant in the system settings', async () => {
    const { phone } = await createTestPhone({ permissions: { phoneState: 'denied' } });
    await placeCall(phone, OTHER_CALL);
    phone.services.permissions.setStatus('phoneState', 'granted');

    await placeCall(phone, { ...CALL, direction: 'outgoing' });

    expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 120 }]);
  });

  test('includes a call that was still in the journal at the revocation', async () => {
    const { phone, runtime } = await createTestPhone();
    receiveEvents(phone, INCOMING_CALL);
    phone.services.permissions.setStatus('phoneState', 'denied');

    await syncCalls(runtime);

    expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 120 }]);
  });
});

describe('clock changes', () => {
  test('uses the talk time of a call dated before tracking started', async () => {
    const { phone } = await createTestPhone();
    await placeCall(phone, OTHER_CALL);

    await placeCall(phone, { ...CALL, direction: 'outgoing', at: parseTime('09:00:00') });

    expect(await listStoredCalls(phone)).toMatchObject([
      { durationSec: 120 },
      { durationSec: 300 },
    ]);
  });

  test('stores no entry from before setup after a boot with a reset clock', async () => {
    const callLogEntries = [buildEntry({ at: parseTime('09:00:00') })];
    const { phone, runtime } = await createTestPhone({ phoneState: { callLogEntries } });
    await placeCall(phone, { ...OTHER_CALL, at: Date.parse('2010-01-01T00:00:00Z') });
    setTime(phone, '11:00:00');

    await syncCalls(runtime);

    expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 300 }]);
  });

  test('recovers an entry after a read by a clock that was years ahead', async () => {
    const { phone, runtime } = await createTestPhone();
    await placeCall(phone, { ...OTHER_CALL, at: Date.parse('2035-01-01T00:00:00Z') });
    phone.store.setState({ callLogEntries: [buildEntry()], timeMs: parseTime('11:00:00') });

    await syncCalls(runtime);

    expect(await listStoredCalls(phone)).toHaveLength(2);
  });
});

describe('repeated syncs', () => {
  test.each([
    ['the phone is idle', false],
    ['a call is active', true],
  ])('write nothing when no call has ended and %s', async (_description, isCallActive) => {
    const { phone, runtime, repositories } = await createTestPhone();
    await placeCall(phone, CALL);
    setTime(phone, '11:00:00');
    if (isCallActive) receiveEvents(phone, [['offhook', '11:00:00']]);
    const writeListener = jest.fn();
    repositories.subscribeToWrites(writeListener);

    await syncCalls(runtime);

    expect(writeListener).not.toHaveBeenCalled();
  });

  test('store a call whose first write failed', async () => {
    const { phone, runtime } = await createTestPhone({
      permissions: { callLog: 'denied' },
      phoneState: { shouldFailDatabaseWrites: true },
    });
    await expect(placeCall(phone, CALL)).rejects.toThrow('disk is full');
    phone.store.setState({ shouldFailDatabaseWrites: false });

    await syncCalls(runtime);

    expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 120 }]);
  });

  test('do not store the entry of a manual call after that call is deleted', async () => {
    const manualCall = buildCall({ source: 'manual', start: '2027-03-09T10:00:00-05:00' });
    const { phone, runtime, repositories } = await createTestPhone({ calls: [manualCall] });
    phone.store.setState({ callLogEntries: [buildEntry()], timeMs: parseTime('10:30:00') });
    await syncCalls(runtime);
    await repositories.calls.deleteCalls([manualCall.id]);

    await syncCalls(runtime);

    expect(await listStoredCalls(phone)).toEqual([]);
  });
});

test('leaves only the events of the active call in the journal', async () => {
  const { phone, runtime } = await createTestPhone();
  receiveEvents(phone, [...INCOMING_CALL, ['offhook', '10:10:00']]);

  await syncCalls(runtime);

  expect(phone.store.getState().journal).toMatchObject([{ sequenceNumber: 4 }]);
});

test.each([
  ['11:02:00', 1],
  ['11:02:01', 0],
])('at %s, posts %i prompts for a call that ended at 10:02:00', async (time, promptCount) => {
  const { phone, runtime } = await createTestPhone();
  phone.store.setState({ callLogEntries: [buildEntry()], timeMs: parseTime(time) });

  await syncCalls(runtime);

  expect(phone.store.getState().visiblePrompts).toHaveLength(promptCount);
});
