import { syncCalls } from '@/lib/tracking/sync-calls';
import {
  buildEntry,
  INCOMING_CALL,
  parseTime,
  receiveEvents,
  setTime,
} from '@/test/lib/tracking/builders';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

describe('waiting for the entry of a call that ended at 10:02:05', () => {
  test('ends when the entry appears', async () => {
    const callLogEntries = [buildEntry({ visibleAt: parseTime('10:02:06') })];
    const { phone, runtime } = await createTestPhone({ phoneState: { callLogEntries } });
    receiveEvents(phone, INCOMING_CALL);

    await syncCalls(runtime);

    expect(runtime.clock.getTimeMs()).toBe(parseTime('10:02:06'));
  });

  test.each([
    ['10:02:05', '10:02:10'],
    ['10:02:08', '10:02:10'],
    ['10:30:00', '10:30:00'],
    ['09:00:00', '09:00:00'],
  ])('starts at %s and ends at %s if no entry appears', async (startTime, expectedEndTime) => {
    const { phone, runtime } = await createTestPhone();
    receiveEvents(phone, INCOMING_CALL);
    setTime(phone, startTime);

    await syncCalls(runtime);

    expect(runtime.clock.getTimeMs()).toBe(parseTime(expectedEndTime));
  });

  test('takes 5 s in total for queued syncs that all fail to write', async () => {
    const { phone, runtime } = await createTestPhone({
      phoneState: { shouldFailDatabaseWrites: true },
    });
    receiveEvents(phone, INCOMING_CALL);

    await Promise.allSettled([syncCalls(runtime), syncCalls(runtime), syncCalls(runtime)]);

    expect(runtime.clock.getTimeMs()).toBe(parseTime('10:02:10'));
  });

  test('takes the full 5 s after a second call', async () => {
    const { phone, runtime } = await createTestPhone({
      phoneState: { callLogEntries: [buildEntry()] },
    });
    receiveEvents(phone, [
      ['offhook', '10:00:00'],
      ['ringing', '10:01:00'],
      ['idle', '10:02:05'],
    ]);

    await syncCalls(runtime);

    expect(runtime.clock.getTimeMs()).toBe(parseTime('10:02:10'));
  });

  test('is skipped without the call log permission', async () => {
    const { phone, runtime } = await createTestPhone({ permissions: { callLog: 'denied' } });
    receiveEvents(phone, INCOMING_CALL);

    await syncCalls(runtime);

    expect(runtime.clock.getTimeMs()).toBe(parseTime('10:02:05'));
  });
});

describe('waiting for the idle event', () => {
  test('stores the whole call when the event arrives after the sync starts', async () => {
    const { phone, runtime } = await createTestPhone();
    receiveEvents(phone, [['offhook', '10:00:00']]);
    phone.store.setState({ isCallActive: false, timeMs: parseTime('10:01:59') });
    jest
      .spyOn(runtime.clock, 'waitForDuration')
      .mockImplementationOnce(async () => receiveEvents(phone, [['idle', '10:02:00']]));

    await syncCalls(runtime);

    expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 120 }]);
  });

  test('takes 5 s in total for queued syncs if the event is lost', async () => {
    const { phone, runtime } = await createTestPhone();
    receiveEvents(phone, [['offhook', '10:00:00']]);
    phone.store.setState({ isCallActive: false });

    await Promise.all([syncCalls(runtime), syncCalls(runtime)]);

    expect(runtime.clock.getTimeMs()).toBe(parseTime('10:00:05'));
  });

  test('is skipped while the call is active', async () => {
    const { phone, runtime } = await createTestPhone();
    receiveEvents(phone, [['offhook', '10:00:00']]);

    await syncCalls(runtime);

    expect(runtime.clock.getTimeMs()).toBe(parseTime('10:00:00'));
  });
});
