import { buildCall } from '@/dev/data/builders';
import { placeCall } from '@/dev/fakes/place-call';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

/** Sets the clock, and returns the text of the reminder that is showing. */
function readReminderAt(phone, timestamp = '2027-03-09T17:30:00-05:00') {
  phone.store.setState({ timeMs: Date.parse(timestamp) });
  return phone.store.getState().visibleReminder?.body ?? null;
}

test('counts pending calls and billable calls that are not completed', async () => {
  const { phone } = await createTestPhone({
    calls: [
      buildCall({ status: 'pending' }),
      buildCall({ status: 'billable' }),
      buildCall({ status: 'billable', completed: true }),
      buildCall({ status: 'not_billable' }),
      buildCall({ status: 'suppressed' }),
    ],
  });

  expect(readReminderAt(phone)).toBe('2 calls to review');
});

test('counts a call that was tracked while the app was closed', async () => {
  const { phone } = await createTestPhone();
  phone.stopApp();

  await placeCall(phone, { number: '2025550143', durationSec: 120 });

  expect(readReminderAt(phone)).toBe('1 call to review');
});

test('does not fire before the reminder time', async () => {
  const { phone } = await createTestPhone({ calls: [buildCall()] });

  expect(readReminderAt(phone, '2027-03-09T17:29:00-05:00')).toBeNull();
});

test('does not fire once a prompt action has decided the last call', async () => {
  const { phone } = await createTestPhone({ calls: [buildCall({ id: '1' })] });
  phone.stopApp();

  await phone.pressPromptAction('1', 'not_billable');

  expect(readReminderAt(phone)).toBeNull();
});

test('does not fire once it is turned off', async () => {
  const { phone, repositories } = await createTestPhone({ calls: [buildCall()] });

  await repositories.settings.updateSettings({ reminderEnabled: false });

  expect(readReminderAt(phone)).toBeNull();
});

test('fires at the local time of a new time zone', async () => {
  const { phone } = await createTestPhone({ calls: [buildCall()] });

  await phone.changeTimeZone('Europe/London');

  expect(readReminderAt(phone, '2027-03-09T17:30:00+00:00')).toBe('1 call to review');
});

test('is scheduled again after a reboot that lost the alarm', async () => {
  const { phone } = await createTestPhone({ calls: [buildCall()] });
  phone.store.setState({ scheduledReminder: null });

  await phone.rebootPhone();

  expect(readReminderAt(phone)).toBe('1 call to review');
});

test('is not scheduled again by a write that leaves it the same', async () => {
  const { phone, repositories } = await createTestPhone({ calls: [buildCall()] });
  const scheduleReminder = jest.spyOn(phone.services.notifications, 'scheduleReminder');

  await repositories.settings.updateSettings({ roundingMinutes: 15 });

  expect(scheduleReminder).not.toHaveBeenCalled();
});

describe('when scheduling fails', () => {
  async function saveCallWithFailingScheduler() {
    const { phone, repositories } = await createTestPhone();
    jest
      .spyOn(phone.services.notifications, 'scheduleReminder')
      .mockRejectedValueOnce(new Error('alarm limit'));
    await repositories.calls.saveCalls([buildCall()]);
    return phone;
  }

  test('the write still succeeds', async () => {
    const phone = await saveCallWithFailingScheduler();

    expect(await listStoredCalls(phone)).toHaveLength(1);
  });

  test('the next sync schedules the reminder', async () => {
    const phone = await saveCallWithFailingScheduler();

    await phone.runSyncTask();

    expect(readReminderAt(phone)).toBe('1 call to review');
  });
});
